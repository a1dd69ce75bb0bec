import { randomUUID } from 'node:crypto'
import type { AccountKey } from '@textile/core/accounts'
import { latestDay, type Day } from '@textile/core/dates'
import { exact, least, most, sum, toAmount, type Exact, type Figure } from '@textile/core/money'
import type { Side } from '@textile/core/party'
import { and, asc, eq, or, sql, type SQL } from 'drizzle-orm'
import { anyOf, insertion, together } from '../db/sql'
import { firstUnlocked, type Books } from './books'
import { postingLedger, unpostingLedger, type LedgerLine } from './ledger'
import { dues, settlements } from './posting-tables'

export type Due = typeof dues.$inferSelect
export type Settlement = typeof settlements.$inferSelect

const DEDUCTIONS = ['tds', 'claim', 'rateDifference', 'discount'] as const
/** When a settlement must shrink, money gives way first: it alone can stay on account. */
const PARTS = ['amount', ...DEDUCTIONS] as const

export type Parts = Record<(typeof PARTS)[number], string>

const DEDUCTION_ACCOUNTS: Record<Side, Record<(typeof DEDUCTIONS)[number], AccountKey>> = {
  receivable: {
    discount: 'discountAllowed',
    rateDifference: 'rateDifferenceAllowed',
    claim: 'claimsAllowed',
    tds: 'tdsReceivable',
  },
  payable: {
    discount: 'discountReceived',
    rateDifference: 'rateDifferenceReceived',
    claim: 'claimsReceived',
    tds: 'tdsPayable',
  },
}

const partsBy = (figure: (part: keyof Parts) => Figure): Parts =>
  Object.fromEntries(PARTS.map((part) => [part, toAmount(figure(part))])) as Parts

const totalOf = (parts: Parts): Exact => sum(PARTS.map((part) => parts[part]))
const added = (list: Parts[]): Parts => partsBy((part) => sum(list.map((parts) => parts[part])))
const isNothing = (parts: Parts): boolean => PARTS.every((part) => exact(parts[part]).isZero())

function cutTo(parts: Parts, room: Figure): Parts {
  let excess = most(totalOf(parts).minus(room), 0)
  return partsBy((part) => {
    const cut = least(excess, most(parts[part], 0))
    excess = excess.minus(cut)
    return exact(parts[part]).minus(cut)
  })
}

function groupBy<Row>(list: Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>()
  for (const row of list) groups.set(keyOf(row), [...(groups.get(keyOf(row)) ?? []), row])
  return groups
}

export async function readDues({ db, companyId }: Books, ids: string[]): Promise<Due[]> {
  return db
    .select()
    .from(dues)
    .where(and(eq(dues.companyId, companyId), sql`${dues.id} = ${anyOf(ids)}`))
}

/** Every settlement in which these dues are the bill or the credit, in date order. */
export async function settlementsOf(
  { db, companyId }: Books,
  ids: string[],
): Promise<Settlement[]> {
  const involved = or(
    sql`${settlements.billId} = ${anyOf(ids)}`,
    sql`${settlements.creditId} = ${anyOf(ids)}`,
  )
  return db
    .select()
    .from(settlements)
    .where(and(eq(settlements.companyId, companyId), involved))
    .orderBy(asc(settlements.date), asc(settlements.creditId), asc(settlements.billId))
}

const drawnFrom = (due: Due, parts: Parts): Exact =>
  due.kind === 'bill' ? totalOf(parts) : exact(parts.amount)

/** The least that is left of a due on `date` or any later day: a bounce can reopen it in between. */
function roomFrom(due: Due, history: Settlement[], date: Day): Exact {
  const own = history.filter((row) => row.billId === due.id || row.creditId === due.id)
  const days = [date, ...own.map((row) => row.date).filter((day) => day > date)]
  const used = days.map((day) =>
    sum(own.filter((row) => row.date <= day).map((row) => drawnFrom(due, row))),
  )
  return exact(due.amount).minus(most(...used))
}

function rebalancing(companyId: string, ids: string[]): SQL {
  return sql`update dues d set balance = d.amount
      - (select coalesce(sum(settled), 0) from settlements where company_id = d.company_id and bill_id = d.id)
      - (select coalesce(sum(amount), 0) from settlements where company_id = d.company_id and credit_id = d.id)
    where d.company_id = ${companyId} and d.id = ${anyOf(ids)}`
}

export interface Entry extends Parts {
  billId: string
  date: Day
  reason: Settlement['reason']
}

/** Each row posts its own deductions on its own day, so outstanding equals the ledger on every day. */
async function store({ db, companyId }: Books, credit: Due, entry: Entry): Promise<void> {
  const id = randomUUID()
  const sign = credit.side === 'receivable' ? 1 : -1
  const deducted = totalOf(entry).minus(entry.amount)
  const lines: LedgerLine[] = [
    ...DEDUCTIONS.map((part) => ({
      account: DEDUCTION_ACCOUNTS[credit.side][part],
      amount: exact(entry[part]).times(sign),
    })),
    { account: credit.side, partyId: credit.partyId, amount: deducted.times(-sign) },
  ]
  const source = {
    id: credit.sourceId,
    entity: credit.source,
    reference: credit.reference,
    date: entry.date,
  }
  await together(
    db,
    insertion(settlements, [{ companyId, id, creditId: credit.id, ...entry }]),
    ...postingLedger(companyId, source, lines, id),
  )
}

