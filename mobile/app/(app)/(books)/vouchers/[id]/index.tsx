export { VoucherScreen as default } from '@/features/money/voucher-screen'
