import { sql, type SQL } from 'drizzle-orm'
import { ofCompanies } from '../../db/sql'

/**
 * The sales whose IRN is cancelled, but which the books still hold. They are left out of the returns.
 * One that came to light after its return was filed stays in, since that return declared it.
 */
export function voidSales(companyIds: string[]): SQL {
  return sql`select v.id, v.number, v.date from portal_states s
    join invoices v on v.company_id = s.company_id and v.id = s.document_id
    where ${ofCompanies('s', companyIds)} and s.irn_cancelled and v.kind = 'sale' and v.status = 'posted'
      and not exists (select from gst_returns f where f.company_id = v.company_id and v.date between f."from" and f."to")`
}

export const isVoid = (id: SQL, companyIds: string[]): SQL =>
  sql`${id} in (select id from (${voidSales(companyIds)}) void)`
