import type { Home } from '@textile/core/company'
import { dayOf } from '@textile/core/dates'
import { negated, toAmount } from '@textile/core/money'
import type { Side } from '@textile/core/party'
import { sql, type SQL } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { standardAccountId } from '../../books/ledger'
import { stockValues } from '../../books/stock-value'
import { onlyRow } from '../../db/sql'
import type { Feature } from '../feature'

export async function readHome(access: Access, features: Feature[]): Promise<Home> {
  const { db, companyId } = access
  const today = dayOf(access.now)
  const balance = (
    side: Side,
  ): SQL => sql`(select coalesce(sum(debit - credit), 0) from account_months
    where company_id = ${companyId} and account_id = ${standardAccountId(companyId, side)})`

  const [figures, [stock = ''], ...parts] = await Promise.all([
    onlyRow<Record<Side | 'sales', string>>(
      db,
      sql`select ${balance('receivable')} as receivable, ${balance('payable')} as payable, coalesce(sum(total), 0) as sales
        from invoices where company_id = ${companyId} and kind = 'sale' and date = ${today} and type = 'invoice' and status = 'posted'`,
    ),
    stockValues(db, companyId, [today]),
    ...features.map((feature) => feature.home?.(access)),
  ])
  const home: Home = {
    todaySales: toAmount(figures.sales),
    receivables: toAmount(figures.receivable),
    payables: negated(figures.payable),
    stockValue: stock,
    pendingEwayBills: 0,
    alerts: [],
  }
  return parts.reduce<Home>(
    (all, part) => ({ ...all, ...part, alerts: [...all.alerts, ...(part?.alerts ?? [])] }),
    home,
  )
}
