export { NumbersScreen as default } from '@/features/backups/numbers-screen'
