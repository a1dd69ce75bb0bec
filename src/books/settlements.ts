import { randomUUID } from 'node:crypto'
import type { AccountKey } from '@textile/core/accounts'
import { latestDay, type Day } from '@textile/core/dates'
import { exact, least, most, sum, toAmount, type Exact, type Figure } from '@textile/core/money'
import type { Side } from '@textile/core/party'
import { DEDUCTIONS, settledBy, type Deduction, type Parts } from '@textile/core/settlement'
import { and, asc, eq, or, sql, type SQL } from 'drizzle-orm'
import { anyOf, insertion, together } from '../db/sql'
import { firstUnlocked, type Books } from './books'
import { postingLedger, unpostingLedger, type LedgerLine } from './ledger'
import { dues, settlements } from './posting-tables'

export type Due = typeof dues.$inferSelect
export type Settlement = typeof settlements.$inferSelect

/**
 * The order in which a settlement shrinks. Money gives way first, since it alone can stay on
 * account, and TDS last, since the government already has it.
 */
const PARTS = ['amount', ...DEDUCTIONS] as const

const DEDUCTION_ACCOUNTS: Record<Side, Record<Deduction, AccountKey>> = {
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

const added = (list: Parts[]): Parts => partsBy((part) => sum(list.map((parts) => parts[part])))
const isNothing = (parts: Parts): boolean => PARTS.every((part) => exact(parts[part]).isZero())

function cutTo(parts: Parts, room: Figure): Parts {
  let excess = most(settledBy(parts).minus(room), 0)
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

export async function readDues(
  { db, companyId }: Pick<Books, 'db' | 'companyId'>,
  ids: string[],
): Promise<Due[]> {
  return db
    .select()
    .from(dues)
    .where(and(eq(dues.companyId, companyId), sql`${dues.id} = ${anyOf(ids)}`))
}

/** Every settlement in which these dues are the bill or the credit, in date order. */
export async function settlementsOf(
  { db, companyId }: Pick<Books, 'db' | 'companyId'>,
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
  due.kind === 'bill' ? settledBy(parts) : exact(parts.amount)

/** The least that is left of a due on `date` or any later day: a bounce can reopen it in between. */
export function roomFrom(due: Due, history: Settlement[], date: Day): Exact {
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

interface Entry extends Parts {
  billId: string
  date: Day
  reason: Settlement['reason']
}

/** Each row posts its own deductions on its own day, so outstanding equals the ledger on every day. */
async function store({ db, companyId }: Books, credit: Due, entry: Entry): Promise<void> {
  const id = randomUUID()
  const sign = credit.side === 'receivable' ? 1 : -1
  const deducted = settledBy(entry).minus(entry.amount)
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
  const first = firstUnlocked(books, latestDay(wanted.date, bill.date, credit.date))
  const history = await settlementsOf(books, ids)
  // A payment may be older than the bounce that made room for it. It then waits for that day.
  const reopenings = history.filter((row) => row.reason === 'bounce' && row.date > first)
  let made = added([])
  for (const date of new Set([first, ...reopenings.map((row) => row.date)])) {
    const left = partsBy((part) => exact(wanted[part]).minus(made[part]))
    const funds = roomFrom(credit, history, date).minus(made.amount)
    const funded = { ...left, amount: toAmount(least(left.amount, funds)) }
    const parts = cutTo(funded, roomFrom(bill, history, date).minus(settledBy(made)))
    if (isNothing(parts)) continue
    await store(books, credit, { billId: bill.id, date, reason: 'allocation', ...parts })
    made = added([made, parts])
  }
  if (!isNothing(made)) await books.db.execute(rebalancing(books.companyId, ids))
  return made
}

export interface Standing extends Parts {
  billId: string
  creditId: string
  date: Day
}

const pairOf = (row: Settlement): string => `${row.billId} ${row.creditId}`

/** One row for each bill, credit and day. Days before `from` count as that day. */
function netByDay(history: Settlement[], from = ''): Standing[] {
  const groups = groupBy(history, (row) => `${pairOf(row)} ${latestDay(row.date, from)}`)
  return [...groups.values()].flatMap((group) => {
    const [net, [first]] = [added(group), group]
    if (!first || isNothing(net)) return []
    return [
      { billId: first.billId, creditId: first.creditId, date: latestDay(first.date, from), ...net },
    ]
  })
}

/** The allocations that still hold, after releases and without those that bounced. */
export function standingAllocations(history: Settlement[]): Standing[] {
  const pairs = [...groupBy(history, pairOf).values()]
  return pairs.filter((rows) => !isNothing(added(rows))).flatMap((rows) => netByDay(rows))
}

/** Takes back, from `date`, every settlement that a due is part of. Earlier days stay as they were. */
export async function reopen(books: Books, dueId: string, date: Day): Promise<void> {
  const history = await settlementsOf(books, [dueId])
  const ids = history.flatMap((row) => [row.billId, row.creditId])
  const involved = await readDues(books, ids)
  for (const net of netByDay(history, date)) {
    const credit = involved.find((due) => due.id === net.creditId)
    const back = partsBy((part) => exact(net[part]).neg())
    if (credit)
      await store(books, credit, { billId: net.billId, date: net.date, reason: 'bounce', ...back })
  }
  await books.db.execute(rebalancing(books.companyId, ids))
}

async function erase({ db, companyId }: Books, gone: Settlement[]): Promise<void> {
  const ids = gone.map((row) => row.id)
  await db.execute(unpostingLedger(companyId, ids))
  await db.execute(
    sql`delete from settlements where company_id = ${companyId} and id = ${anyOf(ids)}`,
  )
}

/** Removes settlements as if they had never been made. Give all the rows of a bill and credit, or none. */
export async function forgetSettlements(books: Books, gone: Settlement[]): Promise<void> {
  if (!gone.length) return
  await erase(books, gone)
  const ids = gone.flatMap((row) => [row.billId, row.creditId])
  await books.db.execute(rebalancing(books.companyId, ids))
}

/** Sets against another bill what `before` had allocated and the books no longer hold. */
export async function moveReleased(
  books: Books,
  before: Settlement[],
  toBillId: string,
): Promise<void> {
  const now = standingAllocations(
    await settlementsOf(
      books,
      before.map((row) => row.billId),
    ),
  )
  for (const was of standingAllocations(before)) {
    const kept = now.find(
      (row) => row.billId === was.billId && row.creditId === was.creditId && row.date === was.date,
    )
    const released = partsBy((part) => exact(was[part]).minus(kept?.[part] ?? 0))
    if (settledBy(released).gt(0)) await settle(books, { ...was, ...released, billId: toBillId })
  }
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
  if (early.length) await erase(books, early)

  for (const [date, rowsOfDay] of groupBy(history, (row) => latestDay(row.date, bill.date))) {
    const byCredit = [...groupBy(rowsOfDay, (row) => row.creditId)].map(([id, group]) => ({
      id,
      group,
      net: added(group),
    }))
    // Bounces first: they make room for the day's allocations.
    for (const { id, group, net } of byCredit.sort((a, b) =>
      settledBy(a.net).comparedTo(settledBy(b.net)),
    )) {
      const credit = credits.find((due) => due.id === id)
      if (!credit) continue
      const before = kept.get(id) ?? added([])
      const returnable = partsBy((part) => most(net[part], exact(before[part]).neg()))
      const fitting = cutTo(
        returnable,
        exact(bill.amount).minus(settledBy(added([...kept.values()]))),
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
