import { NO_TAX } from '@textile/core/gst-set-off'
import { UIN } from '@textile/core/gstin'
import { isZeroRated } from '@textile/core/invoice-tax'
import { sql } from 'drizzle-orm'
import { atOnce, rows } from '../../db/sql'
import { asNumber, groupsOf, portalTax, totalOf } from './portal-figures'
import {
  purchaseFigures,
  supplies,
  type Figures,
  type PurchaseFigures,
  type ReturnScope,
  type Supply,
} from './supplies'

type SaleFigures = Figures &
  Pick<Supply, 'registration' | 'placeOfSupply' | 'interState' | 'reverseCharge'> & {
    isNil: boolean
    toUin: boolean
  }
type ToState = Figures & { placeOfSupply: string }

export interface Gstr3b {
  /** Table 3.1 */
  supplies: Record<'taxable' | 'zeroRated' | 'nil' | 'reverseCharge', Figures>
  /** Table 3.2 */
  interState: Record<'unregistered' | 'composition' | 'uin', ToState[]>
  /** Table 4. Blocked credit is shown as available and then reversed, as Circular 170/2022 asks. */
  credit: Record<PurchaseFigures['origin'] | 'reversed' | 'net' | 'otherState', Figures>
  /** Table 5 */
  exempt: Record<'inter' | 'intra', Figures>
}

export async function gstr3bOf(scope: ReturnScope): Promise<Gstr3b> {
  const [sales, purchases] = await atOnce(
    rows<SaleFigures>(
      scope.db,
      sql`select registration, "placeOfSupply", "interState", "reverseCharge", section = 'nil' as "isNil",
        coalesce(gstin ~ ${UIN}, false) as "toUin",
        sum(taxable) as taxable, sum(cgst) as cgst, sum(sgst) as sgst, sum(igst) as igst
      from (${supplies(scope)}) s group by 1, 2, 3, 4, 5, 6 order by 2`,
    ),
    rows<PurchaseFigures>(scope.db, purchaseFigures(scope)),
  )
  // Under reverse charge the value is ours to report, and the tax the buyer's to pay.
  const ours = sales.map((sale) => (sale.reverseCharge ? { ...sale, ...NO_TAX } : sale))
  const taxable = ours.filter((sale) => !sale.isNil && !isZeroRated(sale.registration))
  const byState = (buyer: keyof Gstr3b['interState']): ToState[] =>
    groupsOf(
      taxable.filter(
        (sale) => sale.interState && (sale.toUin ? 'uin' : sale.registration) === buyer,
      ),
      ({ placeOfSupply }) => placeOfSupply,
    ).map((group) => ({ placeOfSupply: group[0].placeOfSupply, ...totalOf(group) }))

  const bought = (counts: (purchase: PurchaseFigures) => boolean): Figures =>
    totalOf(purchases.filter(counts))
  const available = (from: PurchaseFigures['origin']): Figures =>
    bought(({ origin, credit }) => origin === from && credit !== 'otherState')
  return {
    supplies: {
      taxable: totalOf(taxable),
      zeroRated: totalOf(ours.filter((sale) => isZeroRated(sale.registration))),
      nil: totalOf(ours.filter((sale) => sale.isNil)),
      reverseCharge: bought(({ origin }) => origin !== 'OTH'),
    },
    interState: {
      unregistered: byState('unregistered'),
      composition: byState('composition'),
      uin: byState('uin'),
    },
    credit: {
      IMPS: available('IMPS'),
      ISRC: available('ISRC'),
      OTH: available('OTH'),
      reversed: bought(({ credit }) => credit === 'blocked'),
      net: bought(({ credit }) => credit === 'taken'),
      otherState: bought(({ credit }) => credit === 'otherState'),
    },
    exempt: {
      inter: bought(({ exempt, interState }) => exempt && interState),
      intra: bought(({ exempt, interState }) => exempt && !interState),
    },
  }
}

export function gstr3bFile(
  { supplies, interState, credit, exempt }: Gstr3b,
  gstin: string,
  period: string,
): object {
  const valued = (figures: Figures): object => ({
    txval: asNumber(figures.taxable),
    ...portalTax(figures),
  })
  const typed = (rows: Record<string, typeof NO_TAX>): object[] =>
    Object.entries(rows).map(([ty, tax]) => ({ ty, ...portalTax(tax) }))
  const toStates = (states: ToState[]): object[] =>
    states.map(({ placeOfSupply, taxable, igst }) => ({
      pos: placeOfSupply,
      txval: asNumber(taxable),
      iamt: asNumber(igst),
    }))
  return {
    gstin,
    ret_period: period,
    sup_details: {
      osup_det: valued(supplies.taxable),
      osup_zero: valued(supplies.zeroRated),
      osup_nil_exmp: valued(supplies.nil),
      isup_rev: valued(supplies.reverseCharge),
      osup_nongst: valued(totalOf([])),
    },
    inter_sup: {
      unreg_details: toStates(interState.unregistered),
      comp_details: toStates(interState.composition),
      uin_details: toStates(interState.uin),
    },
    itc_elg: {
      itc_avl: typed({
        IMPG: NO_TAX,
        IMPS: credit.IMPS,
        ISRC: credit.ISRC,
        ISD: NO_TAX,
        OTH: credit.OTH,
      }),
      itc_rev: typed({ RUL: credit.reversed, OTH: NO_TAX }),
      itc_net: portalTax(credit.net),
      itc_inelg: typed({ RUL: NO_TAX, OTH: credit.otherState }),
    },
    inward_sup: {
      isup_details: [
        { ty: 'GST', inter: asNumber(exempt.inter.taxable), intra: asNumber(exempt.intra.taxable) },
        { ty: 'NONGST', inter: 0, intra: 0 },
      ],
    },
  }
}
