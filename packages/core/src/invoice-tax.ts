import type { Day } from './dates'
import type { Invoice, InvoiceFigures, InvoiceKind, LineFigures, Taxes } from './invoice'
import { piecesPer, type Unit } from './item'
import { exact, percentOf, shares, sum, toAmount } from './money'
import type { Registration } from './party'
import { say } from './phrase'
import { invalid } from './refusal'
import { OVERSEAS } from './states'
import { figureOn, type DatedFigure } from './statutory'

export const TAX_HEADS = ['cgst', 'sgst', 'igst'] as const

export interface Supply {
  kind: InvoiceKind
  company: { stateCode: string; gstin: string | null }
  party: { stateCode: string; registration: Registration }
  placeOfSupply: string | null
  withoutPayment: boolean
  reverseCharge: boolean
}

export interface TaxableLine {
  qty: string
  rate: string
  discountPct: string
  gstRate: string
  priceBand: boolean
  /** Left out, the price band takes the quantity as pieces. */
  unit?: Unit
}

export interface TaxableBill extends Supply {
  date: Day
  /** The company's own rows of the dated tables, for the price band. */
  ownFigures?: DatedFigure[]
  discount: string
  freight: string
  printedCgst?: string | null
  printedSgst?: string | null
  printedIgst?: string | null
  lines: TaxableLine[]
}

export const isZeroRated = (registration: Registration): boolean =>
  registration === 'sez' || registration === 'overseas'

export function placeOfSupplyOf({ kind, company, party, placeOfSupply }: Supply): string {
  if (kind === 'purchase') return placeOfSupply ?? company.stateCode
  return party.registration === 'overseas' ? OVERSEAS : (placeOfSupply ?? party.stateCode)
}

export function isInterState(supply: Supply): boolean {
  const seller = supply.kind === 'sale' ? supply.company : supply.party
  return isZeroRated(supply.party.registration) || seller.stateCode !== placeOfSupplyOf(supply)
}

export function carriesTax({
  kind,
  company,
  party,
  withoutPayment,
  reverseCharge,
}: Supply): boolean {
  if (kind === 'sale')
    return company.gstin !== null && !(withoutPayment && isZeroRated(party.registration))
  return reverseCharge || party.registration === 'regular' || party.registration === 'sez'
}

export function lineValue({
  qty,
  rate,
  discountPct,
}: Pick<TaxableLine, 'qty' | 'rate' | 'discountPct'>): string {
  return toAmount(exact(qty).times(rate).times(exact(100).minus(discountPct)).div(100))
}

/** What tax is charged on, and what the print, the portal and the returns call taxable value. */
export function assessable(figures: { taxable: string; freight: string }): string {
  return toAmount(exact(figures.taxable).plus(figures.freight))
}

export const taxOf = ({ cgst, sgst, igst }: Taxes): string => toAmount(sum([cgst, sgst, igst]))

function rateOf(line: TaxableLine, taxable: string, bill: TaxableBill): string {
  if (!line.priceBand) return line.gstRate
  const band = figureOn('priceBand', bill.date, bill.ownFigures ?? []).values
  const pieces = exact(line.qty).times(piecesPer(line.unit ?? 'pcs'))
  return exact(taxable).lte(pieces.times(band.upTo)) ? band.low : band.high
}

/** Spreads a purchase's printed taxes over its lines, so that the header is still their sum. */
function takePrintedTaxes(bill: TaxableBill, lines: LineFigures[]): void {
  const fields = { cgst: 'printedCgst', sgst: 'printedSgst', igst: 'printedIgst' } as const
  for (const head of TAX_HEADS) {
    const printed = bill[fields[head]]
    if (!printed) continue
    const worked = lines.map((line) => line[head])
    const total = sum(worked)
    if (
      total
        .minus(printed)
        .abs()
        .gt(total.isZero() ? 0 : 1)
    ) {
      const phrase = say(
        'This tax works out to {{worked}}. The printed figure may differ by ₹1 at most.',
        { worked: toAmount(total) },
      )
      throw invalid('printedTax', phrase, fields[head])
    }
    const spread = shares(printed, worked)
    lines.forEach((line, index) => (line[head] = spread[index] ?? line[head]))
  }
}

/** The one calculation behind the phone's live totals, the books, the print and the portal. */
export function calculateInvoice(bill: TaxableBill): InvoiceFigures & { lines: LineFigures[] } {
  const values = bill.lines.map(lineValue)
  if (sum(values).lt(bill.discount)) {
    throw invalid(
      'discountTooLarge',
      say('The discount is more than the value of the goods.'),
      'discount',
    )
  }
  const discounts = shares(bill.discount, values)
  const freights = shares(bill.freight, values)
  const [taxed, interState] = [carriesTax(bill), isInterState(bill)]

  const lines = bill.lines.map((line, index): LineFigures => {
    const taxable = toAmount(exact(values[index]).minus(discounts[index] ?? 0))
    const freight = freights[index] ?? '0.00'
    const gstRate = rateOf(line, taxable, bill)
    const base = taxed ? assessable({ taxable, freight }) : '0'
    const half = interState ? '0.00' : percentOf(base, exact(gstRate).div(2))
    const igst = interState ? percentOf(base, gstRate) : '0.00'
    return { gstRate, taxable, freight, cgst: half, sgst: half, igst }
  })
  if (bill.kind === 'purchase') takePrintedTaxes(bill, lines)

  const header = addUp(lines)
  const payable = exact(assessable(header)).plus(bill.reverseCharge ? 0 : taxOf(header))
  const total = payable.toDecimalPlaces(0)
  const { taxable, cgst, sgst, igst } = header
  return {
    lines,
    taxable,
    cgst,
    sgst,
    igst,
    roundOff: toAmount(total.minus(payable)),
    total: toAmount(total),
  }
}

function addUp(lines: Omit<LineFigures, 'gstRate'>[]): Omit<LineFigures, 'gstRate'> {
  const of = (key: keyof Taxes | 'taxable' | 'freight'): string =>
    toAmount(sum(lines.map((line) => line[key])))
  return {
    taxable: of('taxable'),
    freight: of('freight'),
    cgst: of('cgst'),
    sgst: of('sgst'),
    igst: of('igst'),
  }
}

export interface HsnRow extends Taxes {
  hsn: string
  gstRate: string
  assessable: string
}

export function hsnSummary(lines: Invoice['lines']): HsnRow[] {
  const groups = new Map<string, { hsn: string; gstRate: string; lines: LineFigures[] }>()
  for (const line of lines) {
    const key = `${line.hsn} ${line.gstRate}`
    const group = groups.get(key) ?? { hsn: line.hsn, gstRate: line.gstRate, lines: [] }
    group.lines.push(line)
    groups.set(key, group)
  }
  return [...groups.values()].map((group) => {
    const { cgst, sgst, igst, ...value } = addUp(group.lines)
    return {
      hsn: group.hsn,
      gstRate: group.gstRate,
      assessable: assessable(value),
      cgst,
      sgst,
      igst,
    }
  })
}
