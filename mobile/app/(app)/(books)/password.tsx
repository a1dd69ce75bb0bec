export { PasswordScreen as default } from '@/features/auth/password-screens'
