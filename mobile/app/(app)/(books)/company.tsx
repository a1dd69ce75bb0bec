export { EditCompanyScreen as default } from '@/features/companies/company-form-screen'
