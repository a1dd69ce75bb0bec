import type { Carried, Consignment } from '@textile/core/consignment'
import { dayOf, indianMoment } from '@textile/core/dates'
import { say } from '@textile/core/phrase'
import {
  assertLeg,
  dispatchOf,
  endOfDay,
  mayExtend,
  type Cancellation,
  type Credentials,
  type Dispatch,
  type Extension,
  type TypedEway,
  type VehicleChange,
} from '@textile/core/portal'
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
} from './eway-payload'
import { bindEway, moveEway, readEwayBill, releaseEway, takeTransport } from './eway-store'
import type { Permit } from './nic/nic-session'
import { amendPapers, assertIdle, readPapers, settle, type Papers } from './papers'
import { sameFigures } from './signed-invoice'

async function consignmentOf(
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
  await refresh?.(books, (await readPapers(books, kind, job.id)).document)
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

/** An IRN carries the e-way bill of its own invoice, but not that of goods coming back on a note. */
const irnFor = ({ irn }: Carried, { movement }: Consignment): string | null =>
  (['sale', 'export'].includes(movement) && irn) || null

/** Takes an e-way bill that the portal gave, unless it was made for other figures. */
async function adopt(errand: Errand, permit: Permit, given: Partial<Dispatch>): Promise<void> {
  await errand.keep(async (papers, books) => {
    const consignment = await consignmentOf(books, errand.job, papers.document)
    const { found } = permit
    if (found && !sameFigures(found.figures, consignmentFigures(consignment))) {
      papers.state.otherEway = permit
      return { action: 'portalClash', reason: permit.ewbNo }
    }
    const dispatch = dispatchOf(papers.document, given)
    if (found) {
      const { vehicleNo, distanceKm } = found
      Object.assign(
        dispatch,
        { vehicleNo, partAOnly: !permit.validUntil },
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
    const { vehicleNo = null } = found ?? {}
    return errand.keep(async (papers, books) => {
      const last = (await readEwayBill(books, document.ewbNo))?.legs.at(-1)
      const moved = vehicleNo && vehicleNo !== last?.vehicleNo
      const leg = { mode: 'road' as const, vehicleNo, lrNo: null, lrDate: null, place: '' }
      if (found?.cancelled) await releaseEway(books, papers)
      else await moveEway(books, papers, validUntil, moved ? leg : undefined)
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
        : session.generateEway(ewayPayload(consignment, dispatch)),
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
      if (consignment.movement !== 'saleReturn') assertNoIrnDue(books, job, papers)
      return consignment.company.gstin
    },
    talk: (errand) => obtainEway(errand, given),
  })
}

function numberOf({ ewbNo }: Carried): string {
  if (ewbNo) return ewbNo
  throw invalid('noEwayBill', say('This document has no e-way bill.'))
}

export function changeVehicle(
  job: Job,
  credentials: Credentials | null,
  change: VehicleChange,
): Promise<Carried> {
  return runErrand(job, credentials, {
    prepare(books, { document }) {
      numberOf(document)
      assertLeg(change)
      return gstinOf(books, job, document)
    },
    async talk(errand) {
      const { document } = errand.papers
      const validUntil = await errand.session.changeVehicle(
        numberOf(document),
        change,
        !document.ewbValidUntil,
      )
      await errand.keep(async (papers, books) => {
        await moveEway(books, papers, validUntil, change)
        return { action: 'ewayVehicle' }
      })
    },
  })
}

export function extendEway(
  job: Job,
  credentials: Credentials | null,
  extension: Extension,
): Promise<Carried> {
  return runErrand(job, credentials, {
    prepare(books, { document }) {
      numberOf(document)
      if (!mayExtend(document.ewbValidUntil, books.now))
        throw invalid(
          'notExtendable',
          say('An e-way bill can be extended from 8 hours before its end to 8 hours after.'),
        )
      assertLeg(extension)
      return gstinOf(books, job, document)
    },
    async talk(errand) {
      const validUntil = await errand.session.extend(numberOf(errand.papers.document), extension)
      await errand.keep(async (papers, books) => {
        await moveEway(books, papers, validUntil, extension)
        return { action: 'ewayExtension' }
      })
    },
  })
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
    if (consignment.movement !== 'saleReturn') assertNoIrnDue(books, job, found)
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

export function typeInEway(
  job: Job,
  { ewbNo, madeOn, validTo, ...given }: TypedEway,
): Promise<Carried> {
  return atDesk(job, async (papers, books) => {
    const { document } = papers
    const consignment = await consignmentOf(books, job, document)
    const today = dayOf(books.now)
    if (madeOn > today || madeOn < consignment.date)
      throw invalid(
        'wrongDay',
        say("An e-way bill is made between the document's date and today."),
        'madeOn',
      )
    const old = await readEwayBill(books, document.ewbNo)
    if (old && !old.typed)
      throw invalid('hasEwayBill', say('This document has an e-way bill already.'), 'ewbNo')
    if (old) await releaseEway(books, papers, true)
    const madeAt = (madeOn === today ? books.now : indianMoment(madeOn)).toISOString()
    const dispatch = dispatchOf(document, { ...given, partAOnly: !validTo })
    const permit = { ewbNo, madeAt, validUntil: validTo && endOfDay(validTo) }
    await bindEway(books, papers, permit, {
      consignment,
      dispatch,
      test: job.portal.test,
      typed: true,
    })
    return { action: 'ewayTypedIn' }
  })
}
