export { CompanyPickerScreen as default } from '@/features/companies/company-picker-screen'
