export { SalesScreen as default } from '@/features/invoices/invoice-list-screen'
