export { EditAgencyBillScreen as default } from '@/features/agency/agency-bill-form'
