import {
  constants,
  createCipheriv,
  createDecipheriv,
  createHmac,
  publicEncrypt,
  type KeyObject,
} from 'node:crypto'

const CIPHER = 'aes-256-ecb'

/** What fits one block of a 2048-bit key, once it is in base64. */
export const MAX_LOGIN_BYTES = 183

export function encrypt(key: Buffer, plain: Buffer | string): string {
  const cipher = createCipheriv(CIPHER, key, null)
  return Buffer.concat([cipher.update(plain), cipher.final()]).toString('base64')
}

export function decrypt(key: Buffer, sealed: string): Buffer {
  const decipher = createDecipheriv(CIPHER, key, null)
  return Buffer.concat([decipher.update(sealed, 'base64'), decipher.final()])
}

/** The portal encrypts the base64 of the login, not the login itself. */
export function sealLogin(publicKey: KeyObject, login: string): string {
  const text = Buffer.from(Buffer.from(login).toString('base64'))
  return publicEncrypt({ key: publicKey, padding: constants.RSA_PKCS1_PADDING }, text).toString(
    'base64',
  )
}

export function hmacOf(key: Buffer, plain: Buffer): string {
  return createHmac('sha256', key).update(plain.toString('base64')).digest('base64')
}
