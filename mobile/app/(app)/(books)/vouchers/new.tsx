export { NewVoucherScreen as default } from '@/features/money/voucher-form-screen'
