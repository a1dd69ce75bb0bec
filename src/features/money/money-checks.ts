import { sql } from 'drizzle-orm'
import type { BooksCheck } from '../../books/books-check'

export const moneyChecks: BooksCheck[] = [
  (id) => sql`select v.number || ' is not in the ledger as it is on the voucher.' as problem
    from vouchers v left join (
      select posting_id, sum(amount) as debits from ledger_lines where company_id = ${id} and source = 'voucher' and amount > 0 group by 1
    ) l on l.posting_id = v.id
    where v.company_id = ${id} and coalesce(l.debits, 0) <> case when v.status = 'posted' then v.amount else 0 end`,

  (id) => sql`select 'The number ' || n.number || ' has no document.' as problem
    from document_numbers n left join vouchers v on v.company_id = n.company_id and v.id = n.document_id and v.number = n.number
    where n.company_id = ${id} and n.series in ('receipt', 'payment', 'journal', 'contra') and v.id is null`,
]
