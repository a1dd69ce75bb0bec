import { addDays, addMonths, type Day } from './dates'
import type { Unit } from './item'
import type {
  Grade,
  GoodsCopy,
  JobReceipt,
  JobTerms,
  LineOutcome,
  LotView,
  ReceiptLine,
} from './job-work'
import { piecesOf } from './measure'
import { exact, fixed, most, shares, sum, toAmount, toQty, type Figure } from './money'

export interface Returned {
  clearedQty: Figure | null
  weightKg: Figure | null
  outputs: { qty: Figure; unit: Unit; pieces: number | null }[]
}

export function shrinkagePct(shrinkage: Figure, cleared: Figure): string | null {
  return exact(cleared).isZero() ? null : fixed(exact(shrinkage).times(100).div(cleared), 2)
}

/** What a lot's stated consumption and waste use up for this much output. */
export function consumedQty({ consumptionPer100, wastePct }: JobTerms, outputQty: Figure): string {
  const used = exact(outputQty).times(consumptionPer100 ?? 0)
  return toQty(used.times(exact(wastePct).plus(100)).div(10_000))
}

/** Shrinkage and charges of one receipt line. The form shows them live, and the server stores them. */
export function outcomeOf(lot: JobTerms & { unit: Unit }, line: Returned): LineOutcome {
  const outputQty = sum(line.outputs.map(({ qty }) => qty))
  const outputUnit = line.outputs[0]?.unit ?? lot.unit
  const cleared = exact(line.clearedQty ?? consumedQty(lot, outputQty))
  const shrinkage = outputUnit === lot.unit ? cleared.minus(outputQty) : null
  const excess =
    shrinkage && lot.allowedShrinkagePct !== null
      ? most(shrinkage.minus(cleared.times(lot.allowedShrinkagePct).div(100)), 0)
      : 0
  const pieces = sum(line.outputs.map((output) => piecesOf({ ...output, qty: toQty(output.qty) })))
  const charged: Record<JobTerms['chargeOn'], [Figure, Unit]> = {
    input: [cleared, lot.unit],
    output: [outputQty, outputUnit],
    pieces: [pieces, 'pcs'],
    weight: [line.weightKg ?? 0, 'kg'],
  }
  const [chargedQty, chargedUnit] = charged[lot.chargeOn]
  return {
    clearedQty: toQty(cleared),
    outputQty: toQty(outputQty),
    shrinkageQty: shrinkage && toQty(shrinkage),
    shrinkagePct: shrinkage && shrinkagePct(shrinkage, cleared),
    excessQty: toQty(excess),
    chargedQty: toQty(chargedQty),
    chargedUnit,
    charges: toAmount(exact(chargedQty).times(lot.jobRate)),
  }
}

const measuresOf = ({ clearedQty, weightKg, outputs }: Returned): string =>
  [clearedQty, weightKg, ...outputs.flatMap(({ qty, pieces }) => [qty, pieces])]
    .map((figure) => exact(figure).toFixed())
    .concat(outputs.map(({ unit }) => unit))
    .join()

/** A saved line keeps its rate, charges and excess until its own quantities change, whatever the lot now says. */
export function workedLine(
  lot: JobTerms & { id: string; unit: Unit },
  line: Returned,
  saved: ReceiptLine | undefined,
): LineOutcome & { jobRate: string } {
  const now = { ...outcomeOf(lot, line), jobRate: lot.jobRate }
  if (saved?.issueLineId !== lot.id || measuresOf(saved) !== measuresOf(line)) return now
  const { jobRate, chargedQty, chargedUnit, charges, excessQty } = saved
  return { ...now, jobRate, chargedQty, chargedUnit, charges, excessQty }
}

/** Section 143: inputs come back within a year, which runs from the day after they were sent. */
export const returnBy = (firstDate: Day): Day => addMonths(firstDate, 12)

/** Lots first sent on or before this day have 60 days or fewer left. */
export const nearingLimitSince = (day: Day): Day => addMonths(addDays(day, 60), -12)

export interface ReturnedGoods
  extends
    GoodsCopy,
    Pick<LotView, 'itemId' | 'qty' | 'pieces' | 'takas' | 'design' | 'shade' | 'value'> {
  /** Null for goods that were not processed. */
  grade: Grade | null
  lot: LotView
}

/** What travels back on a receipt, valued as the goods were declared, with the job charges. */
export function returnedGoods({
  lines,
  lots,
}: Pick<JobReceipt, 'lines' | 'lots'>): ReturnedGoods[] {
  return lines.flatMap((line) => {
    const lot = lots.find(({ id }) => id === line.issueLineId)
    if (!lot) return []
    const { itemId, itemName, hsn, unit, gstRate, design, shade } = lot
    const declared = (qty: string): string => toAmount(exact(lot.value).times(qty).div(lot.qty))
    const weights = line.outputs.map(({ qty }) => qty)
    const values = weights.length
      ? shares(sum([declared(line.clearedQty), line.charges]), weights)
      : []
    const { unprocessedQty: qty, unprocessedPieces: pieces } = line
    return [
      ...line.outputs.map((output, index) => ({ ...output, value: values[index] ?? '0.00' })),
      {
        itemId,
        itemName,
        hsn,
        unit,
        gstRate,
        qty,
        pieces,
        takas: [],
        grade: null,
        value: declared(qty),
      },
    ]
      .filter((goods) => exact(goods.qty).gt(0))
      .map((goods) => ({ ...goods, design, shade, lot }))
  })
}
