import type { Company } from '../company'
import { formatDay, formatMoment } from '../dates'
import { isSelfInvoice, type Invoice, type InvoiceLine } from '../invoice'
import { foldedLength, lengthUnit } from '../measure'
import { formatQty, plain } from '../money'
import { stateName } from '../states'
import {
  amountInWords,
  boxes,
  columns,
  countersignature,
  facts,
  factStrip,
  letterhead,
  notice,
  partyBox,
  qrCode,
  section,
  signature,
  together,
  type Fact,
} from './blocks'
import { html, type Content } from './html'
import { designAndShade, hsnTable, linesTable, totals } from './invoice-figures'
import { cautions, endorsement, noteReason, printedTitle } from './invoice-wording'
import { COPIES, page } from './page'
import { takaGrid } from './table'

export interface InvoiceExtras {
  brokerName?: string
  orderNumber?: string
  /** The original with the duplicate and triplicate of rule 48, for paper. */
  allCopies?: boolean
}

const isSaleBill = ({ kind, type }: Invoice): boolean => kind === 'sale' && type === 'invoice'

function parties(invoice: Invoice): Content[] {
  const { kind, party, shipTo } = invoice
  const unregistered: Fact = ['GSTIN', party.registration === 'unregistered' && 'Unregistered']
  return [
    partyBox(kind === 'sale' ? 'Bill to' : 'Supplier', party, [unregistered]),
    shipTo && partyBox('Ship to', { ...shipTo, phone: null }),
  ]
}

function documentFacts(invoice: Invoice, extras: InvoiceExtras): Content {
  const { type, number, against, supplierNo, supplierDate, creditDays, company } = invoice
  const due = formatDay(invoice.dueDate) + (creditDays > 0 ? ` (${creditDays} days)` : '')
  return facts([
    [
      type === 'invoice' ? 'Invoice no.' : 'Note no.',
      number && html`<b class="name">${number}</b>`,
    ],
    ['Date', formatDay(invoice.date)],
    ['Against invoice', against && `${against.number}, ${formatDay(against.date)}`],
    ['Reason', noteReason(invoice)],
    ['Country of destination', invoice.kind === 'sale' && invoice.party.country],
    ["Supplier's no.", supplierNo],
    ["Supplier's date", supplierDate && formatDay(supplierDate)],
    ['Due date', type !== 'creditNote' && due],
    ['Order no.', extras.orderNumber],
    ['Place of supply', company.gstin && stateName(invoice.placeOfSupply)],
    ['Reverse charge', company.gstin && (invoice.reverseCharge ? 'Yes' : 'No')],
  ])
}

function despatchFacts(invoice: Invoice, { brokerName }: InvoiceExtras): Fact[] {
  const { lrNo, lrDate, bales } = invoice
  return [
    ['Broker', brokerName],
    ['Haste', invoice.haste],
    ['Transport', invoice.transporter],
    ['LR', [lrNo, lrDate && formatDay(lrDate)].filter(Boolean).join(', ')],
    ['Vehicle', invoice.vehicleNo],
    ['Station', invoice.station],
    ['Bales', bales ? formatQty(bales) : null],
  ]
}

function portalFacts(invoice: Invoice): Fact[] {
  const { ackNo, ackDate, ewbNo, ewbDate, ewbValidUntil } = invoice
  return [
    ['Ack. no.', ackNo],
    ['Ack. date', ackDate && formatMoment(ackDate)],
    ['E-way bill no.', ewbNo],
    ['E-way bill date', ewbNo && ewbDate && formatMoment(ewbDate)],
    ['Valid until', ewbNo && (ewbValidUntil ? formatMoment(ewbValidUntil) : 'Part A only')],
  ]
}

