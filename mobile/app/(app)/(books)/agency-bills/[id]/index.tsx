export { AgencyBillScreen as default } from '@/features/agency/agency-details'
