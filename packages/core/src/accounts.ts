import type { Stored } from './fields'
import { label } from './phrase'

export type Nature = 'asset' | 'liability' | 'income' | 'expense'

interface GroupFacts {
  name: string
  nature: Nature
  /** Counts towards gross profit. */
  trading?: true
}

export const ACCOUNT_GROUPS = {
  capital: { name: label('Capital'), nature: 'liability' },
  loans: { name: label('Loans'), nature: 'liability' },
  creditors: { name: label('Sundry creditors'), nature: 'liability' },
  taxes: { name: label('Duties and taxes'), nature: 'liability' },
  currentLiabilities: { name: label('Current liabilities'), nature: 'liability' },
  fixedAssets: { name: label('Fixed assets'), nature: 'asset' },
  currentAssets: { name: label('Current assets'), nature: 'asset' },
  stock: { name: label('Stock in hand'), nature: 'asset' },
  debtors: { name: label('Sundry debtors'), nature: 'asset' },
  bank: { name: label('Bank accounts'), nature: 'asset' },
  cash: { name: label('Cash in hand'), nature: 'asset' },
  sales: { name: label('Sales'), nature: 'income', trading: true },
  purchases: { name: label('Purchases'), nature: 'expense', trading: true },
  directExpenses: { name: label('Direct expenses'), nature: 'expense', trading: true },
  otherIncome: { name: label('Other income'), nature: 'income' },
  expenses: { name: label('Indirect expenses'), nature: 'expense' },
} satisfies Record<string, GroupFacts>
export type AccountGroup = keyof typeof ACCOUNT_GROUPS

/** The chart that every company starts with. Postings name these accounts by key. */
export const STANDARD_ACCOUNTS = {
  capital: [label('Capital account'), 'capital'],
  openingDifference: [label('Difference in opening balances'), 'capital'],
  payable: [label('Sundry creditors'), 'creditors'],
  receivable: [label('Sundry debtors'), 'debtors'],
  cash: [label('Cash'), 'cash'],
  bank: [label('Bank'), 'bank'],
  openingStock: [label('Opening stock'), 'stock'],
  sales: [label('Sales'), 'sales'],
  serviceIncome: [label('Job work and service income'), 'sales'],
  freightCharged: [label('Freight charged'), 'sales'],
  purchases: [label('Purchases'), 'purchases'],
  freightInward: [label('Freight inward'), 'directExpenses'],
  jobCharges: [label('Job charges'), 'directExpenses'],
  jobChargesAccrued: [label('Job charges not yet billed'), 'currentLiabilities'],
  outputCgst: [label('Output CGST'), 'taxes'],
  outputSgst: [label('Output SGST'), 'taxes'],
  outputIgst: [label('Output IGST'), 'taxes'],
  inputCgst: [label('Input CGST'), 'taxes'],
  inputSgst: [label('Input SGST'), 'taxes'],
  inputIgst: [label('Input IGST'), 'taxes'],
  reverseCgst: [label('Reverse charge CGST'), 'taxes'],
  reverseSgst: [label('Reverse charge SGST'), 'taxes'],
  reverseIgst: [label('Reverse charge IGST'), 'taxes'],
  tdsPayable: [label('TDS payable'), 'taxes'],
  tdsReceivable: [label('TDS receivable'), 'currentAssets'],
  discountAllowed: [label('Discount allowed'), 'expenses'],
  rateDifferenceAllowed: [label('Rate difference allowed'), 'expenses'],
  claimsAllowed: [label('Claims allowed'), 'expenses'],
  discountReceived: [label('Discount received'), 'otherIncome'],
  rateDifferenceReceived: [label('Rate difference received'), 'otherIncome'],
  claimsReceived: [label('Claims received'), 'otherIncome'],
  brokerage: [label('Brokerage'), 'expenses'],
  generalExpenses: [label('General expenses'), 'expenses'],
  roundOff: [label('Round off'), 'expenses'],
} satisfies Record<string, [name: string, group: AccountGroup]>
export type AccountKey = keyof typeof STANDARD_ACCOUNTS

export interface Account extends Stored {
  key: AccountKey | null
  name: string
  group: AccountGroup
  /** Debit is positive. */
  openingBalance: string
  archived: boolean
}
