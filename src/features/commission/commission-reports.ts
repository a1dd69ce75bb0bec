import {
  BASES,
  BASIS_NAMES,
  EVENT_NAMES,
  METHOD_NAMES,
  ORIGIN_NAMES,
} from '@textile/core/commission'
import * as field from '@textile/core/fields'
import { label, say } from '@textile/core/phrase'
import type { ReportChoice, ReportColumn } from '@textile/core/report'
import { sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { parsed } from '../../http/errors'
import {
  filteredBy,
  inScope,
  named,
  reportLink,
  type ReportDefinition,
  type ReportScope,
} from '../reports/report-definition'
import { earnersIn, ofBroker, withBroker, withParty } from './brokers'
import {
  baseOfPaid,
  COMMISSION,
  earnedLines,
  isInUse,
  isOn,
  ratedDocuments,
  unsettledLines,
} from './earnings'

export const BROKER: ReportColumn = {
  key: 'broker',
  label: label('Broker'),
  type: 'text',
  groupable: true,
}
export const PARTY: ReportColumn = {
  key: 'party',
  label: label('Party'),
  type: 'text',
  groupable: true,
}
const BILL: ReportColumn = { key: 'bill', label: label('Bill'), type: 'text', groupable: true }
const EARNED: ReportColumn = { key: 'commission', label: label('Commission'), type: 'amount' }
const DATE: ReportColumn = { key: 'date', label: label('Date'), type: 'date' }

const WORKING: ReportColumn[] = [
  { key: 'base', label: label('Base'), type: 'amount' },
  { key: 'qty', label: label('Quantity'), type: 'qty' },
  { key: 'rate', label: label('Rate'), type: 'rate' },
  { key: 'method', label: label('Rate is'), type: 'label' },
  { key: 'origin', label: label('Rate comes from'), type: 'label' },
]

const LINE: ReportColumn[] = [
  BILL,
  EARNED,
  { key: 'event', label: label('For'), type: 'label', groupable: true },
  DATE,
  { key: 'reference', label: label('Document'), type: 'text' },
  PARTY,
  ...WORKING,
  BROKER,
]
const SETTLED_BEFORE: ReportColumn = {
  key: 'settledBefore',
  label: label('Settled before'),
  type: 'amount',
  total: false,
}
const LINE_ORDER = ['broker', 'date', 'bill', 'reference', 'documentId']

export const BASIS_CHOICE: ReportChoice = {
  key: 'basis',
  label: label('Earned'),
  options: [
    { value: 'agreed', label: label('As agreed') },
    ...BASES.map((value) => ({ value, label: BASIS_NAMES[value] })),
  ],
}

const SHARED = { group: 'commission', brokers: true } as const

const WHO = sql`l.company_id as "companyId", l.broker_id as "brokerId", broker.name as broker`
const WORKED = sql`party.name as party, l.bill_number as bill, l.document_id as "documentId", '/invoices/' || l.bill_id as href,
  case when l.method = 'percent' then l.base end as base, case when l.method <> 'percent' then l.base end as qty,
  l.rate, ${named('l.method', METHOD_NAMES)} as method, ${named('l.origin', ORIGIN_NAMES)} as origin`

function asRows(lines: SQL, scope: ReportScope, more = sql``): SQL {
  return sql`select ${WHO}, ${WORKED}, l.date, l.reference, ${named('l.event', EVENT_NAMES)} as event, l.commission ${more}
    from (${lines}) l ${withBroker('l', scope)} ${withParty('l')}`
}

const ADJUSTED = sql`, nullif(l.settled_before, 0) as "settledBefore",
  case when l.adjustment then ${label('Adjustment')}::text end as note`
const NOTE: ReportColumn = { key: 'note', label: label('Note'), type: 'label' }

const commission: ReportDefinition = {
  ...SHARED,
  type: 'commission',
  title: label('Commission'),
  about: label('What each broker earned, by party and bill'),
  filters: ['period', 'brokerId', 'partyId'],
  chart: { by: 'broker', value: 'commission' },
  choices: [
    {
      key: 'by',
      label: label('Show'),
      options: [
        { value: 'broker', label: label('By broker') },
        { value: 'party', label: label('By party') },
        { value: 'bill', label: label('By bill') },
      ],
    },
    BASIS_CHOICE,
  ],
  columns({ choices: { by } }) {
    const sums: ReportColumn[] = [
      EARNED,
      ...WORKING.slice(0, 1),
      { key: 'reversed', label: label('Reversed'), type: 'amount', optional: true },
    ]
    if (by === 'bill') return LINE
    return by === 'party' ? [PARTY, ...sums, BROKER] : [BROKER, ...sums]
  },
  order: ['broker', 'place'],
  lengthy: ({ choices }) => choices.by === 'bill',
  rows(scope) {
    const {
      from,
      to,
      choices: { by, basis = null },
    } = scope
    const lines = earnedLines(earnersIn(scope), scope)
    if (by === 'bill')
      return asRows(
        lines,
        scope,
        sql`, concat(l.date, lpad(l.bill_number, 20), l.earner_id <> l.bill_id, l.reference, l.document_id) as place`,
      )

    const byParty = by === 'party'
    const partyId = byParty ? sql`l.party_id` : scope.partyId
    const href = reportLink('commission', {
      by: byParty ? 'bill' : 'party',
      basis,
      from,
      to,
      brokerId: sql`l.broker_id`,
      partyId,
    })
    return sql`select ${WHO}, l.commission, l.base, l.reversed, ${href} as href,
        ${byParty ? sql`party.name as party, l.party_id as "partyId", party.name || l.party_id` : sql`l.broker_id`} as place
      from (
        select company_id, broker_id, ${byParty ? sql`party_id,` : sql``} sum(commission) as commission,
          coalesce(sum(base) filter (where method = 'percent'), 0) as base, coalesce(-sum(commission) filter (where base < 0), 0) as reversed
        from (${lines}) lines group by company_id, broker_id ${byParty ? sql`, party_id` : sql``}
      ) l ${withBroker('l', scope)} ${byParty ? withParty('l') : sql``}`
  },
  notes: async () => [
    say(
      'The base leaves out GST and freight. Returns and bounced cheques reverse commission on their own day, at the rate of the bill.',
    ),
  ],
}

const unsettled: ReportDefinition = {
  ...SHARED,
  type: 'commission-unsettled',
  title: label('Commission not yet settled'),
  about: label('Lines and adjustments that are on no brokerage bill'),
  filters: ['brokerId', 'partyId'],
  columns: [...LINE, NOTE, SETTLED_BEFORE],
  order: LINE_ORDER,
  rows: (scope) => asRows(unsettledLines(earnersIn(scope)), scope, ADJUSTED),
}

const oneSettlement = z.object({ brokerageBillId: field.optional(field.id) })

const settled: ReportDefinition = {
  ...SHARED,
  type: 'commission-settled',
  title: label('Commission settled'),
  about: label('The lines of brokerage bills, as they were settled'),
  filters: ['period', 'brokerId', 'partyId'],
  columns: [
    ...LINE,
    NOTE,
    SETTLED_BEFORE,
    { key: 'settlement', label: label('Brokerage bill'), type: 'text', groupable: true },
  ],
  order: [...LINE_ORDER, 'settlement'],
  rows(scope) {
    const { brokerageBillId } = parsed(oneSettlement, scope.query)
    const lines = sql`select l.*, i.number from brokerage_lines l
      join brokerage_bills b on b.company_id = l.company_id and b.id = l.brokerage_bill_id
      join invoices i on i.company_id = b.company_id and i.id = b.invoice_id
      where ${inScope('l', scope)} ${earnersIn(scope).who('l')} ${filteredBy('b.id', brokerageBillId)}
        and i.date between ${scope.from} and ${scope.to}`
    return asRows(lines, scope, sql`${ADJUSTED}, l.number as settlement`)
  },
}

const toBeEarned: ReportDefinition = {
  ...SHARED,
  type: 'commission-to-earn',
  title: label('Commission still to be earned'),
  about: label('On unpaid bills that earn when they are paid'),
  filters: ['asOf', 'brokerId', 'partyId'],
  columns: [
    BILL,
    EARNED,
    { key: 'unpaid', label: label('Unpaid'), type: 'amount' },
    DATE,
    PARTY,
    ...WORKING,
    BROKER,
  ],
  order: ['broker', 'date', 'bill', 'documentId'],
  rows: (scope) => sql`select ${WHO}, ${WORKED}, l.date, l.unpaid, l.commission from (
      select *, ${COMMISSION} as commission from (
        select r.*, d.id as document_id, d.date, left_over.unpaid, ${baseOfPaid(sql`left_over.unpaid`)} as base
        from ${ratedDocuments(earnersIn(scope), sql`${isInUse(earnersIn(scope), 'receipts')} and d.type <> 'creditNote' and d.date <= ${scope.to}`)},
        lateral (
          select d.total - coalesce(sum(settled), 0) as unpaid from settlements s
          where s.company_id = d.company_id and s.bill_id = d.id and s.date <= ${scope.to}
        ) left_over
        where ${isOn('receipts')} and left_over.unpaid > 0
      ) unpaid
    ) l ${withBroker('l', scope)} ${withParty('l')}`,
}

const payable: ReportDefinition = {
  ...SHARED,
  type: 'commission-payable',
  title: label('Brokerage payable'),
  about: label('Earned, settled, paid and payable, by broker'),
  filters: ['asOf', 'brokerId'],
  columns: [
    BROKER,
    { key: 'payable', label: label('Payable'), type: 'amount' },
    { key: 'unsettled', label: label('Not yet settled'), type: 'amount' },
    { key: 'earned', label: label('Earned'), type: 'amount' },
    { key: 'settled', label: label('Settled'), type: 'amount' },
    { key: 'gst', label: label('GST and round off'), type: 'amount' },
    { key: 'tds', label: label('TDS'), type: 'amount' },
    { key: 'paid', label: label('Paid'), type: 'amount' },
    { key: 'other', label: label('Opening balance and other entries'), type: 'amount' },
  ],
  order: ['broker', 'brokerId'],
  rows: (
    scope,
  ) => sql`select ${WHO}, '/brokers/' || l.broker_id as href, earned, settled, earned - settled as unsettled,
      gst, tds, paid, payable, payable - (settled + gst - tds - paid) as other
    from (
      select company_id, broker_id, sum(earned) as earned, sum(settled) as settled, sum(gst) as gst,
        sum(tds) as tds, sum(paid) as paid, sum(payable) as payable
      from (
        select company_id, broker_id, commission as earned, 0 as settled, 0 as gst, 0 as tds, 0 as paid, 0 as payable
        from (${earnedLines(earnersIn({ ...scope, partyId: null }), { to: scope.to })}) lines
        union all
        select b.company_id, b.broker_id, 0, b.amount, i.total - b.amount, 0, 0, 0
        from brokerage_bills b join invoices i on i.company_id = b.company_id and i.id = b.invoice_id
        where ${inScope('b', scope)} and not b.cancelled and i.date <= ${scope.to}
        union all
        select e.company_id, e.party_id, 0, 0, 0, case when e.source = 'tdsDeduction' then e.amount else 0 end,
          case when v.kind = 'payment' and not exists (
            select from settlements s where s.company_id = e.company_id and s.id = e.posting_id
          ) then e.amount else 0 end, -e.amount
        from parties p join ledger_lines e on e.company_id = p.company_id and e.party_id = p.id
        left join vouchers v on v.company_id = e.company_id and v.id = e.source_id
        where ${inScope('p', scope)} and p.type = 'broker' and e.date <= ${scope.to}
      ) figures where true ${ofBroker('figures', scope)} group by 1, 2
    ) l ${withBroker('l', scope)}`,
}

export const commissionReports = [commission, toBeEarned, unsettled, settled, payable]
