export { PartyListScreen as default } from '@/features/parties/party-list-screen'
