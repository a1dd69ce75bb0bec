export { NewInvoiceScreen as default } from '@/features/invoices/invoice-form-screen'
