export { EditOpeningBillScreen as default } from '@/features/money/opening-bill-screens'
