export { AccountScreen as default } from '@/features/money/account-screens'
