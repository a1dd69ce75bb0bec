export { JobWorkScreen as default } from '@/features/job-work/job-work-screen'
