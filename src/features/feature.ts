import type { Home } from '@textile/core/company'
import type { Access, Watcher } from '../books/books'
import type { BooksCheck } from '../books/books-check'
import type { RecordKind } from '../books/records'
import type { Api } from '../http/api'
import type { ReportDefinition } from './reports/report-definition'

/** What one business area adds to the server. */
export interface Feature {
  /** Each gets its list, read, add, change and delete routes. */
  records?: RecordKind[]
  routes?(api: Api): void | Promise<void>
  reports?: ReportDefinition[]
  watchers?: Watcher[]
  checks?: BooksCheck[]
  /** Its figures and alerts on Home. */
  home?(access: Access): Promise<Partial<Home>>
}
