import type { Gstr1, NilSupply, PortalHsn, RatedValue } from '@textile/core/gst-return'
import { exact } from '@textile/core/money'
import { sql } from 'drizzle-orm'
import { atOnce, rows } from '../../db/sql'
import { NATURES, numberRuns, type NumberRun } from './documents-issued'
import { asNumber, groupsOf, portalTax, totalOf, type Group } from './portal-figures'
import {
  hsnFigures,
  inReturn,
  supplies,
  type Figures,
  type HsnFigures,
  type ReturnScope,
  type Section,
  type Supply,
} from './supplies'

const OFFLINE_TOOL = 'GST3.2.4'
const HSN_SPLIT_FROM = '2025-05-01'

/** One document: its figures at each rate. */
type Document = Group<Supply>
type Entry<Name extends 'b2b' | 'cdnr'> = NonNullable<Gstr1[Name]>[number]
type Bill = Entry<'b2b'>['inv'][number]
type Note = Entry<'cdnr'>['nt'][number]

const portalDate = (day: string): string => day.split('-').reverse().join('-')

function rated({ rate, interState }: Supply, figures: Figures, sign = 1): RatedValue {
  const signed = (value: string): number => asNumber(exact(value).times(sign))
  const tax = interState
    ? { iamt: signed(figures.igst) }
    : { camt: signed(figures.cgst), samt: signed(figures.sgst) }
  return { txval: signed(figures.taxable), rt: Number(rate), ...tax, csamt: 0 }
}

const itemsOf = (document: Document): Pick<Bill, 'val' | 'itms'> => ({
  val: asNumber(document[0].total),
  itms: document.map((supply) => ({
    num: Number(supply.rate) * 100 + 1,
    itm_det: rated(supply, supply, supply.type === 'creditNote' ? -1 : 1),
  })),
})

const billHead = ([{ number, date }]: Document): Pick<Bill, 'inum' | 'idt'> => ({
  inum: number,
  idt: portalDate(date),
})

const noteHead = ([{ number, date, type }]: Document): Pick<Note, 'nt_num' | 'nt_dt' | 'ntty'> => ({
  nt_num: number,
  nt_dt: portalDate(date),
  ntty: type === 'creditNote' ? 'C' : 'D',
})

function toRegistered([supply]: Document): Pick<Bill, 'pos' | 'rchrg' | 'inv_typ'> {
  const toSez = supply.withoutPayment ? 'SEWOP' : 'SEWP'
  return {
    pos: supply.placeOfSupply,
    rchrg: supply.reverseCharge ? 'Y' : 'N',
    inv_typ: supply.registration === 'sez' ? toSez : 'R',
  }
}

const nilKind = ({ interState, gstin }: Supply): NilSupply =>
  `${interState ? 'INTR' : 'INTRA'}${gstin ? 'B2B' : 'B2C'}`

function supplySections(all: Supply[]): Partial<Gstr1> {
  const inSection = (section: Section): Supply[] =>
    all.filter((supply) => supply.section === section)
  const documents = (some: Supply[]): Document[] => groupsOf(some, ({ id }) => id)
  const nil = groupsOf(inSection('nil'), nilKind)
  return {
    b2b: groupsOf(inSection('b2b'), ({ gstin }) => gstin).map((buyer) => ({
      ctin: buyer[0].gstin ?? '',
      inv: documents(buyer).map((bill) => ({
        ...billHead(bill),
        ...toRegistered(bill),
        ...itemsOf(bill),
      })),
    })),
    b2cl: groupsOf(inSection('b2cl'), ({ placeOfSupply }) => placeOfSupply).map((state) => ({
      pos: state[0].placeOfSupply,
      inv: documents(state).map((bill) => ({ ...billHead(bill), ...itemsOf(bill) })),
    })),
    b2cs: groupsOf(inSection('b2cs'), ({ placeOfSupply, rate }) => `${placeOfSupply} ${rate}`).map(
      (group) => ({
        sply_ty: group[0].interState ? 'INTER' : 'INTRA',
        typ: 'OE',
        pos: group[0].placeOfSupply,
        ...rated(group[0], totalOf(group)),
      }),
    ),
    cdnr: groupsOf(inSection('cdnr'), ({ gstin }) => gstin).map((buyer) => ({
      ctin: buyer[0].gstin ?? '',
      nt: documents(buyer).map((note) => ({
        ...noteHead(note),
        ...toRegistered(note),
        ...itemsOf(note),
      })),
    })),
    cdnur: documents(inSection('cdnur')).map((note) => ({
      ...noteHead(note),
      ...(note[0].registration === 'overseas'
        ? { typ: note[0].withoutPayment ? 'EXPWOP' : 'EXPWP' }
        : { typ: 'B2CL', pos: note[0].placeOfSupply }),
      ...itemsOf(note),
    })),
    exp: groupsOf(inSection('exp'), ({ withoutPayment }) => withoutPayment).map((group) => ({
      exp_typ: group[0].withoutPayment ? 'WOPAY' : 'WPAY',
      inv: documents(group).map((bill) => ({
        ...billHead(bill),
        val: asNumber(bill[0].total),
        itms: bill.map((supply) => rated(supply, supply)),
      })),
    })),
    nil: nil.length
      ? {
          inv: nil.map((group) => ({
            sply_ty: nilKind(group[0]),
            nil_amt: asNumber(totalOf(group).taxable),
            expt_amt: 0,
            ngsup_amt: 0,
          })),
        }
      : undefined,
  }
}

