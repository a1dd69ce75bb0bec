import { invoiceInput, isHeldByPortal, type Invoice } from '@textile/core/invoice'
import { partyCopy } from '@textile/core/invoice-draw-up'
import { isZeroRated } from '@textile/core/invoice-tax'
import { letterheadOf } from '@textile/core/party'
import { say } from '@textile/core/phrase'
import type { GstinChange } from '@textile/core/portal'
import { invalid } from '@textile/core/refusal'
import type { Access, Books } from '../../books/books'
import { readRecord, updateRecord } from '../../books/records'
import { liveNotes } from '../invoices/invoice-rules'
import { invoiceKind } from '../invoices/invoices-service'
import type { Job } from './errand'
import { firmsNow, recopy, whyClosed } from './invoice-refresh'
import { amendPapers, assertIdle, readState } from './papers'

/** A note names the firms as its bill does. */
const billOf = (access: Access, invoice: Invoice): Promise<Invoice> | Invoice =>
  invoice.againstId ? readRecord(access, invoiceKind, invoice.againstId) : invoice

/** Only the user knows whether a newer GSTIN mends a slip, or began after this bill. */
export async function gstinChangeOn(access: Access, invoice: Invoice): Promise<GstinChange | null> {
  const { kind, status, irn, company } = invoice
  if (kind !== 'sale' || status !== 'posted' || irn || !company.gstin) return null
  const firms = await firmsNow(access, invoice)
  const changes = (['party', 'company'] as const)
    .map((of) => ({ of, billed: invoice[of].gstin, now: firms[of].gstin }))
    .filter(({ of, billed, now }) => billed !== now && (now || of === 'party'))
  if (!changes.length) return null
  const bill = await billOf(access, invoice)
  if (bill.irn || (await whyClosed(access, bill, firms.company.lockedUntil))) return null
  const { declinedGstins = [] } = (await readState(access, bill.id)) ?? {}
  return changes.find(({ now }) => !declinedGstins.includes(now ?? 'URP')) ?? null
}

export async function assertGstinChosen(books: Books, invoice: Invoice): Promise<void> {
  const change = await gstinChangeOn(books, invoice)
  if (!change) return
  const phrase = say(
    'The GSTIN of {{name}} has changed since this bill. Choose on the bill which one it takes.',
    { name: invoice[change.of].name },
  )
  throw invalid('gstinChanged', phrase, 'gstin')
}

async function takeNewGstin(books: Books, bill: Invoice, { of }: GstinChange): Promise<void> {
  const family = [bill, ...(await liveNotes(books, bill.id))]
  for (const each of family) {
    assertIdle(await readState(books, each.id), books.now)
    if (isHeldByPortal(each, books.now))
      throw invalid(
        'heldByPortal',
        say(
          'The portal holds {{number}} under the earlier GSTIN. Cancel its e-way bill or IRN first.',
          {
            number: each.number ?? '',
          },
        ),
      )
  }
  const firms = await firmsNow(books, bill)
  const copy = { party: partyCopy(firms.party), company: letterheadOf(firms.company) }
  const sameTax =
    copy[of].stateCode === bill[of].stateCode &&
    (of === 'company' ||
      isZeroRated(copy.party.registration) === isZeroRated(bill.party.registration))
  if (sameTax) {
    for (const each of family) await recopy(books, each, { [of]: copy[of] }, { action: 'edit' })
    return
  }
  const input = { ...invoiceInput.parse(bill), refreshParty: true }
  await updateRecord(books, invoiceKind, bill.id, input, bill.version)
}

/** The choice holds for a bill and all its notes. A GSTIN of another state works the tax out again. */
export function chooseGstin({ id, write }: Job<Invoice>, use: 'new' | 'billed'): Promise<Invoice> {
  return write(async (books) => {
    const invoice = await readRecord(books, invoiceKind, id)
    const change = await gstinChangeOn(books, invoice)
    if (!change) return invoice
    const bill = await billOf(books, invoice)
    if (use === 'new') await takeNewGstin(books, bill, change)
    else
      await amendPapers(books, invoiceKind, bill.id, ({ state }) => {
        state.declinedGstins = [...state.declinedGstins, change.now ?? 'URP']
        return { action: 'gstinKept' }
      })
    return readRecord(books, invoiceKind, id)
  })
}
