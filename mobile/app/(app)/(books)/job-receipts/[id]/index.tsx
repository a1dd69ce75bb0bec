export { ReceiptScreen as default } from '@/features/job-work/challan-screens'
