export { InviteScreen as default } from '@/features/members/rights-screens'
