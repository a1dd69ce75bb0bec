export { EditIssueScreen as default } from '@/features/job-work/issue-form-screen'
