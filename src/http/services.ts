import type { ServerInfo } from '@textile/core/auth'
import type { Logger } from 'pino'
import type { BooksCheck } from '../books/books-check'
import type { Watcher } from '../books/books'
import type { RecordKind } from '../books/records'
import type { Db } from '../db/sql'
import type { Settings } from '../settings'

export interface Services {
  db: Db
  settings: Settings
  log: Logger
  /** The only clock, so that tests can set it. */
  now(): Date
  sampleLogins: ServerInfo['sampleLogins']
  /** Gathered from every feature. */
  kinds: RecordKind[]
  watchers: Watcher[]
  checks: BooksCheck[]
  /** Runs when the server stops, before the database closes. */
  onClose(cleanUp: () => unknown): void
}
