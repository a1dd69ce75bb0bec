import type { AgencyBill, PairNames } from '@textile/core/agency'
import type { ReactElement } from 'react'
import type { FieldPath } from 'react-hook-form'
import { PartyField } from '@/components/form/master-fields'
import type { Bound } from '@/components/form/use-field'
import { useParties } from '@/lib/data'
import { t } from '@/lib/i18n'

type Pair = Pick<AgencyBill, 'supplierId' | 'buyerId'>

export const pairInWords = ({ supplierName, buyerName }: PairNames): string =>
  `${supplierName} – ${buyerName}`

/** For an entry that waits in the queue, which the server has not named yet. */
export function usePairNames(): (pair: Pair) => PairNames {
  const parties = useParties().data
  const nameOf = (partyId: string): string => parties?.find(({ id }) => id === partyId)?.name ?? ''
  return ({ supplierId, buyerId }) => ({
    supplierName: nameOf(supplierId),
    buyerName: nameOf(buyerId),
  })
}

export function PairFields<Draft extends Pair>({
  form,
  onChanged,
}: Pick<Bound<Draft>, 'form'> & { onChanged?(): void }): ReactElement {
  const shared = { form, onChanged }
  return (
    <>
      <PartyField
        {...shared}
        name={'supplierId' as FieldPath<Draft>}
        label={t('Supplier')}
        type="supplier"
      />
      <PartyField
        {...shared}
        name={'buyerId' as FieldPath<Draft>}
        label={t('Buyer')}
        type="customer"
      />
    </>
  )
}
