export { NewOpeningBillScreen as default } from '@/features/money/opening-bill-screens'
