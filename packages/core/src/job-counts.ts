import type { Unit } from './item'
import type { JobIssue, JobIssueInput, JobReceipt, JobReceiptInput, LotView } from './job-work'
import { assertCount, assertCounts, countFault } from './measure'

type ItemOf = (itemId: string) => { unit: Unit } | undefined

/** Goods moved on from a lot that was sent in parts, one of `sources`, may go in parts. */
export function assertLotCounts(
  { lines }: JobIssueInput,
  itemOf: ItemOf,
  sources: LotView[],
  before: JobIssue | null,
): void {
  const isFromParts = (lotId: string | null): boolean =>
    sources.some((lot) => lot.id === lotId && countFault(lot))
  assertCounts(
    lines,
    ({ itemId, fromLotId }) => (isFromParts(fromLotId) ? undefined : itemOf(itemId)),
    before?.lines,
  )
}

export function assertReceiptCounts(
  { lines }: JobReceiptInput,
  itemOf: ItemOf,
  lots: LotView[],
  before: JobReceipt | null,
): void {
  lines.forEach((line, index) => {
    const lot = lots.find(({ id }) => id === line.issueLineId)
    // A lot that was sent in parts comes back in parts.
    if (!lot || countFault(lot)) return
    const saved = before?.lines.find(({ id }) => id === line.id)
    const at = `lines.${index}`
    assertCounts(line.outputs, ({ itemId }) => itemOf(itemId), saved?.outputs, `${at}.outputs`)
    // Yarn on cones is used up by the metre woven, and what is pending may be a part already.
    const { unit } = lot
    if (lot.consumptionPer100 || countFault({ qty: lot.pendingQty, unit })) return
    for (const key of ['clearedQty', 'unprocessedQty', 'writtenOffQty'] as const)
      assertCount(
        { qty: line[key] ?? '0', unit },
        `${at}.${key}`,
        saved && { qty: saved[key], unit },
      )
  })
}
