import type { Carried, Consignment } from '@textile/core/consignment'
import { dayOf } from '@textile/core/dates'
import { say } from '@textile/core/phrase'
import {
  dispatchOf,
  type Cancellation,
  type Credentials,
  type Dispatch,
  type Leg,
} from '@textile/core/portal'
import { sameFigures } from '@textile/core/portal-figures'
import { invalid, type Refusal } from '@textile/core/refusal'
import type { Access, Books } from '../../books/books'
import { addDoubt, atDesk, runErrand, type Errand, type Job } from './errand'
import {
  assertShippable,
  consignmentFigures,
  documentKey,
  ewayPayload,
  ewayUploadEntry,
  irpCarriage,
  subjectOf,
  travelsOnIrn,
} from './eway-payload'
import { bindEway, moveEway, readEwayBill, releaseEway, takeTransport } from './eway-store'
import type { Permit } from './nic/nic-replies'
import { amendPapers, assertIdle, assertIrnUsable, readPapers, settle, type Papers } from './papers'

export async function consignmentOf(
  access: Access,
  { consignor }: Job,
  document: Carried,
): Promise<Consignment> {
  const consignment = await consignor.consignment(access, document)
  if (consignment) return consignment
  throw invalid('noGoods', say('An e-way bill is made for a posted document on which goods move.'))
}

/** The GSTIN under which the document is, or would be, on the portal. */
export async function gstinOf(books: Books, job: Job, document: Carried): Promise<string> {
  const gstin =
    (await job.consignor.consignment(books, document))?.company.gstin ?? books.company.gstin
  if (gstin) return gstin
  throw invalid('portalNeeds', say("An e-way bill needs the company's GSTIN."), 'company.gstin')
}

/** Refreshes the document and names what the portal would refuse. */
export async function prepareEway(books: Books, job: Job, given: Dispatch): Promise<Consignment> {
  const { kind, refresh } = job.consignor
  const found = await readPapers(books, kind, job.id)
  assertIrnUsable(found)
  await refresh?.(books, found.document)
  const { document } = await readPapers(books, kind, job.id)
  const consignment = await consignmentOf(books, job, document)
  assertShippable(consignment, dispatchOf(document, given), dayOf(books.now))
  return consignment
}

function assertNoIrnDue(books: Books, job: Job, { document, state }: Papers): void {
  if (
    job.consignor.awaitsIrn?.(books, document) ||
    state.doubts.some(({ about }) => about === 'irn')
  )
    throw invalid(
      'irnFirst',
      say('Generate the e-invoice first: this e-way bill is made from its IRN.'),
    )
}

const irnFor = ({ irn }: Carried, consignment: Consignment): string | null =>
  (travelsOnIrn(consignment) && irn) || null

/** By road the vehicle tells legs apart, and otherwise the carrier's receipt. */
export const isSameLeg = (leg: Leg, other: Leg | undefined): boolean =>
  leg.mode === 'road'
    ? leg.vehicleNo === other?.vehicleNo
    : leg.lrNo?.toUpperCase() === other?.lrNo?.toUpperCase()

/** Takes an e-way bill that the portal gave, unless it was made for other figures. */
async function adopt(errand: Errand, permit: Permit, given: Partial<Dispatch>): Promise<void> {
  await errand.keep(async (papers, books) => {
    const consignment = await consignmentOf(books, errand.job, papers.document)
    const { found } = permit
    const ours = consignmentFigures(consignment)
    // An IRN has fixed the goods already, and the portal copies them in its own way.
    if (irnFor(papers.document, consignment)) delete ours.goods
    if (found && !sameFigures(found.figures, ours)) {
      papers.state.otherEway = permit
      return { action: 'portalClash', reason: permit.ewbNo }
    }
    const dispatch = dispatchOf(papers.document, given)
    if (found) {
      const { leg, distanceKm } = found
      Object.assign(
        dispatch,
        { vehicleNo: leg?.vehicleNo ?? null, partAOnly: !permit.validUntil },
        leg && leg.mode !== 'road' && { mode: leg.mode, lrNo: leg.lrNo, lrDate: leg.lrDate },
        distanceKm && { distanceKm },
      )
    }
    await bindEway(books, papers, permit, {
      consignment,
      dispatch,
      test: errand.session.test,
      typed: false,
    })
    return { action: 'ewayBill' }
  })
}

