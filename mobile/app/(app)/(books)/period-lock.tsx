export { PeriodLockScreen as default } from '@/features/audit/period-lock-screen'
