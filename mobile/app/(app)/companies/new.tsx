export { NewCompanyScreen as default } from '@/features/companies/company-form-screen'
