import { formatDay } from '../dates'
import { returnedGoods } from '../job-outcome'
import {
  CHARGE_BASIS_NAMES,
  GRADE_NAMES,
  type Challan,
  type JobIssue,
  type JobReceipt,
  type Lot,
} from '../job-work'
import { formatAmount, formatQty, formatRate, plain, sum } from '../money'
import { stateName } from '../states'
import {
  boxes,
  columns,
  countersignature,
  detail,
  facts,
  factStrip,
  letterhead,
  notice,
  partyBox,
  section,
  signature,
  type Fact,
} from './blocks'
import type { Content } from './html'
import { measureColumns } from './measure-columns'
import { COPIES, page } from './page'
import { table, takaGrid } from './table'

interface Goods extends Pick<
  Lot,
  'itemName' | 'hsn' | 'qty' | 'unit' | 'pieces' | 'takas' | 'design' | 'shade' | 'value'
> {
  note: string
}

const joined = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join(' · ')

function goodsTable(goods: Goods[]): Content {
  return table<Goods>(
    [
      { heading: 'No.', kind: 'short', cell: (_row, index) => index + 1 },
      {
        heading: 'Description of goods',
        kind: 'wide',
        total: 'Total',
        cell: (row) => [row.itemName, detail(joined(row.design, row.shade, row.note))],
      },
      { heading: 'HSN', kind: 'short', cell: (row) => row.hsn },
      ...measureColumns(goods),
      { heading: 'Quantity', kind: 'figure', cell: (row) => `${formatQty(row.qty)} ${row.unit}` },
      {
        heading: 'Taxable value',
        kind: 'figure',
        cell: (row) => formatAmount(row.value),
        total: formatAmount(sum(goods.map(({ value }) => value))),
      },
    ],
    goods,
  )
}

/** `travels` is true when we consign the goods: then it is a rule 55 challan, in three copies. */
function challanHtml(
  challan: Challan,
  title: string,
  travels: boolean,
  more: Fact[],
  goods: Goods[],
): string {
  const { company, party, number, ewbNo } = challan
  const sheet = (copy: string | null): Content => [
    letterhead(company, { title, subtitle: copy }),
    boxes(
      partyBox(travels ? 'Consignee' : 'Received from', party),
      facts([
        ['No.', number],
        ['Date', formatDay(challan.date)],
        ...more,
        [
          'Place of supply',
          travels && party.stateCode !== company.stateCode && stateName(party.stateCode),
        ],
      ]),
    ),
    factStrip([
      ['Vehicle', challan.vehicleNo],
      ['Transporter', challan.transporter],
      ['LR no.', challan.lrNo],
      ['Bales', challan.bales],
      ['E-way bill', ewbNo && challan.portalTest ? `${ewbNo} (test, not valid)` : ewbNo],
    ]),
    goodsTable(goods),
    goods.map(
      (row, index) =>
        row.takas.length > 0 &&
        takaGrid(row.takas, joined(`${index + 1}. ${row.itemName}`, row.design, row.shade)),
    ),
    travels &&
      notice(
        'Goods moved for job work under rule 55 of the CGST Rules. This is not a supply, and no tax is charged.',
      ),
    section('Remarks', challan.remarks),
    columns([countersignature(), signature(company.name)]),
  ]
  return page({
    title: `${title} ${number}`,
    sheets: (travels ? [...COPIES.challan] : [null]).map(sheet),
    stamp: challan.status === 'cancelled' ? 'Cancelled' : null,
  })
}

export function issueHtml(issue: JobIssue): string {
  const goods = issue.lines.map((lot) => ({
    ...lot,
    note: joined(
      lot.millLotNo && `Lot ${lot.millLotNo}`,
      `Job rate ${formatRate(lot.jobRate)} on ${CHARGE_BASIS_NAMES[lot.chargeOn].toLowerCase()}`,
      lot.allowedShrinkagePct && `Shrinkage allowed ${plain(lot.allowedShrinkagePct)}%`,
    ),
  }))
  const more: Fact[] = [
    ['Process', issue.process],
    ['Weaver', issue.weaver],
    ['Your challan', !issue.ownGoods && issue.challanNo],
  ]
  return challanHtml(
    issue,
    issue.ownGoods ? 'Delivery challan' : 'Inward slip',
    issue.ownGoods,
    more,
    goods,
  )
}

export function receiptHtml(receipt: JobReceipt): string {
  const goods = returnedGoods(receipt).map(({ lot, grade, ...row }) => ({
    ...row,
    note: joined(
      grade ? GRADE_NAMES[grade] : 'Unprocessed',
      lot.process,
      `Against ${lot.challanNo ?? lot.number} of ${formatDay(lot.date)}`,
    ),
  }))
  const more: Fact[] = [["Mill's challan", receipt.ownGoods && receipt.challanNo]]
  return challanHtml(
    receipt,
    receipt.ownGoods ? 'Job work receipt' : 'Delivery challan',
    !receipt.ownGoods,
    more,
    goods,
  )
}
