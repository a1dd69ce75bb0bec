export { AgencyBookScreen as default } from '@/features/agency/agency-lists'