/** Brings the books up to date with what the e-way portal holds. It makes nothing there. */
export async function checkEway(errand: Errand, given: Partial<Dispatch> = {}): Promise<void> {
  const { session, job } = errand
  const { document } = errand.papers
  if (document.ewbNo) {
    const { found, validUntil } = await session.findEway(document.ewbNo)
    return errand.keep(async (papers, books) => {
      const last = (await readEwayBill(books, document.ewbNo))?.legs.at(-1)
      const leg = found?.leg && !isSameLeg(found.leg, last) ? found.leg : undefined
      if (found?.cancelled) await releaseEway(books, papers)
      else await moveEway(books, papers, validUntil, leg)
      return undefined
    })
  }
  if (!errand.doubts('eway')) return
  const consignment = await consignmentOf(job.access, job, document)
  const irn = irnFor(document, consignment)
  // One that was made before the IRN is known by its document alone.
  const permit =
    (irn && (await session.findEwayByIrn(irn))) ||
    (await session.findEwayByDocument(documentKey(consignment)))
  if (permit && !permit.found?.cancelled) return adopt(errand, permit, given)
  await errand.keep(async (papers, books) => void (await releaseEway(books, papers)))
}

function ewayDiffers(ewbNo: string): Refusal {
  return invalid(
    'ewayDiffers',
    say(
      'The portal holds e-way bill {{ewbNo}} for this number, with other figures. Cancel it, or put the figures back.',
      { ewbNo },
    ),
  )
}

export async function obtainEway(errand: Errand, given: Dispatch): Promise<void> {
  const { session, job } = errand
  await checkEway(errand, given)
  const { document, state } = errand.papers
  if (!document.ewbNo && !state.otherEway) {
    const consignment = await consignmentOf(job.access, job, document)
    const [irn, dispatch] = [irnFor(document, consignment), dispatchOf(document, given)]
    const permit = await errand.risk('eway', () =>
      irn
        ? session.generateEwayByIrn(irn, irpCarriage(consignment, dispatch))
        : session.generateEway(ewayPayload(consignment, dispatch), subjectOf(consignment)),
    )
    await adopt(errand, permit, given)
  }
  if (errand.papers.state.otherEway) throw ewayDiffers(errand.papers.state.otherEway.ewbNo)
}

export function generateEway(
  job: Job,
  credentials: Credentials | null,
  given: Dispatch,
): Promise<Carried> {
  return runErrand(job, credentials, {
    async prepare(books, papers) {
      if (papers.document.ewbNo) return null
      const consignment = await prepareEway(books, job, given)
      if (travelsOnIrn(consignment)) assertNoIrnDue(books, job, papers)
      return consignment.company.gstin
    },
    talk: (errand) => obtainEway(errand, given),
  })
}

export function numberOf({ ewbNo }: Carried): string {
  if (ewbNo) return ewbNo
  throw invalid('noEwayBill', say('This document has no e-way bill.'))
}

/** The portal judges the 24 hours, since it alone knows the hour of a number that was typed in. */
export async function cancelEwayOnPortal(
  errand: Errand,
  ewbNo: string,
  reason: string,
): Promise<void> {
  await errand.risk('cancel', () => errand.session.cancelEway(ewbNo, reason))
  await errand.keep(async (papers, books) => {
    await releaseEway(books, papers)
    settle(papers.state, 'cancel')
    return { action: 'ewayCancel', reason }
  })
}

export function cancelEway(
  job: Job,
  credentials: Credentials | null,
  { reason, cancelledOnPortal }: Cancellation,
): Promise<Carried> {
  const held = ({ document, state }: Papers): string => state.otherEway?.ewbNo ?? numberOf(document)
  if (cancelledOnPortal) {
    return atDesk(job, async (papers, books) => {
      held(papers)
      await releaseEway(books, papers)
      if (!papers.document.irn) settle(papers.state, 'cancel')
      return { action: 'portalCancelRecorded', reason }
    })
  }
  return runErrand(job, credentials, {
    prepare: (books, papers) => held(papers) && gstinOf(books, job, papers.document),
    talk: (errand) => cancelEwayOnPortal(errand, held(errand.papers), reason),
  })
}

/** One document's entry in the website's upload file. From here on the portal may hold it. */
export function ewayForUpload(job: Job, given: Dispatch): Promise<object> {
  return job.write(async (books) => {
    const found = await readPapers(books, job.consignor.kind, job.id)
    assertIdle(found.state, books.now)
    if (found.document.ewbNo)
      throw invalid('hasEwayBill', say('This document has an e-way bill already.'))
    const consignment = await prepareEway(books, job, given)
    if (travelsOnIrn(consignment)) assertNoIrnDue(books, job, found)
    if (irnFor(found.document, consignment))
      throw invalid(
        'byIrn',
        say(
          "This bill has an IRN, so make its e-way bill from the IRN on the invoice portal's website. Then type the number in.",
        ),
      )
    const dispatch = dispatchOf(found.document, given)
    await amendPapers(books, job.consignor.kind, job.id, (papers) => {
      takeTransport(papers.document, dispatch)
      addDoubt(papers, { about: 'eway', via: 'upload', at: books.now.toISOString() })
      return { action: 'uploadFile' }
    })
    return ewayUploadEntry(consignment, dispatch)
  })
}
