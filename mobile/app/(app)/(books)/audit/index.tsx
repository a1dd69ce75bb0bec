export { TrailScreen as default } from '@/features/audit/trail-screen'
