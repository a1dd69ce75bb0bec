export { PortalLoginScreen as default } from '@/features/portal/login-screen'
