export { NewAgencyBillScreen as default } from '@/features/agency/agency-bill-form'
