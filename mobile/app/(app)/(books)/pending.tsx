export { PendingScreen as default } from '@/features/offline/pending-screen'
