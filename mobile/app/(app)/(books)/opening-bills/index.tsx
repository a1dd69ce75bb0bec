export { OpeningBillListScreen as default } from '@/features/money/opening-bill-screens'
