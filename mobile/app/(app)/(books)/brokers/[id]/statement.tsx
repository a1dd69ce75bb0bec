export { BrokerStatementScreen as default } from '@/features/commission/statement-screen'
