export { PurchasesScreen as default } from '@/features/invoices/invoice-list-screen'
