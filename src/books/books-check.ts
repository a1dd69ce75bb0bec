import { sql, type SQL } from 'drizzle-orm'
import { rows, type Db } from '../db/sql'
import { chainProblems } from './audit-chain'

/** A query that gives one row, with a sentence in `problem`, for each fault that it finds. */
export type BooksCheck = (companyId: string) => SQL

const CHECKS: BooksCheck[] = [
  (id) => sql`select 'The debits and credits of ' || min(reference) || ' differ.' as problem
    from ledger_lines where company_id = ${id} group by posting_id, date having sum(amount) <> 0`,

  (
    id,
  ) => sql`select 'The monthly total of account ' || account_id || ' for ' || month || ' is wrong.' as problem from (
      select account_id, month, debit, credit from account_months where company_id = ${id}
      union all select account_id, date_trunc('month', date::timestamp)::date, -greatest(amount, 0), -greatest(-amount, 0)
      from ledger_lines where company_id = ${id}
    ) both_ways group by account_id, month having sum(debit) <> 0 or sum(credit) <> 0`,

  (id) => sql`select 'The series ' || series || ' of ' || year || ' has a gap.' as problem
    from (select series, year, serial from document_numbers where company_id = ${id}
      union all select series, year, serial from held_numbers where company_id = ${id}) issued
    group by series, year having max(serial) - min(serial) + 1 <> count(*)`,

  (id) => sql`with used as (
      select bill_id as id, date, settled as used from settlements where company_id = ${id}
      union all select credit_id, date, amount from settlements where company_id = ${id}
    ), running as (
      select id, date, sum(sum(used)) over (partition by id order by date) as so_far, sum(used) as used
      from used group by id, date
    )
    select 'The settlements of ' || d.reference || ' do not fit it.' as problem
    from dues d left join (
      select id, sum(used) as used, min(so_far) as lowest, max(so_far) as highest, min(date) as first
      from running group by id
    ) r on r.id = d.id
    where d.company_id = ${id} and (d.balance <> d.amount - coalesce(r.used, 0)
      or r.lowest < 0 or r.highest > d.amount or r.first < d.date)`,

  (id) => sql`select 'The bills of ' || p.name || ' do not add up to the ledger.' as problem from (
      select party_id, amount from ledger_lines where company_id = ${id} and party_id is not null
      union all select party_id, case when (side = 'receivable') = (kind = 'bill') then -balance else balance end
      from dues where company_id = ${id}
    ) both_ways join parties p on p.company_id = ${id} and p.id = party_id
    group by p.id, p.name having sum(amount) <> 0`,

  (id) => sql`select 'The stock of ' || i.name || ' does not add up.' as problem from (
      select item_id, qty, pieces from stock_levels where company_id = ${id}
      union all select item_id, -qty, -pieces from stock_moves where company_id = ${id}
    ) both_ways join items i on i.company_id = ${id} and i.id = item_id
    group by i.id, i.name having sum(qty) <> 0 or sum(pieces) <> 0`,
]

/** Proves a company's books whole. Run it in a transaction that sees one moment. */
export async function checkBooks(
  db: Db,
  companyId: string,
  featureChecks: BooksCheck[],
): Promise<{ ok: boolean; problems: string[] }> {
  const problems: string[] = []
  for (const check of [...CHECKS, ...featureChecks]) {
    const found = await rows<{ problem: string }>(
      db,
      sql`select problem from (${check(companyId)}) faults limit 20`,
    )
    problems.push(...found.map(({ problem }) => problem))
  }
  problems.push(...(await chainProblems(db, companyId)))
  return { ok: problems.length === 0, problems }
}
