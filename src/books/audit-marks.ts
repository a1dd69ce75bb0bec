import { dayOf, type Day } from '@textile/core/dates'
import { exact } from '@textile/core/money'
import { openingDay, type Books, type Change } from './books'

/** What puts an entry in one of the auditor's views. */
export interface Marks {
  cancels: boolean
  backDated: boolean
  sensitive: boolean
  touches: Day | null
}

type Copy = Record<string, string | null | undefined> | null | undefined

const RIGHTS = ['membership', 'invitation']
const GUARDED = [
  'bankDetails',
  'msmeNo',
  'isMsme',
  'udyamNo',
  'msmeCategory',
  'isTrader',
  'agreedDays',
  'msmeFrom',
]
const OPENING = ['openingBalance', 'openingQty']

const isCancelled = (copy: Copy): boolean => copy?.status === 'cancelled'
const postedDay = (copy: Copy): Day | null =>
  copy?.status === 'draft' ? null : (copy?.date ?? null)

export function marksOf({ company, now }: Books, change: Change): Marks {
  const { entity, action, date } = change
  if (action === 'conflict' || action === 'file')
    return { cancels: false, backDated: false, sensitive: false, touches: null }

  const [before, after] = [change.before as Copy, change.after as Copy]
  const differs = (key: string): boolean => !exact(before?.[key]).eq(exact(after?.[key]))
  const opens =
    OPENING.some(differs) || (differs('openingRate') && !exact(after?.openingQty).isZero())
  const was = postedDay(before)
  const days = [date, was, opens && openingDay(company)].filter((day) => typeof day === 'string')
  const isNewlyDated = !before || before.status === 'draft' || (!!was && !!date && date < was)
  return {
    cancels: action === 'delete' || (isCancelled(after) && !isCancelled(before)),
    backDated: !!date && date < dayOf(now) && isNewlyDated && action !== 'restore',
    sensitive:
      RIGHTS.includes(entity) ||
      (!!after && GUARDED.some((key) => (before?.[key] ?? false) !== (after[key] ?? false))),
    touches: days.sort()[0] ?? null,
  }
}

/** The last day that an entry locks, or covers with a filed return. */
export function dayClosedBy(entry: {
  action: string
  documentDate: Day | null
  after: string | null
}): Day | null {
  if (entry.action === 'file') return entry.documentDate
  if (entry.action !== 'lock' && entry.action !== 'create') return null
  return /"lockedUntil":"([\d-]+)"/.exec(entry.after ?? '')?.[1] ?? null
}
