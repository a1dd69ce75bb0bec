export { HistoryScreen as default } from '@/features/audit/trail-screen'
