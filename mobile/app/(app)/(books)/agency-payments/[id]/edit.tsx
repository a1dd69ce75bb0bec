export { EditAgencyPaymentScreen as default } from '@/features/agency/agency-payment-form'
