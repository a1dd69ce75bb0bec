export { OpeningBillScreen as default } from '@/features/money/opening-bill-screens'