async function hsnSection(scope: ReturnScope): Promise<Gstr1['hsn']> {
  const isSplit = scope.to >= HSN_SPLIT_FROM
  const found = await rows<HsnFigures>(
    scope.db,
    sql`${hsnFigures(scope, 'sale', isSplit)} order by 2 desc, 3, 4, 5`,
  )
  const entry = (row: HsnFigures, index: number): PortalHsn => {
    // The portal takes no other characters here, and fills in its own description.
    const name = row.description
      .replace(/[^A-Za-z0-9 .,/()&-]/g, '')
      .slice(0, 30)
      .trim()
    const { hsn, uqc, qty, rate, taxable } = row
    return {
      num: index + 1,
      hsn_sc: hsn,
      desc: name,
      user_desc: name,
      uqc,
      qty: asNumber(qty),
      rt: Number(rate),
      txval: asNumber(taxable),
      ...portalTax(row),
    }
  }
  const tables = groupsOf(found, ({ registered }) => registered).map((group) => {
    const split = group[0].registered ? 'hsn_b2b' : 'hsn_b2c'
    return [isSplit ? split : 'data', group.map(entry)]
  })
  return tables.length ? Object.fromEntries(tables) : undefined
}

async function documentsSection(scope: ReturnScope): Promise<Gstr1['doc_issue']> {
  const runs = await rows<NumberRun>(scope.db, sql`${numberRuns(scope)} order by 2, 3, 4, 5`)
  const natures = groupsOf(runs, ({ natureNo }) => natureNo).map((group) => ({
    doc_num: group[0].natureNo,
    doc_typ: NATURES[group[0].natureNo] ?? '',
    docs: group.map(({ first, last, issued, cancelled }, index) => ({
      num: index + 1,
      from: first,
      to: last,
      totnum: issued,
      cancel: cancelled,
      net_issue: issued - cancelled,
    })),
  }))
  return natures.length ? { doc_det: natures } : undefined
}

export async function gstr1File(scope: ReturnScope, gstin: string, period: string): Promise<Gstr1> {
  const [listed, hsn, documents] = await atOnce(
    rows<Supply>(scope.db, sql`${supplies(scope)} order by date, "enteredAt", number, rate`).then(
      supplySections,
    ),
    hsnSection(scope),
    documentsSection(scope),
  )
  const sections = Object.entries(listed).filter(
    ([, section]) => !Array.isArray(section) || section.length,
  )
  return {
    gstin,
    fp: period,
    version: OFFLINE_TOOL,
    hash: 'hash',
    ...Object.fromEntries(sections),
    hsn,
    doc_issue: documents,
  }
}

/** The workbook names each buyer; the upload file does not. */
export async function buyerNames(scope: ReturnScope): Promise<Record<string, string>> {
  const found = await rows<{ gstin: string; name: string }>(
    scope.db,
    sql`select i.party->>'gstin' as gstin, min(i.party->>'name') as name from invoices i
      where ${inReturn(scope, 'sale')} and i.party->>'gstin' is not null group by 1`,
  )
  return Object.fromEntries(found.map(({ gstin, name }) => [gstin, name]))
}
