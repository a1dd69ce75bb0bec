export { LotListScreen as default } from '@/features/job-work/lot-screen'
