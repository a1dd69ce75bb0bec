import type { Company } from '../company'
import { formatDay } from '../dates'
import { exact, formatAmount, formatRupees, sum, type Figure } from '../money'
import type { Letterhead } from '../party'
import { DEDUCTION_NAMES, DEDUCTIONS, settledBy, type Allocated } from '../settlement'
import {
  hasLines,
  MODE_NAMES,
  VOUCHER_KIND_NAMES,
  type Voucher,
  type VoucherLine,
} from '../voucher'
import {
  amountInWords,
  boxes,
  columns,
  countersignature,
  facts,
  letterhead,
  notice,
  partyBox,
  section,
  signature,
  sums,
} from './blocks'
import type { Content } from './html'
import { page } from './page'
import { table, type Column } from './table'

/** A column of amounts with its total. Zeros stay blank. */
export function amountColumn<Row>(
  heading: string,
  rows: Row[],
  of: (row: Row) => Figure | null,
): Column<Row> {
  return {
    heading,
    kind: 'figure',
    cell: (row) => !exact(of(row)).isZero() && formatAmount(exact(of(row))),
    total: formatAmount(sum(rows.map(of))),
  }
}

function billsTable(bills: Allocated[]): Content {
  if (!bills.length) return null
  return table<Allocated>(
    [
      { heading: 'Against', kind: 'wide', cell: (bill) => bill.reference, total: 'Total' },
      { heading: 'Date', kind: 'short', cell: (bill) => formatDay(bill.billDate) },
      amountColumn('Amount', bills, (bill) => bill.amount),
      ...DEDUCTIONS.map((part) => ({
        ...amountColumn(DEDUCTION_NAMES[part], bills, (bill) => bill[part]),
        optional: true,
      })),
      amountColumn('Settled', bills, settledBy),
    ],
    bills,
  )
}

function linesTable(lines: VoucherLine[]): Content {
  return table<VoucherLine>(
    [
      { heading: 'Account', kind: 'wide', cell: (line) => line.name, total: 'Total' },
      amountColumn('Debit', lines, (line) => line.debit),
      amountColumn('Credit', lines, (line) => line.credit),
    ],
    lines,
  )
}

export function voucherHtml(voucher: Voucher, company: Company, party: Letterhead | null): string {
  const { kind, number, mode, amount, onAccount, bouncedOn } = voucher
  const title = kind === 'receipt' ? 'Receipt' : `${VOUCHER_KIND_NAMES[kind]} voucher`
  const other = kind === 'receipt' ? 'Received from' : 'Paid to'
  const sheet = [
    letterhead(company, { title }),
    boxes(
      party ? partyBox(other, party) : section(other, voucher.name),
      facts([
        ['No.', number],
        ['Date', formatDay(voucher.date)],
        ['Mode', mode && MODE_NAMES[mode]],
        [mode === 'cheque' ? 'Cheque no.' : 'Reference', voucher.instrumentNo],
      ]),
    ),
    notice(bouncedOn && `Returned unpaid on ${formatDay(bouncedOn)}.`, 'alarm'),
    hasLines(kind) ? linesTable(voucher.lines) : billsTable(voucher.allocations),
    columns([
      [section('In words', amountInWords(amount)), section('Narration', voucher.narration)],
      sums(
        exact(onAccount).gt(0) && mode
          ? [
              ['Against bills', formatAmount(exact(amount).minus(onAccount))],
              ['On account', formatAmount(onAccount)],
            ]
          : [],
        ['Total', formatRupees(amount)],
      ),
    ]),
    notice(
      kind === 'receipt' &&
        mode === 'cheque' &&
        !bouncedOn &&
        'Subject to the cheque being honoured.',
    ),
    columns([kind === 'payment' ? countersignature() : null, signature(company.name)]),
  ]
  const stamp = voucher.status === 'cancelled' ? 'Cancelled' : null
  return page({ title: `${title} ${number}`, sheets: [sheet], stamp })
}
