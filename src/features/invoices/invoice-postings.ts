import type { AccountKey } from '@textile/core/accounts'
import type { Invoice, InvoiceLine, Taxes } from '@textile/core/invoice'
import { assessable, TAX_HEADS, taxOf } from '@textile/core/invoice-tax'
import { exact, sum, type Exact, type Figure } from '@textile/core/money'
import type { LedgerLine } from '../../books/ledger'
import type { Postings } from '../../books/post'
import type { StockMove } from '../../books/stock'

const TAX_ACCOUNTS: Record<keyof Taxes, Record<'output' | 'input' | 'reverse', AccountKey>> = {
  cgst: { output: 'outputCgst', input: 'inputCgst', reverse: 'reverseCgst' },
  sgst: { output: 'outputSgst', input: 'inputSgst', reverse: 'reverseSgst' },
  igst: { output: 'outputIgst', input: 'inputIgst', reverse: 'reverseIgst' },
}

/** Tax that cannot be claimed back is part of what the goods cost. */
const givesCredit = (invoice: Invoice): boolean =>
  invoice.company.gstin !== null && !invoice.noCredit
const lostTax = (invoice: Invoice, line: InvoiceLine): string =>
  givesCredit(invoice) ? '0' : taxOf(line)

const negative = (value: Figure): Exact => exact(value).neg()

function saleLines(invoice: Invoice): LedgerLine[] {
  // Under reverse charge the buyer pays the tax to the government, not to us.
  const taxes = invoice.reverseCharge ? [] : TAX_HEADS
  return [
    { account: 'receivable', partyId: invoice.partyId, amount: invoice.total },
    ...invoice.lines.map((line): LedgerLine => ({
      account: line.isService ? 'serviceIncome' : 'sales',
      amount: negative(line.taxable),
    })),
    { account: 'freightCharged', amount: negative(invoice.freight) },
    ...taxes.map((head) => ({
      account: TAX_ACCOUNTS[head].output,
      amount: negative(invoice[head]),
    })),
    { account: 'roundOff', amount: negative(invoice.roundOff) },
  ]
}

function purchaseLines(invoice: Invoice): LedgerLine[] {
  return [
    { account: 'payable', partyId: invoice.partyId, amount: negative(invoice.total) },
    ...invoice.lines.flatMap((line): LedgerLine[] => {
      const cost = exact(line.taxable).plus(lostTax(invoice, line))
      if (line.isService)
        return [
          {
            account: line.accountId ? { id: line.accountId } : 'generalExpenses',
            amount: cost.plus(line.freight),
          },
        ]
      return [
        { account: 'purchases', amount: cost },
        { account: 'freightInward', amount: line.freight },
      ]
    }),
    ...TAX_HEADS.flatMap((head): LedgerLine[] => [
      { account: TAX_ACCOUNTS[head].input, amount: givesCredit(invoice) ? invoice[head] : 0 },
      {
        account: TAX_ACCOUNTS[head].reverse,
        amount: invoice.reverseCharge ? negative(invoice[head]) : 0,
      },
    ]),
    { account: 'roundOff', amount: invoice.roundOff },
  ]
}

/** One ledger line for each account, however many lines the bill has. */
function byAccount(lines: LedgerLine[], sign: number): LedgerLine[] {
  const merged = new Map<string, LedgerLine>()
  for (const line of lines) {
    const key = typeof line.account === 'string' ? line.account : line.account.id
    merged.set(key, {
      ...line,
      amount: sum([merged.get(key)?.amount, exact(line.amount).times(sign)]),
    })
  }
  return [...merged.values()]
}

function stockMoves(invoice: Invoice, sign: number): StockMove[] {
  const { kind, partyId } = invoice
  const movesGoods = invoice.type === 'invoice' || invoice.goodsReturned
  // A rate difference moves nothing, but on a purchase it still changes what the stock cost.
  if (!movesGoods && kind === 'sale') return []
  const direction = movesGoods ? sign * (kind === 'sale' ? -1 : 1) : 0
  return invoice.lines.flatMap((line, index): StockMove[] => {
    if (line.isService) return []
    const cost =
      kind === 'purchase'
        ? exact(assessable(line)).plus(lostTax(invoice, line)).times(sign)
        : undefined
    return [
      {
        itemId: line.itemId,
        reason: kind,
        partyId,
        cost,
        qty: exact(line.qty).times(direction),
        pieces: (line.pieces ?? 0) * direction,
        field: `lines.${index}.qty`,
      },
    ]
  })
}

export function invoicePostings(invoice: Invoice): Postings {
  if (invoice.status !== 'posted') return {}
  const sign = invoice.type === 'creditNote' ? -1 : 1
  const isSale = invoice.kind === 'sale'
  const { partyId, dueDate, total } = invoice
  return {
    ledger: byAccount(isSale ? saleLines(invoice) : purchaseLines(invoice), sign),
    stock: stockMoves(invoice, sign),
    dues: exact(total).isZero()
      ? []
      : [
          {
            partyId,
            dueDate,
            side: isSale ? 'receivable' : 'payable',
            amount: exact(total).times(sign),
          },
        ],
  }
}
