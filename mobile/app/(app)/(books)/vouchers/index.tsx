export { VoucherListScreen as default } from '@/features/money/voucher-list-screen'
