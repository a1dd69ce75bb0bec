export { MemberScreen as default } from '@/features/members/rights-screens'
