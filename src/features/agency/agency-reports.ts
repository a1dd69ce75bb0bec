import { BASES } from '@textile/core/commission'
import * as field from '@textile/core/fields'
import { label } from '@textile/core/phrase'
import type { ReportColumn } from '@textile/core/report'
import { sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { parsed } from '../../http/errors'
import { BASIS_CHOICE } from '../commission/commission-reports'
import {
  filteredBy,
  inScope,
  reportLink,
  type ReportDefinition,
  type ReportScope,
} from '../reports/report-definition'
import { commissionByBill } from './agency-commission'
import { SETTLED, WITH_PAIR } from './agency-store'

const SUPPLIER: ReportColumn = {
  key: 'supplier',
  label: label('Supplier'),
  type: 'text',
  groupable: true,
}
const BUYER: ReportColumn = { key: 'buyer', label: label('Buyer'), type: 'text', groupable: true }
const NUMBER: ReportColumn = { key: 'number', label: label('Number'), type: 'text' }
const DATE: ReportColumn = { key: 'date', label: label('Date'), type: 'date' }

const NAMES = sql`e.company_id as "companyId", e.supplier_id as "supplierId", e.buyer_id as "buyerId",
  supplier.name as supplier, buyer.name as buyer`

const pairFilter = z.object({
  supplierId: field.optional(field.id),
  buyerId: field.optional(field.id),
})

/** The party filter finds a party on either side. */
function asked(scope: ReportScope): SQL {
  const { supplierId, buyerId } = parsed(pairFilter, scope.query)
  return sql`${inScope('e', scope)} ${filteredBy('e.supplier_id', supplierId)} ${filteredBy('e.buyer_id', buyerId)}
    ${scope.partyId ? sql`and ${scope.partyId} in (e.supplier_id, e.buyer_id)` : sql``}`
}

const ledger: ReportDefinition = {
  type: 'agency-ledger',
  title: label('Supplier–buyer ledger'),
  group: 'agency',
  agencyBook: true,
  about: label('Bills, payments and returns between each supplier and buyer'),
  filters: ['period', 'partyId'],
  fixedOrder: true,
  groupedBy: 'pair',
  columns: [
    DATE,
    NUMBER,
    { key: 'billed', label: label('Billed'), type: 'amount' },
    { key: 'paid', label: label('Paid'), type: 'amount' },
    { key: 'returned', label: label('Goods returned'), type: 'amount' },
    { key: 'deducted', label: label('Deducted'), type: 'amount' },
    { key: 'balance', label: label('Balance'), type: 'amount', total: false },
    { key: 'entry', label: label('Entry'), type: 'label' },
    { key: 'lrNo', label: label('LR number'), type: 'text' },
    { key: 'pair', label: label('Supplier and buyer'), type: 'text', groupable: true },
  ],
  order: ['pair', 'supplierId', 'buyerId', 'date', 'step', 'href'],
  rows: (scope) => sql`with entries as (
      select company_id, supplier_id, buyer_id, date, 1 as step, ${label('Bill')}::text as entry, number, lr_no,
        '/agency-bills/' || id as href, total as billed, null::numeric as paid, null::numeric as returned, null::numeric as deducted, total as change
      from agency_bills e where ${asked(scope)} and date <= ${scope.to}
      union all
      select e.company_id, supplier_id, buyer_id, date, 2, ${label('Payment')}::text, reference, null, '/agency-payments/' || id, null,
        on_account + coalesce(sum(a.amount), 0), sum(a.goods_return), sum(a.rate_difference + a.discount), -on_account - coalesce(sum(${SETTLED}), 0)
      from agency_payments e left join agency_allocations a on a.company_id = e.company_id and a.payment_id = e.id
      where ${asked(scope)} and date <= ${scope.to} group by e.company_id, e.id
    )
    select ${NAMES}, supplier.name || ' – ' || buyer.name as pair, date, step, entry, number, lr_no as "lrNo", href, billed, paid, returned, deducted,
      sum(change) over (partition by e.company_id, supplier_id, buyer_id order by date, step, href) as balance
    from (
      select * from entries where date >= ${scope.from}
      union all
      select company_id, supplier_id, buyer_id, ${scope.from}::date, 0, ${label('Opening balance')}::text, null, null, null, null, null, null, null, sum(change)
      from entries where date < ${scope.from} group by 1, 2, 3 having sum(change) <> 0
    ) e ${WITH_PAIR}`,
}

const outstanding: ReportDefinition = {
  type: 'agency-outstanding',
  title: label('Agency outstanding'),
  group: 'agency',
  agencyBook: true,
  about: label('What buyers owe suppliers, bill by bill'),
  filters: ['asOf', 'partyId'],
  choices: [
    {
      key: 'side',
      label: label('Show'),
      options: [
        { value: 'buyer', label: label('By buyer') },
        { value: 'supplier', label: label('By supplier') },
      ],
    },
  ],
  groupedBy: 'party',
  columns: ({ choices: { side } }) => [
    { ...(side === 'buyer' ? SUPPLIER : BUYER), key: 'other' },
    { key: 'outstanding', label: label('Outstanding'), type: 'amount' },
    { key: 'days', label: label('Days'), type: 'count' },
    NUMBER,
    DATE,
    { key: 'lrNo', label: label('LR number'), type: 'text' },
    { key: 'onAccount', label: label('On account'), type: 'amount' },
    { ...(side === 'buyer' ? BUYER : SUPPLIER), key: 'party' },
  ],
  order: ['party', 'other', 'date', 'href'],
  rows: (
    scope,
  ) => sql`select ${NAMES}, number, date, ${scope.to}::date - date as days, lr_no as "lrNo", outstanding, on_account as "onAccount", href,
      ${scope.choices.side === 'buyer' ? sql`buyer.name as party, supplier.name as other` : sql`supplier.name as party, buyer.name as other`}
    from (
      select company_id, supplier_id, buyer_id, number, date, lr_no, '/agency-bills/' || id as href, 0 as on_account, total - (
        select coalesce(sum(${SETTLED}), 0) from agency_allocations a join agency_payments p on p.company_id = a.company_id and p.id = a.payment_id
        where a.company_id = e.company_id and a.bill_id = e.id and p.date <= ${scope.to}) as outstanding
      from agency_bills e where ${asked(scope)}
      union all
      select company_id, supplier_id, buyer_id, reference, date, null, '/agency-payments/' || id, on_account, 0
      from agency_payments e where ${asked(scope)}
    ) e ${WITH_PAIR} where date <= ${scope.to} and outstanding + on_account > 0`,
}

const EARNED: ReportColumn[] = [
  { key: 'commission', label: label('Earned'), type: 'amount' },
  { key: 'unbilled', label: label('Not yet billed'), type: 'amount' },
  { key: 'billed', label: label('Billed'), type: 'amount' },
  { key: 'base', label: label('Base'), type: 'amount' },
]

const commission: ReportDefinition = {
  type: 'agency-commission',
  title: label('Agency commission'),
  group: 'agency',
  agencyBook: true,
  about: label('Earned and billed, by supplier'),
  filters: ['period', 'partyId'],
  choices: [
    {
      key: 'by',
      label: label('Show'),
      options: [
        { value: 'supplier', label: label('By supplier') },
        { value: 'bill', label: label('By bill') },
      ],
    },
    BASIS_CHOICE,
  ],
  columns: ({ choices }) =>
    choices.by === 'bill'
      ? [
          NUMBER,
          ...EARNED,
          { key: 'pct', label: label('Rate %'), type: 'percent' },
          DATE,
          SUPPLIER,
          BUYER,
        ]
      : [SUPPLIER, ...EARNED],
  order: ['supplier', 'date', 'href'],
  rows(scope) {
    const { from, to, choices } = scope
    const basis = BASES.find((known) => known === choices.basis) ?? null
    const bills = sql`select ${NAMES}, number, date, e.commission_pct as pct, base, commission, billed, unbilled, '/agency-bills/' || e.id as href
      from (${commissionByBill(asked(scope), scope, basis)}) e ${WITH_PAIR} where commission <> 0 or unbilled <> 0`
    if (choices.by === 'bill') return bills
    const href = reportLink('agency-commission', {
      by: 'bill',
      basis,
      from,
      to,
      partyId: sql`"supplierId"`,
    })
    return sql`select "companyId", "supplierId", supplier, min(date) as date, ${href} as href,
        sum(base) as base, sum(commission) as commission, sum(billed) as billed, sum(unbilled) as unbilled
      from (${bills}) bills group by 1, 2, 3`
  },
}

export const agencyReports = [ledger, outstanding, commission]
