export { NewTermsScreen as default } from '@/features/commission/terms-form-screen'
