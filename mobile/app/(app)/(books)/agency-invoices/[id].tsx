export { AgencyInvoiceScreen as default } from '@/features/agency/agency-details'
