export { IssueScreen as default } from '@/features/job-work/challan-screens'
