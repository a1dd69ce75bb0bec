import type { Home } from '@textile/core/company'
import type { Consignment } from '@textile/core/consignment'
import { addDays, dayOf } from '@textile/core/dates'
import { ewayNeed, haulOf, type Haul } from '@textile/core/eway-rules'
import { least } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { HOUR_MS, type Desk, type DeskList, type DeskRow, type Doubt } from '@textile/core/portal'
import { figureHistory, type DatedFigure } from '@textile/core/statutory'
import { sql, type SQL } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { rows } from '../../db/sql'
import { BILL_VALUE } from '../invoices/invoices-tables'
import { LACKING_IRN } from '../invoices/lacking-irn'
import { ownFigures } from '../statutory/statutory-service'
import type { ChallanConsignor, Consignor } from './papers'

/** Older goods have long arrived, and an older bill is far past the portal's 30 days. */
const EWAY_DAYS = 30
/** Each challan is read whole to judge it, and Home waits for that. */
const CHALLANS_JUDGED = 30
const IRN_LIST_DAYS = 90
const SHOWN = 100

type Listed = Desk[DeskList]

const INVOICE_ROW = sql`'invoices' as path, id, number, date, party ->> 'name' as "partyName", total`

/** Where invoice `i` sets out, if it is sold straight from a process house. */
const MILL = sql`(select json_build_object('stateCode', p.state_code, 'city', p.city) from job_receipts r
  join parties p on p.company_id = r.company_id and p.id = r.party_id
  where r.company_id = i.company_id and r.sale_id = i.id and r.status = 'posted' limit 1)`

const irnCancelled = (companyId: string): SQL =>
  sql`select document_id from portal_states where company_id = ${companyId} and irn_cancelled`

async function listed({ db }: Access, query: SQL): Promise<Listed> {
  const found = await rows<DeskRow & { count: number }>(
    db,
    sql`select *, (count(*) over ())::int as count from (${query}) found order by rank limit ${SHOWN}`,
  )
  return { count: found[0]?.count ?? 0, rows: found }
}

/** Oldest first, since those are nearest to the portal's limit. */
function lackingIrn(access: Access): Promise<Listed> {
  const { companyId, now } = access
  const kinds = LACKING_IRN.map(
    (lacking) => sql`select ${INVOICE_ROW}, entered_at as rank from invoices i
      where (select must_einvoice from companies where id = ${companyId}) and company_id = ${companyId}
      and date >= ${addDays(dayOf(now), -IRN_LIST_DAYS)} and not outcome_unknown and ${lacking}
      and id not in (${irnCancelled(companyId)})`,
  )
  return listed(access, sql.join(kinds, sql` union all `))
}

/** Void on the portal, and still posted in the books. */
function cancelledThere(access: Access): Promise<Listed> {
  const { companyId } = access
  return listed(
    access,
    sql`select ${INVOICE_ROW}, entered_at as rank from invoices
      where company_id = ${companyId} and status = 'posted' and id in (${irnCancelled(companyId)})`,
  )
}

async function invoicesLackingEway(
  { db, companyId }: Access,
  since: string,
  own: DatedFigure[],
): Promise<DeskRow[]> {
  const lowest = least(
    ...figureHistory('ewayLimit', own).map(({ values }) => values.limit),
  ).toFixed()
  const spot = (firm: SQL): SQL =>
    sql`json_build_object('stateCode', ${firm} ->> 'stateCode', 'city', ${firm} ->> 'city')`
  const found = await rows<DeskRow & Pick<Haul, 'start' | 'end' | 'value' | 'hsns'>>(
    db,
    sql`select ${INVOICE_ROW}, coalesce(${MILL}, ${spot(sql`company`)}) as start, ${spot(sql`coalesce(ship_to, party)`)} as end, goods.value, goods.hsns
      from invoices i join lateral (
        select sum(l.taxable + l.freight + l.cgst + l.sgst + l.igst) as value, json_build_array(min(l.hsn)) as hsns
        from invoice_lines l where l.company_id = i.company_id and l.invoice_id = i.id and not l.is_service and l.gst_rate > 0
      ) goods on goods.value > ${lowest}
      where i.company_id = ${companyId} and kind = 'sale' and date >= ${since} and type = 'invoice' and status = 'posted'
      and ewb_no is null and ${BILL_VALUE} > ${lowest}::numeric and company ->> 'gstin' is not null
      and i.id not in (${irnCancelled(companyId)}) order by date desc, entered_at desc`,
  )
  return found
    .filter((row) => ewayNeed({ ...row, movement: 'sale', distanceKm: null }, own).needed)
    .map(({ path, id, number, date, partyName, total }) => ({
      path,
      id,
      number,
      date,
      partyName,
      total,
    }))
}

