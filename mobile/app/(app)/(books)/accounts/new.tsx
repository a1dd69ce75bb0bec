export { NewAccountScreen as default } from '@/features/money/account-screens'
