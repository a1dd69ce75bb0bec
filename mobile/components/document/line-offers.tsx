import type { UseQueryResult } from '@tanstack/react-query'
import type { Unit } from '@textile/core/item'
import { Fragment, useEffect, type ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { hasTypedLength, qtyAfterChange, type MeasuredLine } from './measure-draft'
import { takeOffer, type Figures, type Offered } from './offered'

interface Line {
  itemId: string
  offered: Offered
}

export interface OfferedLine {
  form: UseFormReturn
  /** Such as `lines.0`. */
  at: string
  itemId: string
}

/**
 * Draws `offer` for each line that takes offers. It stands beside a form's steps, not in one, since the
 * party can change while no line is on screen.
 */
export function LineOffers({
  form,
  offer,
}: {
  form: UseFormReturn
  offer(line: OfferedLine): ReactElement
}): ReactElement {
  const itemIds = useWatch({
    control: form.control,
    name: 'lines',
    compute: (lines: Line[]) =>
      lines.map(({ itemId, offered }) =>
        offered.to !== null || offered.itemId !== itemId ? itemId : '',
      ),
  }) as string[]
  return (
    <>
      {itemIds.map((itemId, index) => (
        <Fragment key={index}>
          {itemId ? offer({ form, at: `lines.${index}`, itemId }) : null}
        </Fragment>
      ))}
    </>
  )
}

interface Offer {
  to: string
  /** Undefined until the item is known. */
  unit: Unit | undefined
  figures: Partial<Figures>
  blank: Figures
  /** The read that `figures` come from. */
  source: Pick<UseQueryResult, 'isFetched' | 'isFetching'>
}

/** Keeps a line's offered figures in step with its item and party, and its quantity with its measures. */
export function useOffer(
  { form, at, itemId }: OfferedLine,
  { to, unit, figures, blank, source }: Offer,
): void {
  const { getValues, setValue, clearErrors } = form
  const text = JSON.stringify(figures)
  const isFinal = source.isFetched && !source.isFetching
  useEffect(() => {
    const line = getValues(at) as (Line & Partial<MeasuredLine>) | undefined
    if (!unit || line?.itemId !== itemId) return
    if (line.offered.isFinal && line.offered.itemId === itemId && line.offered.to === to) return
    const measured = line.takas ? (line as Line & MeasuredLine) : null
    const offer = JSON.parse(text) as Partial<Figures>
    const held = measured && hasTypedLength(measured, unit) && { cut: '', fold: '' }
    const { changes, offered } = takeOffer(line, to, { ...offer, ...held }, blank)
    if (measured && (line.offered.itemId !== itemId || 'cut' in changes || 'fold' in changes))
      changes.qty = qtyAfterChange(measured, { ...measured, ...changes }, unit)
    setValue(`${at}.offered`, { ...offered, isFinal })
    for (const [key, value] of Object.entries(changes)) {
      setValue(`${at}.${key}`, value)
      if (value) clearErrors(`${at}.${key}`)
    }
  }, [at, itemId, to, unit, text, isFinal, blank, getValues, setValue, clearErrors])
}
