import * as field from '@textile/core/fields'
import { INVOICE_KINDS, invoiceInput } from '@textile/core/invoice'
import { z } from 'zod'
import { forbidden } from '../../books/books'
import { readRecord, updateRecord } from '../../books/records'
import type { Api } from '../../http/api'
import { alongside, withVersion } from '../../http/record-routes'
import type { Feature } from '../feature'
import { invoiceChecks } from './invoice-checks'
import { lineHint } from './invoice-hints'
import { cancelledNoteWatcher, liveNotes } from './invoice-rules'
import { invoiceKind } from './invoices-service'

const hintQuery = z.object({ kind: z.enum(INVOICE_KINDS), partyId: field.id, itemId: field.id })

function routes(api: Api): void {
  api.member(
    'get',
    '/companies/:id/line-hint',
    { summary: 'The last rate and measure of an item', right: 'member', query: hintQuery },
    ({ access, query }) => lineHint(access, query),
  )

  api.member(
    'get',
    '/invoices/:id/notes',
    { summary: "A bill's posted notes, whole and newest first", right: 'member', of: invoiceKind },
    async ({ access, id }) => ({ rows: (await liveNotes(access, id)).reverse(), next: null }),
  )

  // Finishing a draft is still entering a bill, so a clerk who cannot edit may do it.
  api.write(
    'put',
    '/invoices/:id/draft',
    {
      summary: 'Change or post a draft',
      right: 'canAdd',
      of: invoiceKind,
      body: alongside(invoiceInput, withVersion),
    },
    async (books, { id, body }) => {
      const { status, version } = await readRecord(books, invoiceKind, id)
      if (status !== 'draft' && version === body.version) throw forbidden()
      return updateRecord(books, invoiceKind, id, body.input, body.version)
    },
  )
}

export const invoicesFeature: Feature = {
  records: [invoiceKind],
  routes,
  checks: invoiceChecks,
  watchers: [cancelledNoteWatcher],
}
