import { label } from '@textile/core/phrase'
import type { Area } from '../area'
import { SettlementsPanel } from './invoice-panel'
import { PartyMoneyPanel } from './party-panel'

export const moneyArea: Area = {
  links: [
    {
      on: ['create', 'sales'],
      title: label('Receipt'),
      icon: 'arrow-down-circle-outline',
      href: '/vouchers/new?kind=receipt',
      right: 'canAdd',
    },
    {
      on: ['create'],
      title: label('Payment'),
      icon: 'arrow-up-circle-outline',
      href: '/vouchers/new?kind=payment',
      right: 'canAdd',
    },
    { on: ['browse', 'more'], title: label('Vouchers'), icon: 'wallet-outline', href: '/vouchers' },
    {
      on: ['purchases'],
      title: label('Payment list'),
      icon: 'checkbox-outline',
      href: '/payment-list',
      right: 'canViewReports',
    },
    { on: ['more'], title: label('Accounts'), icon: 'library-outline', href: '/accounts' },
  ],
  invoicePanels: [SettlementsPanel],
  partyPanels: [PartyMoneyPanel],
  collections: { voucher: 'vouchers', account: 'accounts', openingBill: 'opening-bills' },
}
