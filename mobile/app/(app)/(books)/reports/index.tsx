export { ReportsHubScreen as default } from '@/features/reports/reports-hub-screen'
