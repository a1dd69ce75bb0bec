export { ExtensionScreen as default } from '@/features/portal/eway-screens'
