import { z } from 'zod'
import * as field from './fields'
import { LAST_SERIAL, SERIES, type Series } from './numbering'
import { label } from './phrase'

/** Of daily copies, and apart from them of all others. */
export const COPIES_KEPT = 30

export interface Backup {
  id: string
  companyId: string
  createdAt: string
  sizeBytes: number
  /** Inside the server's backup folder. */
  path: string
  trigger: 'auto' | 'manual'
  /** Made by a restore, of the books as they stood before it. */
  beforeRestore: boolean
}

export interface BackupList extends field.Page<Backup> {
  /** Set while the last attempt has failed. */
  failure: { at: string; cause: string } | null
}

export const RESTORE_OUTCOMES = {
  cancelled: label('Cancelled, with their numbers kept'),
  reverted: label('Put back as they were'),
  removed: label('Removed'),
  archived: label('Archived'),
  returned: label('Brought back'),
  kept: label('Staying as they are now'),
}
export type RestoreOutcome = keyof typeof RESTORE_OUTCOMES

/** What a restore did, or would do. */
export interface RestoreSummary {
  /** `records` holds the first few of `count`. */
  groups: {
    outcome: RestoreOutcome
    count: number
    records: { entity: string; id: string; label: string | null }[]
  }[]
  /** Items that are left below zero on some day. */
  negativeStock: string[]
}

export const MAX_HELD_NUMBERS = 5000

const series = z.enum(Object.keys(SERIES) as Series[])
const year = field.count(2099, 1900)

export const lastNumbersInput = z.object({
  series: z.array(z.object({ series, year, lastSerial: field.count(LAST_SERIAL) })).max(200),
})

export const heldNumberInput = z.object({ series, year, serial: field.count(LAST_SERIAL, 1) })
export type HeldNumber = z.output<typeof heldNumberInput>

/** Where numbering stands in books that were loaded from a backup. */
export interface NumberRecovery {
  /** When the backup was made, until the owner has confirmed the last numbers. */
  unconfirmedSince: string | null
  series: { series: Series; year: number; prefix: string; lastSerial: number }[]
  /** The first of `heldCount`. A `claimed` one goes to the caller's next document of its series. */
  held: (HeldNumber & { number: string; claimed: boolean })[]
  heldCount: number
}
