export { ResultScreen as default } from '@/features/portal/result-screen'