/** Who, when and how it travels; the signed QR stands beside them, on the first page. */
function particulars(invoice: Invoice, extras: InvoiceExtras): Content {
  const { irn } = invoice
  // A cancelled IRN's QR would still scan as good.
  const signedQr = invoice.irnCancelled ? null : invoice.signedQr
  const who = together(
    signedQr
      ? boxes(parties(invoice), documentFacts(invoice, extras))
      : boxes(...parties(invoice), documentFacts(invoice, extras)),
    factStrip(despatchFacts(invoice, extras)),
  )
  return [
    signedQr ? html`<div class="beside-qr">${who}${qrCode(signedQr)}</div>` : who,
    factStrip([['IRN', irn], ...portalFacts(invoice)]),
  ]
}

function billSheet(invoice: Invoice, company: Company, extras: InvoiceExtras): Content {
  const ours = isSaleBill(invoice)
  const asksPayment = invoice.kind === 'sale' && invoice.type !== 'creditNote'
  const signed = invoice.kind === 'sale' || invoice.type !== 'invoice' || isSelfInvoice(invoice)
  return [
    cautions(invoice).map(({ sentence }) => notice(sentence, 'alarm')),
    notice(endorsement(invoice)),
    particulars(invoice, extras),
    linesTable(invoice),
    together(
      columns(
        [
          [
            section('Amount in words', html`<p><b>${amountInWords(invoice.total)}</b></p>`),
            hsnTable(invoice),
          ],
          totals(invoice),
        ],
        [3, 2],
      ),
      section('Remarks', invoice.remarks),
      boxes(
        section('Bank details', asksPayment && company.bankDetails),
        section('Terms', ours && company.terms),
      ),
      signed && columns([ours && countersignature(), signature(invoice.company.name)]),
    ),
  ]
}

function takaCaption(line: InvoiceLine, index: number): Content {
  const { takas, fold, qty, unit } = line
  const counted = `${takas.length} ${takas.length === 1 ? 'taka' : 'takas'}`
  const measured = `${counted}, ${formatQty(foldedLength(line) ?? qty)} ${lengthUnit(unit)}`
  const billed = fold && `L${plain(fold)}, billed ${formatQty(qty)} ${unit}`
  const notes = [designAndShade(line), measured, billed].filter(Boolean).join(' · ')
  return html`<b>${index + 1}. ${line.itemName}</b> · ${notes}`
}

/** It travels with the bales, so it shows no price. */
function packingList(invoice: Invoice, extras: InvoiceExtras): Content {
  const reference = facts([
    ['Invoice no.', invoice.number],
    ['Date', formatDay(invoice.date)],
    ['Total takas', formatQty(invoice.lines.reduce((count, { takas }) => count + takas.length, 0))],
  ])
  return [
    letterhead(invoice.company, { title: 'Packing list' }),
    boxes(...parties(invoice), reference),
    factStrip(despatchFacts(invoice, extras)),
    invoice.lines.map((line, index) => takaGrid(line.takas, takaCaption(line, index))),
    columns([countersignature(), signature(invoice.company.name)]),
  ]
}

function copiesOf(invoice: Invoice, { allCopies }: InvoiceExtras): readonly (string | null)[] {
  if (!isSaleBill(invoice) || !invoice.number || !invoice.company.gstin) return [null]
  const copies = COPIES[invoice.lines.every(({ isService }) => isService) ? 'services' : 'goods']
  return allCopies ? copies : copies.slice(0, 1)
}

/**
 * Any bill or note on A4. Names and addresses are the bill's own copy; the bank details, terms
 * and Udyam number are the company's today.
 */
export function invoiceHtml(
  invoice: Invoice,
  company: Company,
  extras: InvoiceExtras = {},
): string {
  const title = printedTitle(invoice)
  const body = billSheet(invoice, company, extras)
  const sheets: Content[] = copiesOf(invoice, extras).map((subtitle) => [
    letterhead(invoice.company, { title, subtitle, msmeNo: company.msmeNo }),
    body,
  ])
  if (invoice.lines.some(({ takas }) => takas.length > 0)) sheets.push(packingList(invoice, extras))
  return page({
    title: [title, invoice.number, invoice.company.name].filter(Boolean).join(' · '),
    stamp: cautions(invoice)[0]?.stamp,
    sheets,
  })
}
