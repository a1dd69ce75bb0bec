import { z } from 'zod'
import { yearLabel } from './dates'
import { label } from './phrase'

/** Every gapless series, with its prefix. The company can change the sale invoice's. */
export const SERIES = {
  saleInvoice: { title: label('Sale invoices'), prefix: 'INV/{fy}/' },
  saleCreditNote: { title: label('Credit notes on sales'), prefix: 'CN/{fy}/' },
  saleDebitNote: { title: label('Debit notes on sales'), prefix: 'DN/{fy}/' },
  purchaseInvoice: { title: label('Purchase bills'), prefix: 'PUR/{fy}/' },
  selfInvoice: { title: label('Self-invoices'), prefix: 'RCM/{fy}/' },
  purchaseCreditNote: { title: label('Credit notes on purchases'), prefix: 'PCN/{fy}/' },
  purchaseDebitNote: { title: label('Debit notes on purchases'), prefix: 'PDN/{fy}/' },
  saleOrder: { title: label('Sale orders'), prefix: 'SO/{fy}/' },
  purchaseOrder: { title: label('Purchase orders'), prefix: 'PO/{fy}/' },
  stockEntry: { title: label('Stock entries'), prefix: 'STK/{fy}/' },
  jobIssue: { title: label('Job work challans'), prefix: 'JW/{fy}/' },
  jobReceipt: { title: label('Job work receipts'), prefix: 'JR/{fy}/' },
  jobInward: { title: label("Customers' goods received"), prefix: 'JI/{fy}/' },
  jobDispatch: { title: label('Dispatch challans'), prefix: 'DC/{fy}/' },
  receipt: { title: label('Receipts'), prefix: 'RCT/{fy}/' },
  payment: { title: label('Payments'), prefix: 'PAY/{fy}/' },
  journal: { title: label('Journals'), prefix: 'JV/{fy}/' },
  contra: { title: label('Contra entries'), prefix: 'CON/{fy}/' },
}
export type Series = keyof typeof SERIES

export const LAST_SERIAL = 999_999
export const PORTAL_NUMBER = /^[A-Z1-9][A-Z0-9/-]{0,15}$/i

export function documentNumber(prefix: string, year: number, serial: number | string): string {
  return prefix.replaceAll('{fy}', yearLabel(year)) + serial
}

export const invoicePrefix = z
  .string()
  .trim()
  .max(30)
  .refine(
    (prefix) => PORTAL_NUMBER.test(documentNumber(prefix, 2026, LAST_SERIAL)),
    label(
      'The portal allows 16 letters, digits, / or -, and six are kept for the number. It cannot start with 0, / or -.',
    ),
  )
  // "A1" + "1" would meet "A" + "11" after a change of prefix, and one number means one IRN.
  .refine(
    (prefix) => /\D$/.test(documentNumber(prefix, 2026, '')),
    label('End the prefix with a letter, / or -.'),
  )
  .refine(
    (prefix) =>
      Object.entries(SERIES).every(
        ([key, other]) =>
          key === 'saleInvoice' || other.prefix.toUpperCase() !== prefix.toUpperCase(),
      ),
    label('Another kind of document uses this prefix.'),
  )
