export { SettingsScreen as default } from '@/features/companies/settings-screen'
