import { hasLiveEwayBill, type Invoice } from '@textile/core/invoice'
import { say } from '@textile/core/phrase'
import {
  CANCEL_REASONS,
  mayCancel,
  type Cancellation,
  type Credentials,
} from '@textile/core/portal'
import { invalid, Refusal } from '@textile/core/refusal'
import type { Books } from '../../books/books'
import { amendRecord } from '../../books/records'
import { cancelInBooks, invoiceKind } from '../invoices/invoices-service'
import { checkIrn } from './einvoice-service'
import { runErrand, type Errand, type Job } from './errand'
import { cancelEwayOnPortal, checkEway, gstinOf } from './eway-service'
import { lastCancelledEway, releaseEway } from './eway-store'
import { amendPapers, assertIdle, readPapers, settle, type Papers } from './papers'

function liveIrn({ document, state }: Papers<Invoice>): { irn: string; ackDate: string } | null {
  const { irn, ackDate } = state.otherIrn ?? document
  return irn && ackDate && !state.irnCancelled ? { irn, ackDate } : null
}

function liveEway({ document, state }: Papers<Invoice>, now: Date): string | null {
  return state.otherEway?.ewbNo ?? (hasLiveEwayBill(document, now) ? document.ewbNo : null)
}

const isHeld = (papers: Papers<Invoice>, now: Date): boolean =>
  !!(liveIrn(papers) || liveEway(papers, now) || papers.state.doubts.length)

function cancelHere(books: Books, id: string, given: string): Promise<Invoice | null> {
  const reason = new Map(Object.entries(CANCEL_REASONS)).get(given) ?? given
  return amendRecord(books, invoiceKind, id, {
    action: 'delete',
    reason,
    apply: (before, stamp) => cancelInBooks(books, before, stamp, reason),
  })
}

/** Cancels in the books and takes it back, so that the portal is never asked for what the books would refuse. */
async function rehearse({ id, write }: Job<Invoice>, reason: string): Promise<void> {
  const allowed = new Error('Rehearsal over')
  await write(async (books) => {
    await cancelHere(books, id, reason)
    throw allowed
  }).catch((error: unknown) => {
    if (error !== allowed) throw error
  })
}

async function cancelOnPortal(errand: Errand<Invoice>, reason: string): Promise<void> {
  const { now } = errand.job.access
  if (errand.doubts('irn')) await checkIrn(errand)
  if (errand.doubts('eway') || errand.doubts('vehicle')) await checkEway(errand)

  const registered = liveIrn(errand.papers)
  if (registered && !mayCancel(registered.ackDate, now)) {
    // It may have been cancelled in time: on the website, or by a call whose answer was lost.
    await checkIrn(errand).catch(() => undefined)
    if (liveIrn(errand.papers))
      throw invalid(
        'tooLateToCancel',
        say('An IRN can be cancelled only within 24 hours. Make a credit note instead.'),
      )
  }
  if (errand.doubts('irn') && !errand.papers.state.otherIrn)
    throw invalid(
      'stillUnknown',
      say(
        'The portal no longer tells whether it has this bill. Look on its website, then take in the signed QR or say that it is not there.',
      ),
    )

  const ewbNo = liveEway(errand.papers, now)
  if (ewbNo) await cancelEwayOnPortal(errand, ewbNo, reason)
  const { irn } = liveIrn(errand.papers) ?? {}
  if (irn) await errand.risk('cancel', () => errand.session.cancelIrn(irn, reason))
  await errand.keep(({ state }) => {
    if (irn) Object.assign(state, { irnCancelled: true, otherIrn: null })
    settle(state, 'irn')
    settle(state, 'cancel')
    return irn ? { action: 'irnCancel', reason } : undefined
  })
}

/** A lorry may be waiting on an e-way bill that went before the rest failed. */
async function sayHowFar({ job, papers }: Errand<Invoice>, error: unknown): Promise<never> {
  const gone = error instanceof Refusal && (await lastCancelledEway(job.access, papers.document))
  if (!gone) throw error
  const phrase = say(
    'E-way bill {{ewbNo}} is cancelled, so the goods may not move on it. The bill itself is not cancelled yet. {{why}}',
    { ewbNo: gone.ewbNo, why: error.phrase },
  )
  throw new Refusal(error.status, error.code, phrase, error.extra)
}

/** The e-way bill, then the IRN, then the books. Each step is kept, so asking again finishes the rest. */
export async function cancelInvoice(
  job: Job<Invoice>,
  credentials: Credentials | null,
  { reason, cancelledOnPortal }: Cancellation,
): Promise<Invoice | null> {
  const { id, access, write } = job
  const found = await readPapers(access, invoiceKind, id)
  if (found.document.status === 'cancelled') return found.document
  if (found.document.status === 'draft')
    throw invalid('draft', say('A draft is deleted, not cancelled.'))

  if (!cancelledOnPortal && isHeld(found, access.now)) {
    await rehearse(job, reason)
    await runErrand(job, credentials, {
      prepare: (books, { document }) => document.company.gstin ?? gstinOf(books, job, document),
      talk: (errand) => cancelOnPortal(errand, reason).catch((error) => sayHowFar(errand, error)),
    })
  }
  return write(async (books) => {
    const papers = await readPapers(books, invoiceKind, id)
    assertIdle(papers.state, books.now)
    if (isHeld(papers, books.now)) {
      if (!cancelledOnPortal)
        throw invalid(
          'heldByPortal',
          say('The portal holds this bill, or may hold it. It must be cancelled there too.'),
        )
      await amendPapers(books, invoiceKind, id, async (held) => {
        if (liveEway(held, books.now)) await releaseEway(books, held)
        Object.assign(held.state, { irnCancelled: true, otherIrn: null, doubts: [] })
        return { action: 'portalCancelRecorded', reason }
      })
    }
    return cancelHere(books, id, reason)
  })
}
