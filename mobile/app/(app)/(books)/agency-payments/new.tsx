export { NewAgencyPaymentScreen as default } from '@/features/agency/agency-payment-form'
