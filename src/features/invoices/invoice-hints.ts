import type { InvoiceKind, LineHint } from '@textile/core/invoice'
import type { Measure } from '@textile/core/measure'
import { sql } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { firstRow } from '../../db/sql'

/** This party's last rate, cut and fold, and whether the item was last measured for anyone. */
export async function lineHint(
  { db, companyId }: Access,
  { kind, partyId, itemId }: { kind: InvoiceKind; partyId: string; itemId: string },
): Promise<LineHint> {
  const billedLines = sql`invoices i join invoice_lines l on l.company_id = i.company_id and l.invoice_id = i.id
    where i.company_id = ${companyId} and l.item_id = ${itemId} and i.kind = ${kind} and i.type = 'invoice' and i.status = 'posted'`
  const [last, usual] = await Promise.all([
    firstRow<NonNullable<LineHint['last']> & Pick<Measure, 'cut' | 'fold'>>(
      db,
      sql`select l.rate, l.discount_pct as "discountPct", i.date, l.cut, l.fold from ${billedLines} and i.party_id = ${partyId}
        order by i.date desc, i.entered_at desc limit 1`,
    ),
    firstRow<{ byTaka: boolean; usesTradeFields: boolean }>(
      db,
      sql`select json_array_length(l.takas) > 0 as "byTaka",
          num_nonnulls(l.pieces, l.cut, l.fold, l.design, l.shade) > 0 as "usesTradeFields"
        from ${billedLines} and i.id in (select source_id from stock_moves
          where company_id = ${companyId} and item_id = ${itemId} and reason = ${kind} order by date desc limit 20)
        order by i.date desc, i.entered_at desc limit 1`,
    ),
  ])
  return {
    last: last ? { rate: last.rate, discountPct: last.discountPct, date: last.date } : null,
    measure: usual ? { ...usual, cut: last?.cut ?? null, fold: last?.fold ?? null } : null,
  }
}
