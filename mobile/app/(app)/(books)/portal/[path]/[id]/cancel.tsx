export { CancelBillScreen as default } from '@/features/portal/cancel-screens'
