export { TdsScreen as default } from '@/features/statutory/tds-screen'
