import { dayOf } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import { nearingLimitSince } from '@textile/core/job-outcome'
import { lotNoteInput, type JobParty, type JobTerms } from '@textile/core/job-work'
import { label, say } from '@textile/core/phrase'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Access } from '../../books/books'
import type { BooksCheck } from '../../books/books-check'
import { firstRow, onlyRow, rows } from '../../db/sql'
import type { Api } from '../../http/api'
import { listQuery } from '../../http/record-routes'
import type { Feature } from '../feature'
import { workOutTds } from '../statutory/tds-service'
import {
  billKind,
  claimExcess,
  invoiceWatcher,
  IS_UNBILLED,
  unbilledCharges,
} from './bills-service'
import { issueKind, noteLot } from './issues-service'
import { itc04Json } from './itc04'
import { jobWorkReports } from './job-work-reports'
import { jobLots } from './job-work-tables'
import { lotStory } from './lot-story'
import { listLots, LIVE_LINES, LIVE_LOTS, PENDING, sideQuery } from './lots-store'
import { receiptKind, sellFromMill } from './receipts-service'

const termsQuery = z.object({ partyId: field.id, itemId: field.id, process: field.text(50) })

function lastTerms(
  { db, companyId }: Access,
  asked: z.output<typeof termsQuery>,
): Promise<JobTerms | undefined> {
  return firstRow(
    db,
    sql`select job_rate as "jobRate", charge_on as "chargeOn", allowed_shrinkage_pct as "allowedShrinkagePct",
        consumption_per100 as "consumptionPer100", waste_pct as "wastePct" from ${LIVE_LOTS}
      where i.company_id = ${companyId} and i.party_id = ${asked.partyId} and lot.item_id = ${asked.itemId}
        and lower(i.process) = lower(${asked.process}) and lot.reprocess_of_lot_id is null order by i.date desc, i.entered_at desc limit 1`,
  )
}

function openParties({ db, companyId }: Access, ownGoods: boolean): Promise<JobParty[]> {
  return rows(
    db,
    sql`select p.id as "partyId", p.name, sum(lots)::int as lots, min(since) as since, sum(charges) as unbilled,
        coalesce(json_agg(json_build_object('unit', unit, 'qty', qty::text)) filter (where lots > 0), '[]') as pending
      from (select i.party_id, lot.unit, sum(lot.pending_qty) as qty, count(*) as lots, min(i.date) as since, 0.00 as charges from ${LIVE_LOTS}
          where lot.company_id = ${companyId} and i.own_goods = ${ownGoods} and lot.pending_qty > 0 group by 1, 2
        union all select r.party_id, null, 0, 0, null, sum(l.charges) from ${LIVE_LINES}
          where l.company_id = ${companyId} and r.own_goods = ${ownGoods} and ${IS_UNBILLED} group by 1) open
      join parties p on p.company_id = ${companyId} and p.id = open.party_id group by 1, 2 order by since, p.name`,
  )
}

function routes(api: Api): void {
  const right = 'member'
  api.member(
    'get',
    '/companies/:id/job-lots',
    { summary: 'Pending lots', right, query: listQuery },
    ({ access, query }) => listLots(access, query),
  )
  api.member(
    'get',
    '/job-lots/:id',
    { summary: "A lot's story, balance and cost", right, of: { ...issueKind, table: jobLots } },
    ({ access, id }) => lotStory(access, id),
  )
  api.member(
    'get',
    '/companies/:id/job-parties',
    { summary: 'Parties with pending lots or unbilled work', right, query: sideQuery },
    ({ access, query }) => openParties(access, query.ownGoods),
  )
  api.member(
    'get',
    '/companies/:id/job-terms',
    { summary: 'The last terms for a mill, quality and process', right, query: termsQuery },
    ({ access, query }) => lastTerms(access, query),
  )
  api.member(
    'get',
    '/companies/:id/job-charges',
    {
      summary: "A party's unbilled job work",
      right,
      query: sideQuery.extend({ partyId: field.id }),
    },
    ({ access, query }) =>
      unbilledCharges(
        access,
        sql`r.party_id = ${query.partyId} and r.own_goods = ${query.ownGoods}`,
      ),
  )
  api.member(
    'get',
    '/companies/:id/job-tds',
    {
      summary: "The TDS that a mill's bill would bear",
      right: 'canAdd',
      query: z.object({ partyId: field.id, date: field.day, amount: field.amount }),
    },
    ({ access, query }) => workOutTds(access, { ...query, section: '194C' }),
  )
  const period = field.matching(/^1[789]20\d\d$/, label('This is not valid.'))
  api.member(
    'get',
    '/companies/:id/returns/itc04',
    {
      summary: "ITC-04 as the portal's upload JSON",
      right: 'canViewReports',
      query: z.object({ period }),
    },
    ({ access, query }) => itc04Json(access, query.period),
  )

  api.write(
    'post',
    '/job-issues/:id/lot-note',
    {
      summary: "Set a lot's mill number and stage",
      right: 'canAdd',
      of: issueKind,
      body: lotNoteInput,
    },
    (books, { id, body }) => noteLot(books, id, body),
  )
  api.write(
    'post',
    '/job-receipts/:id/sale',
    {
      summary: 'Draft the invoice for goods sold from the mill',
      right: 'canAdd',
      of: receiptKind,
      body: z.object({ partyId: field.id }),
    },
    (books, { id, body }) => sellFromMill(books, id, body.partyId),
  )
  api.write(
    'post',
    '/job-bills/:id/claim',
    {
      summary: 'Raise a debit note for excess shrinkage',
      right: 'canAdd',
      of: billKind,
      body: z.object({ date: field.day }),
    },
    (books, { id, body }) => claimExcess(books, id, body.date),
  )
}

const checks: BooksCheck[] = [
  (id) => sql`select 'A lot of ' || i.number || ' does not add up.' as problem
    from job_lots lot join job_issues i on i.company_id = lot.company_id and i.id = lot.issue_id
    left join (select lot_id, sum(lot_qty) as qty from stock_moves where company_id = ${id} and lot_id is not null group by 1) held on held.lot_id = lot.id
    where lot.company_id = ${id} and (lot.pending_qty <> ${PENDING} or coalesce(held.qty, 0) <> case when i.own_goods then lot.pending_qty else 0 end)`,

  (id) => sql`select r.number || ' draws on a lot that is gone.' as problem from ${LIVE_LINES}
    where l.company_id = ${id} and not exists (select from ${LIVE_LOTS} where lot.company_id = l.company_id and lot.id = l.issue_line_id)`,
]

export const jobWorkFeature: Feature = {
  records: [issueKind, receiptKind, billKind],
  routes,
  reports: jobWorkReports,
  watchers: [invoiceWatcher],
  checks,
  async home({ db, companyId, now }) {
    const { lots } = await onlyRow<{ lots: number }>(
      db,
      sql`select count(*)::int as lots from ${LIVE_LOTS} where lot.company_id = ${companyId} and i.own_goods
        and lot.pending_qty > 0 and lot.first_date <= ${nearingLimitSince(dayOf(now))}`,
    )
    const phrase = say('Job work lots near or past the one-year limit: {{lots}}', { lots })
    return { alerts: lots ? [{ phrase, href: '/reports/job-one-year' }] : [] }
  },
}
