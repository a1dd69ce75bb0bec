import type { Company } from '@textile/core/company'
import { formatDay } from '@textile/core/dates'
import type { ImportPreview, ImportRequest, RowRemark } from '@textile/core/import'
import { say, type Phrase } from '@textile/core/phrase'
import { fieldFaults } from '@textile/core/refusal'
import type { z } from 'zod'
import type { Access, Books } from '../../books/books'
import { BadCell } from './cells'

export interface ImportField {
  title: string
  /** Its other usual headings, the likeliest first. */
  also: string
  /** No row can be read without its column. */
  needed?: boolean
  /** Understood, but left out of the template. */
  rare?: boolean
}

/** One row of the file, read through the matched columns. It collects its own faults. */
export class FileRow {
  readonly faults: RowRemark[] = []
  readonly notes: RowRemark[] = []
  private readonly faulted = new Set<string>()

  constructor(
    readonly number: number,
    private readonly cells: Record<string, { heading: string; value?: string }>,
  ) {}

  hasColumn(key: string): boolean {
    return this.cells[key]?.value !== undefined
  }

  text(key: string): string {
    return this.cells[key]?.value ?? ''
  }

  /** Null for an empty cell, and for a bad one, which is then a fault. */
  read<Value>(key: string, reader: (text: string) => Value): Value | null {
    try {
      return this.text(key) ? reader(this.text(key)) : null
    } catch (error) {
      if (!(error instanceof BadCell)) throw error
      return this.fault(key, error.phrase)
    }
  }

  fault(key: string, phrase: Phrase): null {
    if (!this.faulted.has(key))
      this.faults.push({ row: this.number, key, ...this.cells[key], phrase })
    this.faulted.add(key)
    return null
  }

  note(phrase: Phrase): void {
    this.notes.push({ row: this.number, phrase })
  }

  /** The record's own schema has the last word. Null if the row has any fault. */
  checked<Input>(schema: z.ZodType<Input>, values: object): Input | null {
    const { data, error } = schema.safeParse(values)
    for (const { field, phrase } of error ? fieldFaults(error) : []) this.fault(field, phrase)
    return this.faults.length ? null : (data ?? null)
  }
}

export interface Addition {
  row: FileRow
  shown: Omit<ImportPreview['samples'][number], 'row'>
  enter(books: Books): Promise<unknown>
}

export interface Plan {
  /** In the order in which they must be entered. */
  additions: Addition[]
  totals: ImportPreview['totals']
}

export type Setting = Access & Pick<Books, 'company'>

/** One kind of record that can be imported. A row that is neither added nor at fault is a repeat. */
export interface Importer {
  fields: Record<string, ImportField>
  plan(setting: Setting, rows: FileRow[], request: ImportRequest): Promise<Plan>
}

export { nameKey } from '@textile/core/spelling'

export function indexBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string | null,
): Map<string, Item[]> {
  const index = new Map<string, Item[]>()
  for (const item of items) addTo(index, keyOf(item), item)
  return index
}

export function addTo<Item>(index: Map<string, Item[]>, key: string | null, item: Item): void {
  if (key === null) return
  const list = index.get(key)
  if (list) list.push(item)
  else index.set(key, [item])
}

/** Opening figures are dated before the books' first day, so any lock holds them. */
export function refuseIfLocked({ lockedUntil }: Company, row: FileRow, key: string): void {
  if (lockedUntil)
    row.fault(key, say('The books are locked up to {{day}}.', { day: formatDay(lockedUntil) }))
}

export function refuseIfDifferent(
  row: FileRow,
  input: object,
  earlier: { row: FileRow; input: object },
  key: string,
): void {
  const [now, then] = [input, earlier.input].map((each) => JSON.stringify(each).toLowerCase())
  if (now !== then)
    row.fault(
      key,
      say('Row {{row}} has this too, with other details.', { row: earlier.row.number }),
    )
}
