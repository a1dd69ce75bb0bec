export { TypedEwayScreen as default } from '@/features/portal/typed-eway-screen'
