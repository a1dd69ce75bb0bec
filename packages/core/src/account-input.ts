import { z } from 'zod'
import { ACCOUNT_GROUPS, type Account, type AccountGroup } from './accounts'
import * as field from './fields'

const GROUPS = Object.keys(ACCOUNT_GROUPS) as AccountGroup[]

/** Debtors and creditors are kept by party, and stock by item. */
export const OPEN_GROUPS: AccountGroup[] = GROUPS.filter(
  (group) => group !== 'debtors' && group !== 'creditors' && group !== 'stock',
)

export const holdsMoney = ({ group }: Pick<Account, 'group'>): boolean =>
  group === 'cash' || group === 'bank'

export const takesEntries = ({ group }: Pick<Account, 'group'>): boolean =>
  OPEN_GROUPS.includes(group)

/** Income and expenses start each year at nothing, and the difference is worked out. */
export function takesOpening({
  group,
  key,
}: Pick<Account, 'group'> & Partial<Pick<Account, 'key'>>): boolean {
  const { nature } = ACCOUNT_GROUPS[group]
  return (
    takesEntries({ group }) &&
    key !== 'openingDifference' &&
    (nature === 'asset' || nature === 'liability')
  )
}

export const accountInput = z.object({
  name: field.name,
  group: z.enum(GROUPS),
  /** Debit is positive. */
  openingBalance: field.orElse(field.signedAmount, '0.00'),
  archived: field.flag,
})

export type AccountInput = z.output<typeof accountInput>
