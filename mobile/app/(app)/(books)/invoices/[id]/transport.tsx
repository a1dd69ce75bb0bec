export { TransportScreen as default } from '@/features/invoices/transport-screen'
