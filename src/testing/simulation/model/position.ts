import { divide, milli, paise, total } from './arithmetic'
import { netRate } from './tax'

// A rate here is `netRate` × FINE, so that an average over a line loses nothing that matters.
const FINE = 10n ** 14n
const PAISE = 10n ** 9n * FINE

const valueOf = (line) => divide(milli(line.qty) * netRate(line), 10n ** 9n)
const discountOf = (line) => (valueOf(line) - line.taxable) * PAISE

/** The rate in force, as it can be typed. */
export const typedRate = ({ rate }) => rate / FINE / 100_000n
export const discountOn = ({ off }, qty) => divide(off * qty, PAISE)

/** Takes a bill through its notes in the order of posting, and gives the rules that each note breaks. */
export function replay(bill, notes) {
  const lines = new Map(
    bill.figures.lines.map((line) => {
      const qty = milli(line.qty)
      return [line.id, { qty, rate: netRate(line) * FINE, off: discountOf(line) / qty }]
    }),
  )
  let { freight, taxable } = bill.figures
  const steps = notes
    .toSorted((a, b) => a.postedAt - b.postedAt)
    .map((note) => {
      const { figures, body } = note
      const [faults, from, sign] = [[], new Map(lines), note.type === 'creditNote' ? -1n : 1n]
      for (const line of figures.lines.filter(({ againstLineId }) => lines.has(againstLineId))) {
        const [was, qty, rate] = [
          lines.get(line.againstLineId),
          milli(line.qty),
          netRate(line) * FINE,
        ]
        const room = (was.rate - was.off) * (line.goods.isService ? was.qty : qty)
        if (qty > was.qty) faults.push(body.goodsReturned ? 'overReturned' : 'overKept')
        else if (body.goodsReturned && rate > was.rate) faults.push('aboveBilledRate')
        else if (!body.goodsReturned && sign < 0n && rate * qty > room) faults.push('overCredited')
        const change = was.qty && divide(rate * qty - discountOf(line), was.qty) * sign
        lines.set(
          line.againstLineId,
          body.goodsReturned ? { ...was, qty: was.qty - qty } : { ...was, rate: was.rate + change },
        )
      }
      const worth = total(figures.lines, ({ againstLineId, qty }) => {
        const { rate = 0n, off = 0n } = from.get(againstLineId) ?? {}
        return divide((rate - off) * milli(qty), PAISE)
      })
      freight += figures.freight * sign
      taxable += figures.taxable * sign
      // Lines round on their own, so they get a rupee of room.
      if (body.goodsReturned && figures.taxable > worth + paise('1')) faults.push('discountKept')
      if (sign < 0n && freight < 0n) faults.push('overFreight')
      if (sign < 0n && taxable < -paise('1')) faults.push('overCredited')
      return { note, faults, from }
    })
  return { lines, steps }
}

/** `was` and `now` are a bill with its notes. A return holds the rate that it went back at. */
export function fitNotes(book, was, now) {
  const stood = new Map(replay(...was).steps.map((step) => [step.note, step]))
  for (const { note, faults, from } of replay(...now).steps) {
    const earlier = stood.get(note)
    if (!earlier) {
      for (const code of faults) book.faults.add(code)
      continue
    }
    const isUndercut = (line) => {
      const [old, next] = [earlier.from, from].map((lines) => lines.get(line.againstLineId))
      return old && next?.rate > old.rate && netRate(line) < typedRate(next) * 100_000n
    }
    book.refuseIf(note.body.goodsReturned && note.body.lines.some(isUndercut), 'noteInTheWay')
    // A restore can leave a note that does not fit. That alone stops no other change.
    if (faults.length) (earlier.faults.length ? book.doubts : book.faults).add('noteInTheWay')
  }
}
