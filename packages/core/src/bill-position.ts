import type { Invoice, InvoiceLine } from './invoice'
import { lineValue } from './invoice-tax'
import {
  exact,
  formatQty,
  formatRate,
  formatRupees,
  most,
  sum,
  toAmount,
  type Exact,
} from './money'
import { say, type Phrase } from './phrase'
import { invalid } from './refusal'

/** A bill or a note, as far as its position goes. */
export type Billed = Pick<
  Invoice,
  'id' | 'number' | 'type' | 'status' | 'goodsReturned' | 'taxable' | 'freight' | 'lines'
>

export interface LinePosition {
  /** What the buyer has kept. */
  qty: Exact
  /** The rate in force, after the line's own discount. A rate note on a part of the goods is averaged over all. */
  rate: Exact
  /** What each unit got of the bill's discount. */
  discount: Exact
}

/** Where a bill stands after its notes. */
export interface BillPosition {
  lines: Map<string, LinePosition>
  freight: Exact
  taxable: Exact
}

/** A way in which a note passes the position that it starts from. */
interface Excess {
  code: string
  phrase: Phrase
  key: 'qty' | 'rate' | 'freight' | 'discount'
  line?: InvoiceLine
}

/** Lines and notes each round on their own, so together they may pass the bill by some paise. */
const ROUNDING_ROOM = 1

export const netRate = ({ rate, discountPct }: InvoiceLine): Exact =>
  exact(rate).times(exact(100).minus(discountPct)).div(100)

const discountShare = (line: InvoiceLine): Exact => exact(lineValue(line)).minus(line.taxable)

/** A rate has three decimals, so the one in force is offered rounded down. */
export const typedRate = (rate: Exact): Exact => rate.times(1000).floor().div(1000)

function asBilled({ lines, freight, taxable }: Billed): BillPosition {
  const start = (line: InvoiceLine): LinePosition => ({
    qty: exact(line.qty),
    rate: netRate(line),
    discount: discountShare(line).div(line.qty),
  })
  return {
    lines: new Map(lines.map((line) => [line.id, start(line)])),
    freight: exact(freight),
    taxable: exact(taxable),
  }
}

function moved(from: LinePosition, line: InvoiceLine, note: Billed): LinePosition {
  if (note.goodsReturned) return { ...from, qty: most(from.qty.minus(line.qty), 0) }
  if (from.qty.isZero()) return from
  const change = netRate(line).times(line.qty).minus(discountShare(line)).div(from.qty)
  const rate = note.type === 'creditNote' ? from.rate.minus(change) : from.rate.plus(change)
  // Cuts off the last digits of a division, which would leave 90 as 89.999….
  return { ...from, rate: most(rate.toDecimalPlaces(20), 0) }
}

function lineExcess(from: LinePosition, line: InvoiceLine, note: Billed): Excess | null {
  const { unit } = line
  if (from.qty.lt(line.qty)) {
    const over = formatQty(exact(line.qty).minus(from.qty))
    const phrase = note.goodsReturned
      ? say('This returns {{qty}} {{unit}} more than the bill has left.', { qty: over, unit })
      : say('The bill has only {{qty}} {{unit}} of this left.', { qty: formatQty(from.qty), unit })
    return { code: note.goodsReturned ? 'overReturned' : 'overKept', phrase, key: 'qty', line }
  }
  if (note.type === 'debitNote') return null
  if (note.goodsReturned) {
    const phrase = say(
      'Goods go back at no more than the rate in force, ₹{{rate}} after discount.',
      {
        rate: formatRate(typedRate(from.rate)),
      },
    )
    return netRate(line).gt(from.rate)
      ? { code: 'aboveBilledRate', phrase, key: 'rate', line }
      : null
  }
  // A claim on a service is an amount, which may take the whole line's value.
  const limit = from.rate.minus(from.discount).times(line.isService ? from.qty.div(line.qty) : 1)
  const phrase = say('The rate can be lowered by ₹{{rate}} at most.', {
    rate: formatRate(typedRate(most(limit, 0))),
  })
  return netRate(line).gt(limit) ? { code: 'overCredited', phrase, key: 'rate', line } : null
}

/** The part of the bill's discount that goes back with returned goods. */
export function discountGivenBack(
  position: BillPosition,
  lines: { againstLineId: string | null; qty: string }[],
): string {
  return toAmount(
    sum(
      lines.map(({ againstLineId, qty }) =>
        position.lines.get(againstLineId ?? '')?.discount.times(qty),
      ),
    ),
  )
}

