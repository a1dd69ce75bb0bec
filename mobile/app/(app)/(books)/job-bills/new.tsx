export { NewBillScreen as default } from '@/features/job-work/bill-screens'
