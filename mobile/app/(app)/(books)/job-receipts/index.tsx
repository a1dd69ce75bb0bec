export { ReceiptListScreen as default } from '@/features/job-work/challan-screens'
