import { routeOf, type Carried, type Consignment } from '@textile/core/consignment'
import { ewayNeed, haulOf } from '@textile/core/eway-rules'
import type { Invoice } from '@textile/core/invoice'
import { say } from '@textile/core/phrase'
import {
  dispatchOf,
  mayCancel,
  pastLookUp,
  type Clash,
  type Credentials,
  type PortalStatus,
} from '@textile/core/portal'
import { invalid } from '@textile/core/refusal'
import type { Watcher } from '../../books/books'
import { ownFigures } from '../statutory/statutory-service'
import { invoiceFigures } from './einvoice-payload'
import { checkIrn, registeredVersion } from './einvoice-service'
import { atDesk, runErrand, type Errand, type Job } from './errand'
import { consignmentFigures } from './eway-payload'
import { checkEway, gstinOf } from './eway-service'
import { lastCancelledEway, lastDispatch, readEwayBill } from './eway-store'
import { gstinChangeOn } from './gstin-change'
import { invoiceConsignor } from './invoice-consignor'
import { assertIdle, readPapers, readState, settle, type Consignor, type Papers } from './papers'
import { signatureOn, trustedKeys } from './signing-keys'

function clashOf({ document, state }: Papers, consignment: Consignment | null): Clash | null {
  const { otherIrn, otherEway } = state
  if (otherIrn) {
    const ours = invoiceFigures(document as Invoice)
    return {
      about: 'irn',
      number: otherIrn.irn,
      theirs: otherIrn.figures,
      ours,
      canRestore: !!registeredVersion(state),
    }
  }
  if (!otherEway?.found || !consignment) return null
  const ours = consignmentFigures(consignment)
  return {
    about: 'eway',
    number: otherEway.ewbNo,
    theirs: otherEway.found.figures,
    ours,
    canRestore: false,
  }
}

/** Where the portal itself can be asked, a user's word is not taken instead. */
function mayDisown({ portal, access }: Job, { state }: Papers): boolean {
  const { doubts, otherIrn, otherEway } = state
  if (!doubts.length || otherIrn || otherEway) return false
  return doubts.every(
    (doubt) => doubt.via === 'upload' || !portal.kind || pastLookUp(doubt.at, access.now),
  )
}

/** Judged afresh, so that a key which is added later clears the bills that it signed. */
async function signatureOf(
  { access, portal }: Job,
  { document, state }: Papers,
): Promise<PortalStatus['signature']> {
  const { signedQr, portalTest } = document as Partial<Invoice>
  if (!signedQr || portalTest) return null
  const { signedInvoice } = state
  return signatureOn({ signedQr, signedInvoice }, await trustedKeys(access, portal))
}

export async function readStatus(job: Job): Promise<PortalStatus> {
  const { access, consignor } = job
  const papers = await readPapers(access, consignor.kind, job.id)
  const { document, state } = papers
  const consignment = await consignor.consignment(access, document)
  const last =
    consignment && !document.ewbNo
      ? await lastDispatch(access, document.partyId, consignment)
      : undefined
  const dispatch = dispatchOf(document)
  dispatch.distanceKm ??= last?.distanceKm ?? null
  if (!dispatch.transporter && !dispatch.transporterId)
    dispatch.transporter = last?.transporter ?? null
  if (dispatch.transporter === last?.transporter) dispatch.transporterId ??= last.transporterId
  const own = await ownFigures(access.db, access.companyId)
  const start = consignment && routeOf(consignment).start
  return {
    portal: job.portal.kind,
    need: consignment && ewayNeed(haulOf(consignment, dispatch.distanceKm), own),
    start: start && { place: start.city ?? '', stateCode: start.stateCode },
    dispatch,
    ewayBill: await readEwayBill(access, document.ewbNo),
    cancelledEway: await lastCancelledEway(access, document),
    doubts: state.doubts,
    mayDisown: mayDisown(job, papers),
    clash: clashOf(papers, consignment),
    irnCancelled: state.irnCancelled,
    signature: await signatureOf(job, papers),
    gstinChange:
      consignor === invoiceConsignor ? await gstinChangeOn(access, document as Invoice) : null,
  }
}

/** Asks the portal how the document stands, and settles what that settles. */
export function checkWithPortal(job: Job, credentials: Credentials | null): Promise<Carried> {
  return runErrand(job, credentials, {
    prepare: (books, { document }) => gstinOf(books, job, document),
    async talk(errand) {
      const { ackDate } = errand.papers.document as Partial<Invoice>
      // An IRN that is bound can change only in its first day, and is soon too old to look up.
      const settled = ackDate && pastLookUp(ackDate, job.access.now)
      if (job.consignor === invoiceConsignor && !settled) await checkIrn(errand as Errand<Invoice>)
      await checkEway(errand)
      const mayHaveHitIrn = errand.papers.state.doubts.some(
        ({ about, at }) => about === 'cancel' && settled && mayCancel(ackDate, new Date(at)),
      )
      if (!mayHaveHitIrn) await errand.keep(({ state }) => void settle(state, 'cancel'))
    },
  })
}

export function disown(job: Job): Promise<Carried> {
  return atDesk(job, (papers) => {
    if (!mayDisown(job, papers))
      throw invalid('askThePortal', say('Only the portal can settle this. Check with it first.'))
    Object.assign(papers.state, { doubts: [], sent: [] })
    return { action: 'notUploaded' }
  })
}

/** Nothing is edited or cancelled, and no note is made against it, while a call about it is under way. */
export function busyWatcher({ kind }: Consignor): Watcher<Carried & { againstId?: string | null }> {
  return {
    entity: kind.entity,
    async changed(books, before, after, action) {
      const id =
        action === 'create' ? after?.againstId : ['edit', 'delete'].includes(action) && before?.id
      if (id) assertIdle(await readState(books, id), books.now)
    },
  }
}
