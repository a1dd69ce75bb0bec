export { VerifyScreen as default } from '@/features/audit/verify-screen'
