export { NewStockEntryScreen as default } from '@/features/stock/stock-entry-form-screen'
