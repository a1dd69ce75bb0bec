export { EntryScreen as default } from '@/features/audit/entry-screen'
