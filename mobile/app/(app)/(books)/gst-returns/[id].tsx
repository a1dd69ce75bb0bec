export { FilingScreen as default } from '@/features/returns/filing-screen'
