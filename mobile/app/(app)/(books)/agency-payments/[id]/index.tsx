export { AgencyPaymentScreen as default } from '@/features/agency/agency-details'
