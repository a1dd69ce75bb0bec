import type { Feature } from '../feature'
import { balanceSheet, partyBalances, profitAndLoss, trialBalance } from './final-accounts'
import { cashBook, dayBook, ledger } from './ledger-reports'

export const statementsFeature: Feature = {
  reports: [ledger, dayBook, cashBook, trialBalance, profitAndLoss, balanceSheet, partyBalances],
}
