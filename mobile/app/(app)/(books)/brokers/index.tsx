export { BrokerListScreen as default } from '@/features/commission/broker-list-screen'
