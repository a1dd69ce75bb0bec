export { JoinScreen as default } from '@/features/members/join-screen'