async function challansLackingEway(
  access: Access,
  { kind, consignments }: ChallanConsignor,
  since: string,
  own: DatedFigure[],
): Promise<DeskRow[]> {
  const { db, companyId } = access
  const recent = await rows<{ id: string }>(
    db,
    sql`select id from ${kind.table} where company_id = ${companyId} and date >= ${since}
      and status = 'posted' and ewb_no is null order by date desc, entered_at desc limit ${CHALLANS_JUDGED}`,
  )
  if (!recent.length) return []
  const documents = await kind.read(
    db,
    companyId,
    recent.map(({ id }) => id),
  )
  const carried = await consignments(access, documents)
  return documents.flatMap(({ id, distanceKm }, index) => {
    const goods = carried[index]
    if (!goods?.company.gstin || !ewayNeed(haulOf(goods, distanceKm), own).needed) return []
    const { number, date, party, total } = goods
    return { path: kind.path, id, number, date, partyName: party.name, total }
  })
}

async function lackingEway(access: Access, challans: ChallanConsignor[]): Promise<Listed> {
  const since = addDays(dayOf(access.now), -EWAY_DAYS)
  const own = await ownFigures(access.db, access.companyId)
  const all = await Promise.all([
    invoicesLackingEway(access, since, own),
    ...challans.map((consignor) => challansLackingEway(access, consignor, since, own)),
  ])
  const found = all.flat().sort((a, b) => b.date.localeCompare(a.date))
  return { count: found.length, rows: found.slice(0, SHOWN) }
}

async function inDoubt(access: Access, consignors: Consignor[]): Promise<Listed> {
  const { db, companyId } = access
  const found = await rows<{ path: string; id: string; doubts: Doubt[]; count: number }>(
    db,
    sql`select path, document_id as id, doubts, (count(*) over ())::int as count from portal_states
      where company_id = ${companyId} and json_array_length(doubts) > 0 order by doubts -> 0 ->> 'at' limit ${SHOWN}`,
  )
  const shown: DeskRow[] = []
  for (const { kind, consignment } of consignors) {
    const ids = found.filter(({ path }) => path === kind.path).map(({ id }) => id)
    for (const document of ids.length ? await kind.read(db, companyId, ids) : []) {
      // A bill for services has no consignment, but names the same things itself.
      const { number, date, party, total } =
        (await consignment(access, document)) ?? (document as unknown as Consignment)
      const { id } = document
      const doubts = found.find((each) => each.id === id)?.doubts ?? []
      const awaits = (['irn', 'eway'] as const).find((each) =>
        doubts.some(({ about }) => about === each),
      )
      shown.push({ path: kind.path, id, number, date, partyName: party.name, total, awaits })
    }
  }
  return { count: found[0]?.count ?? 0, rows: shown }
}

/** Those that end within a day, or ended so lately that they can still be extended. */
async function expiring(access: Access): Promise<Listed> {
  const inHours = (hours: number): string =>
    new Date(access.now.getTime() + hours * HOUR_MS).toISOString()
  return listed(
    access,
    sql`select path, document_id as id, consignment ->> 'number' as number, consignment ->> 'date' as date,
      consignment -> 'party' ->> 'name' as "partyName", consignment ->> 'total' as total, valid_until as rank,
      to_json(valid_until) #>> '{}' as "validUntil" from eway_bills
      where company_id = ${access.companyId} and cancelled_at is null and valid_until between ${inHours(-8)} and ${inHours(24)}`,
  )
}

export async function readDesk(
  access: Access,
  invoices: Consignor,
  challans: ChallanConsignor[],
): Promise<Omit<Desk, 'portal'>> {
  const [cancelled, unknown, irn, eway, ending] = await Promise.all([
    cancelledThere(access),
    inDoubt(access, [invoices, ...challans]),
    lackingIrn(access),
    lackingEway(access, challans),
    expiring(access),
  ])
  return { cancelled, unknown, irn, eway, expiring: ending }
}

export function homeOf({
  cancelled,
  unknown,
  irn,
  eway,
  expiring: ending,
}: Omit<Desk, 'portal'>): Pick<Home, 'pendingEwayBills' | 'alerts'> {
  const phrases = [
    cancelled.count &&
      say('Bills whose IRN is cancelled on the portal: {{count}}', { count: cancelled.count }),
    unknown.count && say('Waiting for the portal’s answer: {{count}}', { count: unknown.count }),
    irn.count && say('Bills without an IRN: {{count}}', { count: irn.count }),
    ending.count && say('E-way bills about to expire: {{count}}', { count: ending.count }),
  ]
  return {
    pendingEwayBills: eway.count,
    alerts: phrases.flatMap((phrase) => (phrase ? [{ phrase, href: '/portal' }] : [])),
  }
}
