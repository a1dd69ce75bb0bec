export { EditAccountScreen as default } from '@/features/money/account-screens'
