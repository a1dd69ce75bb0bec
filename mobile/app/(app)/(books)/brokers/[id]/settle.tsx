export { SettleScreen as default } from '@/features/commission/settle-screen'
