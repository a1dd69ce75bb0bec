export { RestoreScreen as default } from '@/features/backups/restore-screen'
