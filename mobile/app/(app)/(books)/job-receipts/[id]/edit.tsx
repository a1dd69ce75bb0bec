export { EditReceiptScreen as default } from '@/features/job-work/receipt-form-screen'
