export { BackupsScreen as default } from '@/features/backups/backups-screen'
