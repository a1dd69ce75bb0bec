export { NewIssueScreen as default } from '@/features/job-work/issue-form-screen'