export interface Allocation extends Partial<Parts> {
  billId: string
  creditId: string
  /** Moved on, if need be, to the bill's day, the credit's, or the first unlocked one. */
  date: Day
}

/** Sets a credit against a bill of the same party and side. Gives what fitted, which may be less. */
export async function settle(books: Books, wanted: Allocation): Promise<Parts> {
  const ids = [wanted.billId, wanted.creditId]
  const pair = await readDues(books, ids)
  const bill = pair.find((due) => due.id === wanted.billId && due.kind === 'bill')
  const credit = pair.find((due) => due.id === wanted.creditId && due.kind === 'credit')
  if (!bill || !credit || bill.partyId !== credit.partyId || bill.side !== credit.side) {
    throw new Error(`${wanted.creditId} cannot settle ${wanted.billId}`)
  }
  const date = firstUnlocked(books, latestDay(wanted.date, bill.date, credit.date))
  const history = await settlementsOf(books, ids)
  const asked = partsBy((part) => wanted[part] ?? 0)
  const funded = {
    ...asked,
    amount: toAmount(least(asked.amount, roomFrom(credit, history, date))),
  }
  const parts = cutTo(funded, roomFrom(bill, history, date))
  if (isNothing(parts)) return parts
  await store(books, credit, { billId: bill.id, date, reason: 'allocation', ...parts })
  await books.db.execute(rebalancing(books.companyId, ids))
  return parts
}

/** Reopens, from `date`, every bill that a credit settles. Earlier days stay as they were. */
export async function reopenBills(books: Books, creditId: string, date: Day): Promise<void> {
  const [credit] = await readDues(books, [creditId])
  if (!credit) return
  const history = await settlementsOf(books, [creditId])
  for (const group of groupBy(
    history,
    (row) => `${row.billId} ${latestDay(row.date, date)}`,
  ).values()) {
    const [net, last] = [added(group), group.at(-1)]
    if (!last || isNothing(net)) continue
    await store(books, credit, {
      billId: last.billId,
      date: latestDay(last.date, date),
      reason: 'bounce',
      ...partsBy((part) => exact(net[part]).neg()),
    })
  }
  await books.db.execute(
    rebalancing(books.companyId, [creditId, ...history.map((row) => row.billId)]),
  )
}

/** Removes settlements as if they had never been made, for a document that is being rewritten. */
export async function forgetSettlements(books: Books, gone: Settlement[]): Promise<void> {
  if (!gone.length) return
  const { db, companyId } = books
  const ids = gone.map((row) => row.id)
  await db.execute(unpostingLedger(companyId, ids))
  await db.execute(
    sql`delete from settlements where company_id = ${companyId} and id = ${anyOf(ids)}`,
  )
  await db.execute(
    rebalancing(
      companyId,
      gone.flatMap((row) => [row.billId, row.creditId]),
    ),
  )
}

/**
 * After a bill was lowered, cancelled or moved later: releases on account whatever no longer fits,
 * on the day it was allocated, so that the bill is overpaid on no day.
 */
export async function refitBill(books: Books, bill: Due, history: Settlement[]): Promise<void> {
  const credits = await readDues(
    books,
    history.map((row) => row.creditId),
  )
  const kept = new Map<string, Parts>()
  const correct = async (
    credit: Due,
    date: Day,
    reason: Entry['reason'],
    parts: Parts,
  ): Promise<void> => {
    if (!isNothing(parts)) await store(books, credit, { billId: bill.id, date, reason, ...parts })
  }
  const early = history.filter((row) => row.date < bill.date)
  await forgetSettlements(books, early)

  for (const [date, rowsOfDay] of groupBy(history, (row) => latestDay(row.date, bill.date))) {
    const byCredit = [...groupBy(rowsOfDay, (row) => row.creditId)].map(([id, group]) => ({
      id,
      group,
      net: added(group),
    }))
    // Bounces first: they make room for the day's allocations.
    for (const { id, group, net } of byCredit.sort((a, b) =>
      totalOf(a.net).comparedTo(totalOf(b.net)),
    )) {
      const credit = credits.find((due) => due.id === id)
      if (!credit) continue
      const before = kept.get(id) ?? added([])
      const returnable = partsBy((part) => most(net[part], exact(before[part]).neg()))
      const fitting = cutTo(
        returnable,
        exact(bill.amount).minus(totalOf(added([...kept.values()]))),
      )
      for (const row of group.filter((row) => early.includes(row)))
        await correct(
          credit,
          date,
          row.reason,
          partsBy((part) => row[part]),
        )
      await correct(
        credit,
        date,
        'release',
        partsBy((part) => exact(fitting[part]).minus(net[part])),
      )
      kept.set(id, added([before, fitting]))
    }
  }
  await books.db.execute(rebalancing(books.companyId, [bill.id, ...credits.map((due) => due.id)]))
}
