export { EditVoucherScreen as default } from '@/features/money/voucher-form-screen'
