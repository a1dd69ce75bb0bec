export { PartyScreen as default } from '@/features/parties/party-screen'
