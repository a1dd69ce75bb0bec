import { createPublicKey, verify, X509Certificate, type KeyObject } from 'node:crypto'
import { dayOf, type Day } from '@textile/core/dates'
import { SHIPPED_SIGNING_KEYS } from '@textile/core/shipped-signing-keys'
import type { Signature } from '@textile/core/signing-key'
import { decodeProtectedHeader } from 'jose'

/** A key that may sign for a portal. All but `key` come from its certificate, if it has one. */
export interface TrustedKey {
  key: KeyObject
  name: string | null
  kid: string | null
  from: Day | null
  to: Day | null
}

export const SHIPPED_KEYS: TrustedKey[] = SHIPPED_SIGNING_KEYS.map(({ n, e, ...about }) => ({
  ...about,
  key: createPublicKey({ format: 'jwk', key: { kty: 'RSA', n, e } }),
}))

export const bareKey = (key: KeyObject): TrustedKey => ({
  key,
  ...{ name: null, kid: null, from: null, to: null },
})

/** Throws unless the text holds a certificate or a public key in PEM. Its line breaks may be lost. */
export function keyIn(pem: string): TrustedKey {
  const [, kind, body = ''] = /-----BEGIN (CERTIFICATE|PUBLIC KEY)-----([^-]+)-----/.exec(pem) ?? []
  const der = Buffer.from(body, 'base64')
  if (kind !== 'CERTIFICATE')
    return bareKey(createPublicKey({ key: der, format: 'der', type: 'spki' }))
  const { publicKey, subject, fingerprint, validFrom, validTo } = new X509Certificate(der)
  return {
    key: publicKey,
    name: /^CN=(.+)$/m.exec(subject)?.[1] ?? null,
    kid: fingerprint.replaceAll(':', ''),
    from: dayOf(new Date(validFrom)),
    to: dayOf(new Date(validTo)),
  }
}

function keyNamedIn(token: string): string | null {
  try {
    const { kid, x5t } = decodeProtectedHeader(token)
    return (kid ?? Buffer.from(x5t ?? '', 'base64url').toString('hex')).toUpperCase() || null
  } catch {
    return null
  }
}

/** A portal always names its key, so only a key that we lack can excuse a signature that fails. */
export function signatureOf(token: string, keys: TrustedKey[]): Signature {
  const cut = token.lastIndexOf('.')
  const signed = Buffer.from(token.slice(0, cut))
  const signature = Buffer.from(token.slice(cut + 1), 'base64url')
  if (keys.some(({ key }) => verify('sha256', signed, key, signature))) return 'verified'
  const named = keyNamedIn(token)
  return named && keys.every(({ kid }) => kid !== named) ? 'notChecked' : 'wrong'
}
