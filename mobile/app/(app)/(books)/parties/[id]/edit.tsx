export { EditPartyScreen as default } from '@/features/parties/party-form-screen'
