export { AllocateScreen as default } from '@/features/money/allocate-screen'
