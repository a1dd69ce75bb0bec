export { AgencyInvoiceFormScreen as default } from '@/features/agency/agency-invoice-form'
