export { VehicleScreen as default } from '@/features/portal/eway-screens'
