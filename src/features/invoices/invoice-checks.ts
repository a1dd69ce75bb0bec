import { sql } from 'drizzle-orm'
import type { BooksCheck } from '../../books/books-check'

export const invoiceChecks: BooksCheck[] = [
  (
    id,
  ) => sql`select 'The lines of ' || coalesce(i.number, 'a draft') || ' do not add up to it.' as problem
    from invoices i left join invoice_lines l on l.company_id = i.company_id and l.invoice_id = i.id
    where i.company_id = ${id} group by i.company_id, i.id
    having (i.taxable, i.freight, i.cgst, i.sgst, i.igst)
      is distinct from (sum(l.taxable), sum(l.freight), sum(l.cgst), sum(l.sgst), sum(l.igst))`,

  (id) => sql`select i.number || ' is not in the ledger as it is on the bill.' as problem
    from invoices i left join (
      select posting_id, abs(sum(amount)) as amount from ledger_lines
      where company_id = ${id} and party_id is not null group by 1
    ) l on l.posting_id = i.id
    where i.company_id = ${id} and coalesce(l.amount, 0) <> case when i.status = 'posted' then i.total else 0 end`,

  (id) => sql`select 'The number ' || n.number || ' has no document.' as problem
    from document_numbers n left join invoices i on i.company_id = n.company_id and i.id = n.document_id and i.number = n.number
    where n.company_id = ${id} and n.series ~ '(Invoice|Note)$' and i.id is null`,
]
