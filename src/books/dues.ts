import type { Day } from '@textile/core/dates'
import { exact, toAmount, type Figure } from '@textile/core/money'
import type { Side } from '@textile/core/party'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { anyOf, insertion, ofCompanies } from '../db/sql'
import type { Books } from './books'
import { sourceColumns, type Source } from './ledger'
import { dues } from './posting-tables'
import { forgetSettlements, refitBill, settlementsOf, type Due } from './settlements'

/** Every line that a document posts to a party's ledger is also declared as a due. */
export interface DeclaredDue {
  /** Else the source's id. It must stay the same from one edit to the next. */
  id?: string
  partyId: string
  side: Side
  /** Positive is a bill; negative is a credit that can settle bills of that side. */
  amount: Figure
  /** Needed only where the amount is zero. */
  kind?: Due['kind']
  date?: Day
  dueDate?: Day
  reference?: string
}

export function dueRows(companyId: string, source: Source, declared: DeclaredDue[]): Due[] {
  return declared.map((due) => {
    const amount = toAmount(exact(due.amount).abs())
    return {
      ...sourceColumns(companyId, source),
      id: due.id ?? source.id,
      reference: due.reference ?? source.reference,
      partyId: due.partyId,
      side: due.side,
      kind: due.kind ?? (exact(due.amount).lt(0) ? 'credit' : 'bill'),
      date: due.date ?? source.date,
      dueDate: due.dueDate ?? due.date ?? source.date,
      amount,
      balance: amount,
    }
  })
}

/**
 * Replaces a source's dues. A bill keeps the settlements that still fit. A changed credit loses its
 * own, and its document settles again.
 */
export async function replaceDues(
  books: Books,
  sourceId: string,
  wanted: Due[],
): Promise<SQL | null> {
  const { db, companyId } = books
  const existing = await db
    .select()
    .from(dues)
    .where(and(eq(dues.companyId, companyId), eq(dues.sourceId, sourceId)))
  const history = existing.length
    ? await settlementsOf(
        books,
        existing.map((due) => due.id),
      )
    : []
  const keptIds: string[] = []

  for (const old of existing) {
    const own = history.filter((row) => row.billId === old.id || row.creditId === old.id)
    const next = wanted.find((due) => due.id === old.id) ?? { ...old, amount: '0.00' }
    const sameDebt =
      next.partyId === old.partyId && next.side === old.side && next.kind === old.kind
    const sameFigures = next.amount === old.amount && next.date === old.date
    if (!own.length || !sameDebt || (old.kind === 'credit' && !sameFigures)) {
      await forgetSettlements(books, own)
      continue
    }
    keptIds.push(old.id)
    if (!sameFigures) await refitBill(books, next, own)
    const balance = sql`${dues.balance} - ${dues.amount} + ${next.amount}`
    await db
      .update(dues)
      .set({
        date: next.date,
        dueDate: next.dueDate,
        reference: next.reference,
        amount: next.amount,
        balance,
      })
      .where(and(eq(dues.companyId, companyId), eq(dues.id, old.id)))
  }

  if (existing.length > keptIds.length) {
    await db.execute(
      sql`delete from dues where company_id = ${companyId} and source_id = ${sourceId} and not id = ${anyOf(keptIds)}`,
    )
  }
  return insertion(
    dues,
    wanted.filter((due) => !keptIds.includes(due.id)),
  )
}

/**
 * A subquery of one side's dues that are open now or were settled after a day, each with its
 * `balance_then` at the end of that day. It undoes later settlements, so settled years are never read.
 */
export function duesOpenSince(companyIds: string[], side: string, day: Day): SQL {
  const since = sql`from settlements s where ${ofCompanies('s', companyIds)} and s.date > ${day}`
  // Added up kind by kind, so that the planner can count the rows, and skip a kind that is not asked for.
  const later = sql`(select bill_id as id, 'bill'::text as kind, sum(settled) as undone ${since} group by 1
    union all select credit_id, 'credit', sum(amount) ${since} group by 1) later`
  const ours = sql`${ofCompanies('d', companyIds)} and d.side = ${side}`
  return sql`(select d.*, coalesce(d.balance + later.undone, d.balance) as balance_then
    from dues d left join ${later} using (id, kind) where ${ours} and d.balance <> 0
    union all select d.*, later.undone from dues d join ${later} using (id, kind) where ${ours} and d.balance = 0)`
}
