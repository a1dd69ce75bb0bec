import type { Invoice } from '@textile/core/invoice'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql, type SQL } from 'drizzle-orm'
import type { Watcher } from '../../books/books'
import { firstRow, ofCompanies } from '../../db/sql'

/**
 * The documents whose IRN is cancelled, but which the books still hold. They are left out of the returns.
 * One that came to light after its return was filed stays in, since that return declared it.
 */
export function voidBills(companyIds: string[]): SQL {
  return sql`select v.company_id, v.id, v.number, v.date from portal_states s
    join invoices v on v.company_id = s.company_id and v.id = s.document_id
    where ${ofCompanies('s', companyIds)} and s.irn_cancelled and v.status = 'posted'
      and not exists (select from gst_returns f where f.company_id = v.company_id and v.date between f."from" and f."to"
        and (v.kind = 'sale' or f.form = 'gstr3b'))`
}

/** Whether a document is such a bill, or a note that was made on one before that was known. */
export const isVoid = (id: SQL, companyIds: string[]): SQL =>
  sql`${id} in (with void as (${voidBills(companyIds)}) select id from void union all
    select n.id from void join invoices n on n.company_id = void.company_id and n.against_id = void.id)`

export const voidBillGuard: Watcher<Invoice> = {
  entity: 'invoice',
  async changed({ db, companyId }, before, after) {
    if (!after?.againstId || after.status !== 'posted' || before?.status === 'posted') return
    const isOnVoid = sql`select from (${voidBills([companyId])}) void where id = ${after.againstId}`
    if (await firstRow(db, isOnVoid))
      throw invalid(
        'irnCancelled',
        say(
          "This bill's IRN is cancelled, so it takes no note. Cancel the bill, and make a new one.",
        ),
      )
  },
}
