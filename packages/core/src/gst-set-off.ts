import type { Taxes } from './invoice'
import { TAX_HEADS } from './invoice-tax'
import { exact, least, most, toAmount, type Exact, type Figure } from './money'

export type TaxHead = keyof Taxes

export function eachHead(figureOf: (head: TaxHead) => Figure): Taxes {
  return {
    cgst: toAmount(figureOf('cgst')),
    sgst: toAmount(figureOf('sgst')),
    igst: toAmount(figureOf('igst')),
  }
}

export const NO_TAX = eachHead(() => 0)

/** A period's tax, net of its notes, so any figure may be negative. */
export interface PeriodTax {
  output: Taxes
  reverseCharge: Taxes
  credit: Taxes
}

export interface SetOff extends PeriodTax {
  /** Unused credit, and (as negative figures) tax that notes took back beyond their own period's. */
  broughtForward: PeriodTax
  carriedForward: PeriodTax
  /** `paidFrom.igst.cgst` is the IGST credit that paid CGST. */
  paidFrom: Record<TaxHead, Taxes>
  /** Credit taken back beyond what there was. It is part of `cash`. */
  creditRepaid: Taxes
  cash: Taxes
}

/**
 * Section 49 and rule 88A. IGST credit is used up first, on IGST and then where CGST and SGST credit
 * would fall short. CGST and SGST credit never pay each other, and reverse charge is paid in cash.
 */
export function setOffCredit(broughtForward: PeriodTax, period: PeriodTax): SetOff {
  const net = (part: keyof PeriodTax): Taxes =>
    eachHead((head) => exact(period[part][head]).plus(broughtForward[part][head]))
  const [output, reverseCharge, available] = [net('output'), net('reverseCharge'), net('credit')]
  const due = eachHead((head) => most(output[head], 0))
  const credit = eachHead((head) => most(available[head], 0))
  const paidFrom = { cgst: { ...NO_TAX }, sgst: { ...NO_TAX }, igst: { ...NO_TAX } }

  function pay(from: TaxHead, head: TaxHead, atMost: Figure = due[head]): void {
    const paid = least(credit[from], due[head], atMost)
    credit[from] = toAmount(exact(credit[from]).minus(paid))
    due[head] = toAmount(exact(due[head]).minus(paid))
    paidFrom[from][head] = toAmount(paid.plus(paidFrom[from][head]))
  }
  function shareIgst(need: (head: TaxHead) => Exact): void {
    const left = exact(credit.igst)
    pay('igst', 'cgst', least(need('cgst'), most(toAmount(left.div(2)), left.minus(need('sgst')))))
    pay('igst', 'sgst', need('sgst'))
  }

  pay('igst', 'igst')
  shareIgst((head) => most(exact(due[head]).minus(credit[head]), 0))
  shareIgst((head) => exact(due[head]))
  for (const head of TAX_HEADS) pay(head, head)
  pay('cgst', 'igst')
  pay('sgst', 'igst')

  const creditRepaid = eachHead((head) => least(available[head], 0).neg())
  return {
    ...period,
    broughtForward,
    paidFrom,
    creditRepaid,
    cash: eachHead((head) => most(reverseCharge[head], 0).plus(due[head]).plus(creditRepaid[head])),
    carriedForward: {
      credit,
      output: eachHead((head) => least(output[head], 0)),
      reverseCharge: eachHead((head) => least(reverseCharge[head], 0)),
    },
  }
}
