export { AccountListScreen as default } from '@/features/money/account-screens'
