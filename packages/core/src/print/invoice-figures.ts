import type { Invoice, InvoiceLine } from '../invoice'
import {
  assessable,
  carriesTax,
  hsnSummary,
  isInterState,
  lineValue,
  taxOf,
  type HsnRow,
  type TAX_HEADS,
} from '../invoice-tax'
import {
  exact,
  formatAmount,
  formatQty,
  formatRate,
  formatRupees,
  plain,
  sum,
  type Figure,
} from '../money'
import { detail, sums, type Fact } from './blocks'
import { html, type Content, type Html } from './html'
import { taxNames } from './invoice-wording'
import { measureColumns } from './measure-columns'
import { table, type Column } from './table'

type TaxHead = (typeof TAX_HEADS)[number]

function headsOf(invoice: Invoice): TaxHead[] {
  if (!carriesTax(invoice)) return []
  return isInterState(invoice) ? ['igst'] : ['cgst', 'sgst']
}

const percent = (rate: Figure): string => `${plain(rate)}%`

const rateUnder = (head: TaxHead, gstRate: string): string =>
  percent(exact(gstRate).div(head === 'igst' ? 1 : 2))

export const designAndShade = ({ design, shade }: InvoiceLine): string =>
  [design && `Design ${design}`, shade && `Shade ${shade}`].filter(Boolean).join(' · ')

/** Metres and kilos don't add up, so each unit has its own total. */
function quantityTotals(lines: InvoiceLine[]): Html[] {
  return [...new Set(lines.map(({ unit }) => unit))].map((unit) => {
    const qty = sum(lines.map((line) => (line.unit === unit ? line.qty : 0)))
    return html`<div>${formatQty(qty)} ${unit}</div>`
  })
}

export function linesTable(invoice: Invoice): Html {
  const { lines } = invoice
  const figure = (
    heading: string,
    cell: (line: InvoiceLine) => Content,
    total?: Content,
  ): Column<InvoiceLine> => ({ heading, cell, total, kind: 'figure', optional: true })
  return table<InvoiceLine>(
    [
      { heading: '#', kind: 'short', cell: (_, index) => index + 1 },
      {
        heading: 'Description',
        kind: 'wide',
        cell: (line) => html`<b>${line.itemName}</b>${detail(designAndShade(line))}`,
        total: 'Total',
      },
      {
        heading: lines.some(({ isService }) => isService) ? 'HSN/SAC' : 'HSN',
        kind: 'short',
        cell: ({ hsn }) => hsn,
      },
      ...measureColumns(lines),
      figure('Quantity', ({ qty, unit }) => `${formatQty(qty)} ${unit}`, quantityTotals(lines)),
      figure('Rate ₹', ({ rate }) => formatRate(rate)),
      figure('Disc.', ({ discountPct }) => !exact(discountPct).isZero() && percent(discountPct)),
      figure('GST', ({ gstRate }) => carriesTax(invoice) && percent(gstRate)),
      figure(
        'Amount ₹',
        (line) => formatAmount(lineValue(line)),
        formatAmount(sum(lines.map(lineValue))),
      ),
    ],
    lines,
  )
}

export function hsnTable(invoice: Invoice): Content {
  const heads = headsOf(invoice)
  if (heads.length === 0) return null
  const names = taxNames(invoice)
  const taxColumns = heads.flatMap((head): Column<HsnRow>[] => [
    { heading: 'Rate', kind: 'figure', cell: ({ gstRate }) => rateUnder(head, gstRate) },
    {
      heading: names[head],
      kind: 'figure',
      cell: (row) => formatAmount(row[head]),
      total: formatAmount(invoice[head]),
    },
  ])
  return table<HsnRow>(
    [
      { heading: 'HSN/SAC', kind: 'short', cell: ({ hsn }) => hsn, total: 'Total' },
      {
        heading: 'Taxable value',
        kind: 'figure',
        cell: (row) => formatAmount(row.assessable),
        total: formatAmount(assessable(invoice)),
      },
      ...taxColumns,
    ],
    hsnSummary(invoice.lines),
    { dense: true },
  )
}

export function totals(invoice: Invoice): Html {
  const { lines, discount, freight, roundOff, reverseCharge } = invoice
  const signed = (value: Figure): Content =>
    !exact(value).isZero() &&
    `${exact(value).lt(0) ? '−' : '+'} ${formatAmount(exact(value).abs())}`
  const adjusted = !sum([discount, freight]).isZero()
  const [rate, ...otherRates] = new Set(lines.map(({ gstRate }) => plain(gstRate)))
  const taxes = headsOf(invoice).map((head): Fact => {
    const at = rate && otherRates.length === 0 ? ` @ ${rateUnder(head, rate)}` : ''
    return [taxNames(invoice)[head] + at, formatAmount(invoice[head])]
  })
  return html`${sums(
    [
      ['Amount', adjusted && formatAmount(sum(lines.map(lineValue)))],
      ['Discount', signed(exact(discount).neg())],
      ['Freight', signed(freight)],
      [invoice.company.gstin ? 'Taxable value' : 'Value', formatAmount(assessable(invoice))],
      ...(reverseCharge ? [] : taxes),
      ['Round off', signed(roundOff)],
    ],
    ['Total', formatRupees(invoice.total)],
  )}
  ${
    reverseCharge &&
    detail(
      `Tax of ${formatRupees(taxOf(invoice))} is payable by the recipient under reverse charge, and is not in the total.`,
    )
  }`
}
