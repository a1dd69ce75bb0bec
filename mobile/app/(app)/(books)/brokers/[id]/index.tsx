export { BrokerScreen as default } from '@/features/commission/broker-screen'
