export { SigningKeysScreen as default } from '@/features/portal/signing-keys-screen'
