export { AgencyPaymentsScreen as default } from '@/features/agency/agency-lists'
