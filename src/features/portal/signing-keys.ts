import type { HomeAlert } from '@textile/core/company'
import { addDays, dayOf, formatDay } from '@textile/core/dates'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import {
  signingKeyInput,
  type Signature,
  type SigningKey,
  type SigningKeyInput,
} from '@textile/core/signing-key'
import { eq, sql } from 'drizzle-orm'
import { assertRight, type Access } from '../../books/books'
import { readRows, storeRow, withIds } from '../../books/record-store'
import type { RecordKind } from '../../books/records'
import { firstRow } from '../../db/sql'
import type { Portal } from './portal'
import { signingKeys } from './portal-tables'
import { keyIn, SHIPPED_KEYS, signatureOf, type TrustedKey } from './signatures'
import type { Registration } from './signed-invoice'

const MAX_KEYS = 50
/** How long before the newest key ends, and after, Home asks for the next. */
const [WARN_BEFORE_DAYS, WARN_AFTER_DAYS] = [15, 60]

const ownKeys = ({ db, companyId }: Access): Promise<SigningKey[]> =>
  db.select().from(signingKeys).where(eq(signingKeys.companyId, companyId)).orderBy(signingKeys.to)

/** Those that ship, the operator's, and the company's own: one owner's key vouches in no other books. */
export async function trustedKeys(access: Access, portal: Portal): Promise<TrustedKey[]> {
  const own = (await ownKeys(access)).map(({ pem }) => keyIn(pem))
  return [...SHIPPED_KEYS, ...portal.signingKeys, ...own]
}

/** The worse of its two signatures. */
export function signatureOn(
  { signedQr, signedInvoice }: Pick<Registration, 'signedQr' | 'signedInvoice'>,
  keys: TrustedKey[],
): Signature {
  const found = [signedQr, signedInvoice].flatMap((token) =>
    token ? signatureOf(token, keys) : [],
  )
  return (['wrong', 'notChecked'] as const).find((each) => found.includes(each)) ?? 'verified'
}

function portalKeyIn(pem: string): TrustedKey {
  try {
    const found = keyIn(pem)
    const { asymmetricKeyType, asymmetricKeyDetails } = found.key
    if (asymmetricKeyType === 'rsa' && Number(asymmetricKeyDetails?.modulusLength) >= 2048)
      return found
  } catch {
    // Refused below.
  }
  throw invalid('notAKey', say("This is not a portal's certificate or public key."), 'pem')
}

export const signingKeyKind: RecordKind<SigningKeyInput, SigningKey> = {
  entity: 'signingKey',
  path: 'signing-keys',
  table: signingKeys,
  input: signingKeyInput,
  read: (db, companyId, ids) => readRows(db, signingKeys, companyId, ids),
  list: async (access) => ({ rows: await ownKeys(access), next: null }),
  describe: ({ name }) => ({ label: name }),

  async save(books, { pem }, stamp) {
    assertRight(books.membership, 'owner')
    const { key, ...about } = portalKeyIn(pem)
    const others = (await ownKeys(books)).filter(({ id }) => id !== stamp.id)
    const known = [...SHIPPED_KEYS, ...others.map((other) => keyIn(other.pem))]
    // A certificate may be renewed for the same key.
    if (known.some((each) => (about.kid ? each.kid === about.kid : each.key.equals(key))))
      throw invalid('knownKey', say('The app has this key already.'), 'pem')
    if (others.length >= MAX_KEYS)
      throw invalid('tooMany', say('At most {{max}} keys can be added.', { max: MAX_KEYS }), 'pem')
    const row = { ...stamp, ...about, pem }
    await storeRow(books.db, signingKeys, row)
    return row
  },

  async remove({ db, companyId, membership }, { id }) {
    assertRight(membership, 'owner')
    await db.delete(signingKeys).where(withIds(signingKeys, companyId, [id]))
    return null
  },
}

/** Asks the owner of a firm that e-invoices for the portal's next key, about when it is due. */
export async function keyAlerts(access: Access): Promise<HomeAlert[]> {
  const { db, companyId, membership, now } = access
  const today = dayOf(now)
  const lastOf = (keys: { to: string | null }[]): string =>
    keys
      .map(({ to }) => to ?? '9999-12-31')
      .sort()
      .at(-1) ?? ''
  if (membership.role !== 'owner' || addDays(today, WARN_BEFORE_DAYS) < lastOf(SHIPPED_KEYS))
    return []
  const last = lastOf([...SHIPPED_KEYS, ...(await ownKeys(access))])
  const isNear =
    addDays(today, -WARN_AFTER_DAYS) <= last && last <= addDays(today, WARN_BEFORE_DAYS)
  const mustEinvoice = sql`select from companies where id = ${companyId} and must_einvoice`
  if (!isNear || !(await firstRow(db, mustEinvoice))) return []
  const phrase = say("The portal's signing keys run to {{day}}. Add its next key.", {
    day: formatDay(last),
  })
  return [{ phrase, href: '/portal/keys' }]
}
