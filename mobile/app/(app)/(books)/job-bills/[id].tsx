export { BillScreen as default } from '@/features/job-work/bill-screens'
