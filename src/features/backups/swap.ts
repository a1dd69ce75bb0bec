import { sql, type SQL } from 'drizzle-orm'
import type { Db } from '../../db/sql'
import { columnsOf, listOf, named, ofTheCompany, staged, type TableShape } from './catalogue'

/** Works out the staged books' running totals from their postings. */
export async function rebuildTotals(tx: Db): Promise<void> {
  await tx.execute(sql`insert into backup_account_months (company_id, account_id, month, debit, credit)
    select company_id, account_id, date_trunc('month', date::timestamp)::date, sum(greatest(amount, 0)), sum(greatest(-amount, 0))
    from backup_ledger_lines group by 1, 2, 3`)
  await tx.execute(sql`insert into backup_stock_levels (company_id, item_id, qty, pieces, stale_from)
    select company_id, item_id, sum(qty), sum(pieces), min(date) from backup_stock_moves group by 1, 2`)
}

export const copying = (table: TableShape, where: SQL = sql`true`): SQL =>
  sql`insert into ${named(table.name)} (${listOf(columnsOf(table))}) select ${listOf(columnsOf(table))} from ${staged(table.name)} b where ${where}`

/**
 * Makes the company's rows equal the staged ones, touching only those that differ. It is one statement,
 * so foreign keys are checked at its end and the order of tables does not matter.
 */
export async function swapIn(tx: Db, companyId: string, tables: TableShape[]): Promise<void> {
  const steps = tables.flatMap((table, index) => {
    const [live, backup, columns] = [named(table.name), staged(table.name), columnsOf(table)]
    const sameRow = sql`${ofTheCompany(table, 't', companyId)} and (${listOf(table.key, 't')}) = (${listOf(table.key, 'b')})`
    const [gone, altered] = [named(`gone${index}`), named(`altered${index}`)]
    // Within a table each step waits for the last, which frees any unique value that it needs.
    const after = (step: SQL): SQL => sql`(select count(*) from ${step}) >= 0`
    return [
      sql`${gone} as (delete from ${live} t where ${ofTheCompany(table, 't', companyId)}
        and not exists (select from ${backup} b where (${listOf(table.key, 't')}) = (${listOf(table.key, 'b')})) returning 1)`,
      sql`${altered} as (update ${live} t set (${listOf(columns)}) = row(${listOf(columns, 'b')}) from ${backup} b
        where ${sameRow} and row(${listOf(columns, 't')})::text <> row(${listOf(columns, 'b')})::text and ${after(gone)} returning 1)`,
      sql`${named(`added${index}`)} as (${copying(table, sql`not exists (select from ${live} t where ${sameRow}) and ${after(altered)}`)})`,
    ]
  })
  await tx.execute(sql`with ${sql.join(steps, sql`, `)} select`)
}
