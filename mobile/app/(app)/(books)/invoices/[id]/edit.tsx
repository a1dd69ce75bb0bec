export { EditInvoiceScreen as default } from '@/features/invoices/invoice-form-screen'
