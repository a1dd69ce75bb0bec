import type { Company } from '../company'
import { formatDay } from '../dates'
import { exact, formatAmount, formatQty, formatRate, formatRupees, plain } from '../money'
import type { Order, OrderLine } from '../order'
import {
  amountInWords,
  boxes,
  columns,
  countersignature,
  detail,
  facts,
  letterhead,
  notice,
  partyBox,
  section,
  signature,
  sums,
  together,
} from './blocks'
import { page } from './page'
import { table, type Column } from './table'

const COLUMNS: Column<OrderLine>[] = [
  { heading: '#', kind: 'short', cell: (_, index) => index + 1 },
  { heading: 'Item', kind: 'wide', cell: ({ itemName, hsn }) => [itemName, detail(`HSN ${hsn}`)] },
  { heading: 'Design', optional: true, cell: (line) => line.design },
  { heading: 'Shade', optional: true, cell: (line) => line.shade },
  { heading: 'Quantity', kind: 'figure', cell: ({ qty, unit }) => `${formatQty(qty)} ${unit}` },
  {
    heading: 'Billed',
    kind: 'figure',
    optional: true,
    cell: ({ billedQty, unit }) => exact(billedQty).gt(0) && `${formatQty(billedQty)} ${unit}`,
  },
  { heading: 'Rate', kind: 'figure', cell: (line) => formatRate(line.rate) },
  {
    heading: 'Less',
    kind: 'figure',
    optional: true,
    cell: ({ discountPct }) => exact(discountPct).gt(0) && `${plain(discountPct)}%`,
  },
  { heading: 'Amount', kind: 'figure', cell: (line) => formatAmount(line.amount) },
]

/** The confirmation that a buyer gets, or the order that a supplier gets. */
export function orderHtml(order: Order, company: Company): string {
  const isSale = order.kind === 'sale'
  const title = isSale ? 'Order confirmation' : 'Purchase order'
  const sheet = [
    letterhead(company, { title, msmeNo: company.msmeNo }),
    boxes(
      partyBox(isSale ? 'Buyer' : 'Supplier', order.party),
      facts([
        ['Order no.', order.number],
        ['Date', formatDay(order.date)],
        ['Deliver by', formatDay(order.dueDate)],
        ['Your reference', order.reference],
        ['Broker', order.brokerName],
      ]),
    ),
    notice(
      order.closedShortOn &&
        `Closed on ${formatDay(order.closedShortOn)}. What was not billed will not be delivered.`,
    ),
    table(COLUMNS, order.lines),
    together(
      columns(
        [
          [
            section('Amount in words', amountInWords(order.total)),
            section('Remarks', order.remarks),
          ],
          [
            sums([], ['Order value', formatRupees(order.total)]),
            detail('Any GST and freight are extra.'),
          ],
        ],
        [3, 2],
      ),
      // The company's terms are those on which it sells.
      isSale && section('Terms', company.terms),
      columns([countersignature('Accepted by'), signature(company.name)]),
    ),
  ]
  return page({
    title: `${title} ${order.number}`,
    sheets: [sheet],
    stamp: order.status === 'cancelled' ? 'Cancelled' : null,
  })
}
