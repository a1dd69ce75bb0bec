import type { Day } from '@textile/core/dates'
import type { Days } from '@textile/core/gst-return'
import type { Invoice, InvoiceKind, InvoiceType, Taxes } from '@textile/core/invoice'
import { PORTAL_UNITS } from '@textile/core/item'
import { sql, type SQL } from 'drizzle-orm'
import { ofCompanies, type Db } from '../../db/sql'
import { named } from '../reports/report-definition'
import { MOVED_QTY, SIGN } from '../reports/trade-reports'
import { isVoid } from './void-sales'

export interface ReturnScope extends Days {
  db: Db
  companyIds: string[]
}

/** Above this value an inter-state bill to an unregistered buyer is listed on its own. A note `i` follows its bill. */
const IS_LARGE = sql`(select total > case when date < '2024-08-01' then 250000 else 100000 end
  from invoices bill where bill.id = coalesce(i.against_id, i.id))`

/** Posted documents `i` of the period, made while the company was registered. */
export function inReturn(
  { companyIds, from, to }: Omit<ReturnScope, 'db'>,
  kind: InvoiceKind,
): SQL {
  return sql`${ofCompanies('i', companyIds)} and i.kind = ${kind} and i.status = 'posted'
    and i.date between ${from} and ${to} and i.company->>'gstin' is not null and not ${isVoid(sql`i.id`, companyIds)}`
}

/**
 * A `from` clause that joins each document `i` to its lines `l`, found by index. `i.buyer` says
 * which of GSTR-1's tables a sale answers to, and a note follows its bill.
 */
function linesOf(
  scope: ReturnScope,
  kind: InvoiceKind,
  columns = sql`*`,
  grouping = sql`offset 0`,
): SQL {
  const sellerState = kind === 'sale' ? sql`i.company->>'stateCode'` : sql`p."stateCode"`
  return sql`(select i.*, case when i.registration = 'overseas' then 'exp' when i.gstin is not null then 'b2b'
        when i.inter_state and ${IS_LARGE} then 'b2cl' else 'b2cs' end as buyer
      from (select i.company_id, i.id, i.type, i.number, i.date, i.entered_at, i.total, i.goods_returned, i.party_id, i.against_id,
          i.place_of_supply, i.without_payment, i.reverse_charge, i.no_credit, p.gstin, p.name as party, p.registration,
          i.place_of_supply <> i.company->>'stateCode' as elsewhere,
          p.registration in ('sez', 'overseas') or ${sellerState} <> i.place_of_supply as inter_state
        from invoices i cross join lateral json_to_record(i.party) p(gstin text, name text, registration text, "stateCode" text)
        where ${inReturn(scope, kind)} offset 0) i
    ) i cross join lateral (select ${columns} from invoice_lines l where company_id = i.company_id and invoice_id = i.id ${grouping}) l`
}

const FIGURES = sql`sum(${SIGN} * (l.taxable + l.freight)) as taxable, sum(${SIGN} * l.cgst) as cgst,
  sum(${SIGN} * l.sgst) as sgst, sum(${SIGN} * l.igst) as igst`

const IS_ZERO_RATED = sql`i.registration in ('sez', 'overseas')`

export type Section = 'b2b' | 'b2cl' | 'b2cs' | 'cdnr' | 'cdnur' | 'exp' | 'nil'

export interface Figures extends Taxes {
  taxable: string
}

/** What one sale document holds at one rate. A credit note's figures are negative, its `total` not. */
export interface Supply extends Figures {
  id: string
  section: Section
  type: InvoiceType
  number: string
  date: Day
  total: string
  gstin: string | null
  registration: Invoice['party']['registration']
  placeOfSupply: string
  interState: boolean
  withoutPayment: boolean
  reverseCharge: boolean
  rate: string
}

export function supplies(scope: ReturnScope): SQL {
  return sql`select i.company_id as "companyId", i.id, i.type, i.number, i.date, i.entered_at as "enteredAt", i.total,
      i.party_id as "partyId", i.party, i.gstin, i.registration, i.place_of_supply as "placeOfSupply", i.inter_state as "interState",
      i.without_payment as "withoutPayment", i.reverse_charge as "reverseCharge", l.gst_rate as rate,
      case when l.gst_rate = 0 and not ${IS_ZERO_RATED} then 'nil' when i.type = 'invoice' or i.buyer = 'b2cs' then i.buyer
        when i.buyer = 'b2b' then 'cdnr' else 'cdnur' end as section, l.taxable, l.cgst, l.sgst, l.igst
    from ${linesOf(scope, 'sale', sql`gst_rate, ${FIGURES}`, sql`group by 1`)}`
}

export interface HsnFigures extends Figures {
  registered: boolean
  hsn: string
  uqc: string
  rate: string
  description: string
  qty: string
}

export function hsnFigures(scope: ReturnScope, kind: InvoiceKind, splitByBuyer = true): SQL {
  return sql`select i.company_id as "companyId", ${splitByBuyer}::boolean and i.buyer = 'b2b' as registered, l.hsn, l.gst_rate as rate,
      case when l.is_service then 'NA' else ${named('l.unit', PORTAL_UNITS)} end as uqc, min(l.item_name) as description,
      case when min(l.item_id::text collate "C") = max(l.item_id::text collate "C") then min(l.item_id::text collate "C") end as "itemId",
      sum(case when l.is_service then 0 else ${MOVED_QTY} end) as qty, ${FIGURES}
    from ${linesOf(scope, kind)} group by 1, 2, 3, 4, 5`
}

export interface PurchaseFigures extends Figures {
  origin: 'IMPS' | 'ISRC' | 'OTH'
  credit: 'taken' | 'blocked' | 'otherState'
  /** From a composition dealer, or nil-rated. */
  exempt: boolean
  interState: boolean
}

export function purchaseFigures(scope: ReturnScope): SQL {
  return sql`select case when not i.reverse_charge then 'OTH' when i.registration = 'overseas' then 'IMPS' else 'ISRC' end as origin,
      case when not i.no_credit then 'taken' when i.elsewhere and not i.reverse_charge then 'otherState' else 'blocked' end as credit,
      not i.reverse_charge and (i.registration = 'composition' or l.gst_rate = 0) as exempt,
      i.inter_state as "interState", ${FIGURES}
    from ${linesOf(scope, 'purchase')} group by 1, 2, 3, 4`
}
