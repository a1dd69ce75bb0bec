export { LotScreen as default } from '@/features/job-work/lot-screen'
