export { IssueListScreen as default } from '@/features/job-work/challan-screens'
