import type { JobTerms } from '@textile/core/job-work'
import type { ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { LineOffers, useOffer, type OfferedLine } from '@/components/document/line-offers'
import { useCompanyPath, useGet, useItems } from '@/lib/data'
import { BLANK_TERMS, typedDraft, type IssueForm } from './job-drafts'

function LotTerms(lot: OfferedLine): null {
  const { form, itemId } = lot
  const [partyId, process] = useWatch({ control: form.control, name: ['partyId', 'process'] }) as [
    string,
    string,
  ]
  const unit = useItems().data?.find(({ id }) => id === itemId)?.unit
  const path = useCompanyPath()('job-terms')
  const source = useGet<JobTerms | null>(partyId && process.trim() ? path : null, {
    partyId,
    process,
    itemId,
  })
  const figures = typedDraft(BLANK_TERMS, source.data)
  useOffer(lot, { to: `${partyId} ${process}`, unit, figures, blank: BLANK_TERMS, source })
  return null
}

/** Offers each new lot the last terms for its mill, quality and process. */
export function UsualTerms({ form }: { form: IssueForm }): ReactElement {
  return (
    <LineOffers form={form as unknown as UseFormReturn} offer={(lot) => <LotTerms {...lot} />} />
  )
}
