import { getTableName, sql, type SQL } from 'drizzle-orm'
import type { RecordKind } from '../../books/records'
import { anyOf, rows, type Db } from '../../db/sql'
import { columnsOf, has, listOf, named, staged, type TableShape } from './catalogue'

type Side = 'live' | 'backup'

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

  /** The ids that these records' rows go by, and the ids that they mention, as the books stand now. */
  async idsIn(recordIds: string[]): Promise<Map<string, { own: string[]; mentions: string[] }>> {
    const found = new Map(recordIds.map((id) => [id, { own: [id], mentions: [] as string[] }]))
    for (const table of this.tables) {
      const record = this.recordOf(table, 'live', 't')
      if (!record) continue
      // Every id counts, since not every reference has a foreign key.
      const references = table.columns
        .filter(({ name, type }) => type === 'uuid' && name !== 'company_id' && name !== 'id')
        .map(({ name }) => name)
      const parts = await rows<{ record: string; id: string | null; mentions: (string | null)[] }>(
        this.db,
        sql`select ${record} as record, ${has(table, 'id') ? sql`t.id` : sql`null`} as id, to_json(array[${listOf(references, 't')}]::uuid[]) as mentions
          from ${named(table.name)} t where t.company_id = ${this.companyId} and ${record} = ${anyOf(recordIds)}`,
      )
      for (const { record: recordId, id, mentions } of parts) {
        if (id) found.get(recordId)?.own.push(id)
        found.get(recordId)?.mentions.push(...mentions.filter((each) => each !== null))
      }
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
      sql`(select ${record} from ${side === 'live' ? named(parent.name) : staged(parent.name)} ${named(above)}
        where ${listOf(['company_id'], above)} = ${column('company_id')} and ${listOf(['id'], above)} = ${column(link.columns[1])})`
    )
  }
}

const isPosting = (table: TableShape): boolean => has(table, 'source') && has(table, 'source_id')
