export { NewPartyScreen as default } from '@/features/parties/party-form-screen'
