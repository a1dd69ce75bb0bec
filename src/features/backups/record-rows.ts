import { getTableName, sql, type SQL } from 'drizzle-orm'
import type { RecordKind } from '../../books/records'
import { anyOf, rows, type Db } from '../../db/sql'
import { columnsOf, has, listOf, named, staged, type TableShape } from './catalogue'

type Side = 'live' | 'backup'

/** The ids that a record's rows go by, those that they mention, and those of which they use up a part. */
export type RecordIds = Record<'own' | 'mentions' | 'drawsOn', string[]>

/** A lot, a receipt line or a bill has only so much to give. Settlements are left out: they are cut to fit. */
const DRAWS = [
  'issue_line_id',
  'from_lot_id',
  'from_receipt_line_id',
  'receipt_line_id',
  'against_id',
  'bill_id',
]

const tableOn = (side: Side, { name }: TableShape): SQL =>
  side === 'live' ? named(name) : staged(name)

/** Which rows make up each record: its own, those that hang from it, and its postings. */
export class RecordRows {
  private readonly recordTables: Set<string>

  constructor(
    private readonly db: Db,
    private readonly companyId: string,
    private readonly tables: TableShape[],
    kinds: RecordKind[],
  ) {
    this.recordTables = new Set(kinds.map(({ table }) => getTableName(table)))
  }

  async idsIn(recordIds: string[], side: Side): Promise<Map<string, RecordIds>> {
    const found = new Map<string, RecordIds>(
      recordIds.map((id) => [id, { own: [id], mentions: [], drawsOn: [] }]),
    )
    for (const table of recordIds.length ? this.tables : []) {
      const record = this.recordOf(table, side, 't')
      if (!record) continue
      // Every id counts, since not every reference has a foreign key.
      const references = table.columns
        .filter(({ name, type }) => type === 'uuid' && name !== 'company_id' && name !== 'id')
        .map(({ name }) => name)
      const draws = references.filter(
        (name) => DRAWS.includes(name) && table.name !== 'settlements',
      )
      const listed = (columns: string[]): SQL =>
        sql`to_json(array_remove(array[${listOf(columns, 't')}]::uuid[], null))`
      const parts = await rows<RecordIds & { record: string }>(
        this.db,
        sql`select ${record} as record, ${listed(has(table, 'id') ? ['id'] : [])} as own,
            ${listed(references)} as mentions, ${listed(draws)} as "drawsOn"
          from ${tableOn(side, table)} t where t.company_id = ${this.companyId} and ${record} = ${anyOf(recordIds)}`,
      )
      for (const part of parts)
        for (const key of ['own', 'mentions', 'drawsOn'] as const)
          found.get(part.record)?.[key].push(...part[key])
    }
    return found
  }

  /** Puts these records into the staged backup as they stand now, in place of what it holds of them. */
  async graft(recordIds: string[], { postings }: { postings: boolean }): Promise<void> {
    if (!recordIds.length) return
    const owned = this.tables.filter(
      (table) => this.recordOf(table, 'live', 't') && (postings || !isPosting(table)),
    )
    // One statement, so that a row is still found through a parent that goes with it.
    const removals = owned.map(
      (table, index) =>
        sql`${named(`gone${index}`)} as (delete from ${staged(table.name)} t where ${this.recordOf(table, 'backup', 't')} = ${anyOf(recordIds)})`,
    )
    await this.db.execute(sql`with ${sql.join(removals, sql`, `)} select`)
    for (const table of owned) {
      await this.db.execute(sql`insert into ${staged(table.name)} (${listOf(columnsOf(table))})
        select ${listOf(columnsOf(table), 't')} from ${named(table.name)} t
        where t.company_id = ${this.companyId} and ${this.recordOf(table, 'live', 't')} = ${anyOf(recordIds)}`)
    }
  }

  /** The id of the record that a row is part of; null for a table whose rows belong to none. */
  private recordOf(table: TableShape, side: Side, alias: string): SQL | null {
    const column = (name: string): SQL => listOf([name], alias)
    if (this.recordTables.has(table.name)) return column('id')
    if (isPosting(table)) return column('source_id')

    const links = table.foreignKeys.filter(
      ({ columns, parent }) => columns.length === 2 && parent !== table.name,
    )
    const link =
      links.find(({ cascades }) => cascades) ??
      links.find(({ columns }) => columns[1] === table.key[1]) ??
      // A settlement goes with the money or the note that made it.
      links.find(({ columns }) => columns[1] === 'credit_id')
    const parent = this.tables.find(({ name }) => name === link?.parent)
    if (!link?.columns[1] || !parent) return null
    if (this.recordTables.has(parent.name)) return column(link.columns[1])

    const above = `${alias}_parent`
    const record = this.recordOf(parent, side, above)
    return (
      record &&
      sql`(select ${record} from ${tableOn(side, parent)} ${named(above)}
        where ${listOf(['company_id'], above)} = ${column('company_id')} and ${listOf(['id'], above)} = ${column(link.columns[1])})`
    )
  }
}

const isPosting = (table: TableShape): boolean => has(table, 'source') && has(table, 'source_id')
