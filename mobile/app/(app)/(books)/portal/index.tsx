export { DeskScreen as default } from '@/features/portal/desk-screen'
