import type { Db } from './sql'

export interface Database {
  db: Db
  close(): Promise<void>
}
