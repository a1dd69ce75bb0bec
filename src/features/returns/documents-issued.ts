import type { Series } from '@textile/core/numbering'
import { label } from '@textile/core/phrase'
import { sql, type SQL } from 'drizzle-orm'
import { anyOf } from '../../db/sql'
import { named } from '../reports/report-definition'
import type { ReturnScope } from './supplies'
import { isVoid } from './void-sales'

/** The portal's number and name for each kind of document. */
export const NATURES: Record<string, string> = {
  1: label('Invoices for outward supply'),
  2: label('Invoices for inward supply from unregistered person'),
  4: label('Debit Note'),
  5: label('Credit Note'),
  9: label('Delivery Challan for job work'),
}
const NATURE_OF = {
  saleInvoice: '1',
  selfInvoice: '2',
  saleDebitNote: '4',
  saleCreditNote: '5',
  jobIssue: '9',
  jobDispatch: '9',
} satisfies Partial<Record<Series, string>>

export interface NumberRun {
  natureNo: number
  first: string
  last: string
  issued: number
  cancelled: number
}

/** Unbroken runs of numbers. A back-dated bill breaks a run, so that first to last always holds `issued`. */
export function numberRuns({ companyIds, from, to }: ReturnScope): SQL {
  const ofPeriod = sql`company_id = ${anyOf(companyIds)} and date between ${from} and ${to} and company->>'gstin' is not null`
  return sql`select company_id as "companyId", nature::int as "natureNo", series, year, min(serial) as serial,
      prefix || min(serial) as first, prefix || max(serial) as last,
      count(*)::int as issued, (count(*) filter (where status = 'cancelled'))::int as cancelled
    from (select n.*, d.status, ${named('n.series', NATURE_OF)} as nature, rtrim(n.number, '0123456789') as prefix,
        n.serial - row_number() over (partition by n.company_id, n.series, n.year, rtrim(n.number, '0123456789') order by n.serial) as run
      from (select company_id, id, case when ${isVoid(sql`id`, companyIds)} then 'cancelled' else status end as status
          from invoices where ${ofPeriod} and kind = 'sale'
        union all select company_id, id, status from invoices where ${ofPeriod} and kind = 'purchase' and reverse_charge
        union all select company_id, id, status from job_issues where ${ofPeriod}
        union all select company_id, id, status from job_receipts where ${ofPeriod}) d
      cross join lateral (select * from document_numbers where company_id = d.company_id and document_id = d.id offset 0) n) numbered
    where nature is not null group by company_id, nature, series, year, prefix, run`
}
