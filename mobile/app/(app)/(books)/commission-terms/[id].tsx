export { TermsScreen as default } from '@/features/commission/terms-form-screen'
