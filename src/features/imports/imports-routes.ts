import {
  IMPORT_KIND_NAMES,
  IMPORT_KINDS,
  importRequest,
  type ImportKind,
  type ImportPreview,
  type ImportRequest,
  type RowRemark,
} from '@textile/core/import'
import { say } from '@textile/core/phrase'
import { notFound, Refusal } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Books } from '../../books/books'
import { postInBulk } from '../../books/post'
import type { Api } from '../../http/api'
import { overflowOf } from '../../http/errors'
import { myCompanies } from '../companies/companies-service'
import type { Feature } from '../feature'
import { itemImporter } from './import-items'
import { openingBillImporter } from './import-opening-bills'
import { partyImporter } from './import-parties'
import type { Addition, Importer, Setting } from './importer'
import { readTable, type Table } from './table'

const IMPORTERS: Record<ImportKind, Importer> = {
  parties: partyImporter,
  items: itemImporter,
  openingBills: openingBillImporter,
}

const REMARKS_SHOWN = 100
const SAMPLES_SHOWN = 10
/** Base64 makes the largest file a third larger. */
const upload = { right: 'canAdd', body: importRequest, megabytes: 14 } as const

async function examine(
  setting: Setting,
  request: ImportRequest,
  { rows, ...table }: Table,
): Promise<{ preview: ImportPreview; additions: Addition[] }> {
  const plan = await IMPORTERS[request.kind].plan(setting, rows, request)
  const additions = plan.additions.filter(({ row }) => !row.faults.length)
  const faults = [...table.faults, ...rows.flatMap((row) => row.faults)]
  const first = (remarks: RowRemark[]): RowRemark[] =>
    remarks
      .slice(0, REMARKS_SHOWN)
      .map((remark) => ({ ...remark, value: remark.value?.slice(0, 200) }))
  const preview = {
    ...table,
    totals: plan.totals,
    toAdd: additions.length,
    repeated: rows.filter((row) => !row.faults.length).length - additions.length,
    faultCount: faults.length,
    faults: first(faults),
    notes: first(rows.flatMap((row) => row.notes)),
    samples: additions
      .slice(0, SAMPLES_SHOWN)
      .map(({ row, shown }) => ({ row: row.number, ...shown })),
  }
  return { preview, additions }
}

function refusedAt(faults: RowRemark[]): Refusal {
  const phrase = say('Row {{row}} has a fault, so nothing was imported.', {
    row: faults[0]?.row ?? 0,
  })
  return new Refusal(422, 'importFaults', phrase, { field: 'file', details: faults })
}

/** Without statistics, a row is sought among all of its company's. Locked tables are another import's. */
const ANALYZE = sql`analyze (skip_locked) parties, items, opening_bills, dues, ledger_lines, stock_levels`
/** Each time the rows entered have doubled. */
const isTimeToAnalyze = (entered: number): boolean =>
  entered >= 256 && Number.isInteger(Math.log2(entered))

/** Each record takes the path of one that was typed, so the same rules, postings and audit entries apply. */
async function enterAll(
  books: Books,
  request: ImportRequest,
  table: Table,
): Promise<ImportPreview> {
  const { preview, additions } = await examine(books, request, table)
  if (preview.faultCount) throw refusedAt(preview.faults)
  await postInBulk(books, async () => {
    for (const [index, { row, enter }] of additions.entries()) {
      if (isTimeToAnalyze(index)) await books.db.execute(ANALYZE)
      await enter(books).catch((error: unknown) => {
        const refusal = error instanceof Refusal ? error : overflowOf(error, null)
        throw refusal ? refusedAt([{ row: row.number, phrase: refusal.phrase }]) : error
      })
    }
  })
  return preview
}

async function template(kind: ImportKind): Promise<Response> {
  const XLSX = await import('xlsx')
  const headings = Object.values(IMPORTERS[kind].fields).flatMap(({ title, rare }) =>
    rare ? [] : [title],
  )
  const sheet = {
    ...XLSX.utils.aoa_to_sheet([headings]),
    '!cols': headings.map(() => ({ wch: 20 })),
  }
  const bytes = XLSX.write(XLSX.utils.book_new(sheet, IMPORT_KIND_NAMES[kind]), {
    type: 'array',
  }) as ArrayBuffer
  return new Response(bytes, {
    headers: {
      'content-type': 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    },
  })
}

const tableOf = (request: ImportRequest): Promise<Table> =>
  readTable(request, IMPORTERS[request.kind].fields)

function routes(api: Api): void {
  api.member(
    'get',
    '/companies/:id/imports/template',
    {
      summary: 'An empty workbook with the usual headings',
      right: 'canAdd',
      query: z.object({ kind: z.enum(IMPORT_KINDS) }),
    },
    ({ query }) => template(query.kind),
  )

  api.member(
    'post',
    '/companies/:id/imports/preview',
    { ...upload, summary: 'What importing a file would do' },
    async ({ access, body }) => {
      const [company] = await myCompanies(access.db, access.actor.id, access.companyId)
      if (!company) throw notFound()
      return (await examine({ ...access, company }, body, await tableOf(body))).preview
    },
  )

  api.member(
    'post',
    '/companies/:id/imports',
    { ...upload, summary: 'Import every row of a file, or none' },
    async ({ c, access, body }) => {
      // Read before the books are locked.
      const table = await tableOf(body)
      return api.commit(
        c,
        { companyId: access.companyId, actor: access.actor, right: upload.right },
        (books) => enterAll(books, body, table),
      )
    },
  )
}

export const importsFeature: Feature = { routes }
