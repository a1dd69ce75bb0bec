export { StockEntryScreen as default } from '@/features/stock/stock-entry-screens'
