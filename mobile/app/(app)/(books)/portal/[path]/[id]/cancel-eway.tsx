export { CancelEwayScreen as default } from '@/features/portal/cancel-screens'
