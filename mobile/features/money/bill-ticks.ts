import type { Day } from '@textile/core/dates'
import { exact, least, most, sum, toAmount, typed, type Exact } from '@textile/core/money'
import {
  DEDUCTIONS,
  settledBy,
  type Allocated,
  type OpenItem,
  type Parts,
} from '@textile/core/settlement'

/** A ticked bill as the form holds it. */
export interface Tick extends Omit<Parts, 'amount'> {
  invoiceId: string
  allocatedOn: Day | null
  /** Null until the user types one: the bill then takes what it can. */
  amount: string | null
}

export type FilledTick = Tick & Parts

export type Bill = Pick<OpenItem, 'id' | 'reference' | 'date' | 'balance'>

export const tickOf = (invoiceId: string): Tick => ({
  invoiceId,
  allocatedOn: null,
  amount: null,
  discount: '',
  rateDifference: '',
  claim: '',
  tds: '',
})

export function ticksOf(allocations: Allocated[]): Tick[] {
  return allocations.map((made) => ({
    ...tickOf(made.invoiceId),
    ...Object.fromEntries(
      DEDUCTIONS.filter((part) => !exact(made[part]).isZero()).map((part) => [part, made[part]]),
    ),
    allocatedOn: made.allocatedOn,
    amount: made.amount,
  }))
}

/** The open bills, oldest first, as they would stand without the voucher that is being edited. */
export function billsToSettle(open: Bill[], own: Allocated[]): Bill[] {
  const bills = new Map(open.map((bill) => [bill.id, bill]))
  for (const made of own) {
    const { invoiceId: id, reference, billDate: date } = made
    bills.set(id, {
      id,
      reference,
      date,
      balance: toAmount(settledBy(made).plus(bills.get(id)?.balance ?? 0)),
    })
  }
  return [...bills.values()].sort((a, b) => a.date.localeCompare(b.date))
}

export const deductionsOf = (tick: Tick): Exact => sum(DEDUCTIONS.map((part) => typed(tick[part])))
export const moneyOf = (ticks: Tick[]): Exact => sum(ticks.map((tick) => typed(tick.amount)))

/** Shares `money` over the ticked bills, oldest first. With no money named, each is paid in full. */
export function fillTicks(ticks: Tick[], bills: Bill[], money: string | null): FilledTick[] {
  let left = money === null ? null : exact(typed(money)).minus(moneyOf(ticks))
  return bills.flatMap((bill) =>
    ticks
      .filter((tick) => tick.invoiceId === bill.id)
      .map((tick) => {
        if (tick.amount !== null) return { ...tick, amount: tick.amount }
        const wanted = exact(bill.balance).minus(deductionsOf(tick))
        const taken = most(least(wanted, left ?? wanted), 0)
        left = left && left.minus(taken)
        return { ...tick, amount: toAmount(taken) }
      }),
  )
}

/** A ticked bill that the money did not reach is not sent. */
export const isUsed = (tick: FilledTick): boolean =>
  [tick.amount, ...DEDUCTIONS.map((part) => tick[part])].some((text) => /[^0.]/.test(text))

/** Ticks the oldest bills, as far as the money goes. Deductions that were typed stay. */
export function oldestFirst(ticks: Tick[], bills: Bill[], money: string | null): Tick[] {
  const all = bills.map(({ id }) => ({
    ...(ticks.find((tick) => tick.invoiceId === id) ?? tickOf(id)),
    amount: null,
  }))
  return fillTicks(all, bills, money)
    .filter(isUsed)
    .map((tick) => ({ ...tick, amount: null }))
}
