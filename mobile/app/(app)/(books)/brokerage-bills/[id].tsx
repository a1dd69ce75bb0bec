export { BrokerageBillScreen as default } from '@/features/commission/brokerage-bill-screen'
