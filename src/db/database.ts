import type { Logger } from 'pino'
import { MIGRATIONS } from '../paths'
import type { Settings } from '../settings'
import type { Database } from './database-types'

/** Opens and migrates. Only the driver in use is loaded. */
export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Settings,
  log: Logger,
): Promise<Database> {
  if (DATABASE_URL) return (await import('./postgres')).openPostgres(DATABASE_URL, MIGRATIONS, log)
  return (await import('./embedded')).openEmbedded(DATA_DIR, MIGRATIONS, log)
}
