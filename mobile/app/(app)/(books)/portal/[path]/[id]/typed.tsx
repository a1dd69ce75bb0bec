export { TypedEwayScreen as default } from '@/features/portal/eway-screens'