function totalExcesses(from: BillPosition, after: BillPosition, note: Billed): Excess[] {
  if (note.type === 'debitNote') return []
  const excesses: Excess[] = []
  if (exact(note.freight).gt(from.freight)) {
    const phrase = say('The bill has only {{amount}} of freight left to give back.', {
      amount: formatRupees(from.freight),
    })
    excesses.push({ code: 'overFreight', phrase, key: 'freight' })
  }
  const worth = sum(
    note.lines.map(({ againstLineId, qty }) => {
      const line = from.lines.get(againstLineId ?? '')
      return line && toAmount(line.rate.minus(line.discount).times(qty))
    }),
  )
  if (note.goodsReturned && worth.plus(ROUNDING_ROOM).lt(note.taxable)) {
    const phrase = say(
      "These goods had {{amount}} of the bill's discount. Take it off the return too.",
      {
        amount: formatRupees(discountGivenBack(from, note.lines)),
      },
    )
    excesses.push({ code: 'discountKept', phrase, key: 'discount' })
  }
  if (after.taxable.lt(-ROUNDING_ROOM)) {
    const phrase = say('Credit notes would pass the value of the bill by {{amount}}.', {
      amount: formatRupees(after.taxable.neg()),
    })
    excesses.push({ code: 'overCredited', phrase, key: 'rate', line: note.lines[0] })
  }
  return excesses
}

interface Step {
  note: Billed
  from: BillPosition
  excesses: Excess[]
}

/** Applies the live notes in the order given, which is the order in which they were posted. */
function replay(bill: Billed, notes: Billed[]): { steps: Step[]; position: BillPosition } {
  let position = asBilled(bill)
  const steps = notes
    .filter(({ status }) => status === 'posted')
    .map((note): Step => {
      const [from, sign] = [position, note.type === 'creditNote' ? -1 : 1]
      position = {
        lines: new Map(from.lines),
        freight: most(exact(note.freight).times(sign).plus(from.freight), 0),
        taxable: exact(note.taxable).times(sign).plus(from.taxable),
      }
      const excesses = note.lines.flatMap((line) => {
        const id = line.againstLineId ?? ''
        const stood = position.lines.get(id)
        if (!stood) return []
        position.lines.set(id, moved(stood, line, note))
        return lineExcess(stood, line, note) ?? []
      })
      return { note, from, excesses: [...excesses, ...totalExcesses(from, position, note)] }
    })
  return { steps, position }
}

/** `notes` are oldest first. */
export const positionOf = (bill: Billed, notes: Billed[]): BillPosition =>
  replay(bill, notes).position

/** What a change does to a note that stands. An excess that the note had already is not the change's doing. */
function upset(now: Step, was: Step): Pick<Excess, 'key' | 'line'> | undefined {
  const known = was.excesses.map(({ phrase }) => JSON.stringify(phrase))
  const excess = now.excesses.find(({ phrase }) => !known.includes(JSON.stringify(phrase)))
  if (excess || !now.note.goodsReturned) return excess
  // Goods that went back at the old rate would leave the difference owed on goods that nobody has.
  const line = now.note.lines.find((each) => {
    const [rate, old] = [now, was].map(({ from }) => from.lines.get(each.againstLineId ?? '')?.rate)
    return rate && old && rate.gt(old) && netRate(each).lt(typedRate(rate))
  })
  return line && { key: 'rate', line }
}

/**
 * Refuses a note that passes its bill's position, and a change that upsets a later note. `changed` is
 * the bill or one of its notes as it is to be: edited, cancelled, or new and so the last.
 */
export function assertNotesFit(bill: Billed, notes: Billed[], changed: Billed): void {
  const isBill = changed.id === bill.id
  const replaced = notes.map((note) => (note.id === changed.id ? changed : note))
  const after = isBill || replaced.includes(changed) ? replaced : [...notes, changed]
  const stood = new Map(replay(bill, notes).steps.map((step) => [step.note, step]))
  const fieldOf = ({ key, line }: Pick<Excess, 'key' | 'line'>): string | undefined => {
    if (changed.status === 'cancelled') return undefined
    if (!line) return key
    const own = changed.lines.indexOf(line)
    const index =
      own >= 0
        ? own
        : changed.lines.findIndex((each) => (each.againstLineId ?? each.id) === line.againstLineId)
    return index < 0 ? 'lines' : `lines.${index}.${key}`
  }
  for (const step of replay(isBill ? changed : bill, after).steps) {
    const [was, [own]] = [stood.get(step.note), step.excesses]
    if (!was && own) throw invalid(own.code, own.phrase, fieldOf(own))
    const fault = was && upset(step, was)
    if (fault) throw noteInTheWay(step.note, fieldOf(fault))
  }
}

export function noteInTheWay({ number }: Pick<Billed, 'number'>, field?: string): Error {
  const phrase = say('This change does not fit the note {{number}}. Cancel that note first.', {
    number: number ?? '',
  })
  return invalid('noteInTheWay', phrase, field)
}
