import type { lockInput } from '@textile/core/audit'
import type { Company } from '@textile/core/company'
import { dayOf } from '@textile/core/dates'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import type { z } from 'zod'
import type { Books } from '../../books/books'
import { updateCompany } from '../companies/companies-service'

/** The company's own change of `lockedUntil`, with the owner's reason in its audit entry. */
export function moveLock(
  books: Books,
  { lockedUntil, reason }: z.output<typeof lockInput>,
): Promise<Company> {
  if (lockedUntil && lockedUntil > dayOf(books.now))
    throw invalid('futureLock', say('A day that has not come yet cannot be locked.'), 'lockedUntil')
  const { company } = books
  const withReason: Books = { ...books, audit: (change) => books.audit({ ...change, reason }) }
  return updateCompany(withReason, { ...company, lockedUntil }, company.version)
}
