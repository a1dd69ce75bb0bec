export { PaymentListScreen as default } from '@/features/money/payment-list-screen'
