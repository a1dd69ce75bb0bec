import { dayOf } from '@textile/core/dates'
import { ewayNeed, haulOf } from '@textile/core/eway-rules'
import { invoiceInput, type Invoice } from '@textile/core/invoice'
import { say } from '@textile/core/phrase'
import { dispatchOf, pastLookUp, type Credentials, type Dispatch } from '@textile/core/portal'
import { sameFigures, type Figures } from '@textile/core/portal-figures'
import { invalid } from '@textile/core/refusal'
import type { Access, Books } from '../../books/books'
import { readRecord, updateRecord } from '../../books/records'
import { invoiceKind } from '../invoices/invoices-service'
import { ownFigures } from '../statutory/statutory-service'
import { assertRegistrable, einvoicePayload, expectedIrn, invoiceFigures } from './einvoice-payload'
import { addDoubt, runErrand, type Errand, type Job } from './errand'
import { assertShippable, irpCarriage, travelsOnIrn } from './eway-payload'
import { obtainEway, prepareEway } from './eway-service'
import { takeTransport } from './eway-store'
import { dispatchPlace, invoiceConsignor } from './invoice-consignor'
import { recopy } from './invoice-refresh'
import { amendPapers, assertIdle, assertIrnUsable, readPapers, settle, type Papers } from './papers'
import { assertAddress } from './portal-format'
import type { SentVersion } from './portal-tables'
import { signedDocument, type Registration } from './signed-invoice'
import { signatureOn, trustedKeys } from './signing-keys'

/** A QR says little of the goods, so they are taken from the one version that it can stand for. */
function withGoodsSent(signed: Figures, sent: SentVersion[]): Figures {
  if (signed.goods) return signed
  const [version, another] = sent.filter(({ figures }) => sameFigures(signed, figures))
  if (another)
    throw invalid(
      'goodsUnknown',
      say(
        'This bill was sent twice with different details, and a QR does not tell which was registered. Take in the signed JSON.',
      ),
      'text',
    )
  return { ...version?.figures, ...signed }
}

/** Binds an IRN only if the portal signed this very bill. Gives the audit trail's name for what happened. */
export function takeIrn({ document, state }: Papers<Invoice>, found: Registration): string {
  if (signedDocument(found.signedQr) !== expectedIrn(document))
    throw invalid(
      'otherDocument',
      say('This IRN belongs to {{number}}, or to another company.', { number: found.number }),
    )
  if (found.cancelled) {
    Object.assign(state, { irnCancelled: true, otherIrn: null })
    settle(state, 'irn')
    return 'irnCancel'
  }
  const figures = withGoodsSent(found.figures, state.sent)
  if (!sameFigures(figures, invoiceFigures(document))) {
    if (document.irn) throw invalid('hasIrn', say('This bill has an IRN already.'))
    state.otherIrn = { ...found, figures }
    // The portal holds something, so the bill must stay flagged until that is cleared up.
    if (!state.doubts.some(({ about }) => about === 'irn'))
      state.doubts.push({ about: 'irn', via: 'upload', at: found.ackDate })
    return 'portalClash'
  }
  const { irn, ackNo, ackDate, signedQr, signedInvoice } = found
  const held = document.signedQr === signedQr ? state.signedInvoice : null
  Object.assign(document, { irn, ackDate, signedQr, ackNo: ackNo ?? document.ackNo })
  document.portalTest = found.test || (document.portalTest && !!document.ewbNo)
  Object.assign(state, {
    signedInvoice: signedInvoice ?? held,
    otherIrn: null,
    sent: [],
  })
  settle(state, 'irn')
  return 'einvoice'
}

/** The portal's encrypted session vouches for a reply whose key we lack. The bill then shows "signature not checked". */
function keepIrn(errand: Errand<Invoice>, found: Registration): Promise<void> {
  return errand.keep(async (papers, books) => {
    if (signatureOn(found, await trustedKeys(books, errand.job.portal)) === 'wrong')
      throw invalid('notSigned', say('This was not signed by the portal.'))
    return { action: takeIrn(papers, { ...found, test: found.test || errand.session.test }) }
  })
}

/** Brings the books up to date with what the invoice portal holds. It makes nothing there. */
export async function checkIrn(errand: Errand<Invoice>): Promise<void> {
  const { document, state } = errand.papers
  if (state.irnCancelled || !(document.irn || errand.doubts('irn'))) return
  const irn = document.irn ?? state.otherIrn?.irn ?? expectedIrn(document)
  const found = (await errand.session.findIrn(irn)) ?? state.otherIrn
  if (found && (found.cancelled || !document.irn)) return keepIrn(errand, found)
  await errand.keep(({ state: kept }, { now }) => {
    kept.doubts = kept.doubts.filter((doubt) => doubt.about !== 'irn' || pastLookUp(doubt.at, now))
    return undefined
  })
}

export function assertNoClash({ state }: Papers): void {
  if (state.otherIrn)
    throw invalid(
      'irnDiffers',
      say(
        'The portal holds this number with other figures. Go back to those figures, or cancel the bill.',
      ),
    )
}

function noteSent({ document, state }: Papers<Invoice>): void {
  const figures = invoiceFigures(document)
  // Of versions with equal figures the portal kept the first.
  if (!state.sent.some((each) => sameFigures(each.figures, figures)))
    state.sent = [
      ...state.sent,
      { figures, input: invoiceInput.parse(document), party: document.party },
    ]
}

async function prepareIrn(books: Books, papers: Papers<Invoice>): Promise<Invoice> {
  assertIrnUsable(papers)
  await invoiceConsignor.refresh?.(books, papers.document)
  const invoice = await readRecord(books, invoiceKind, papers.document.id)
  assertRegistrable(invoice, dayOf(books.now))
  const mill = await dispatchPlace(books, invoice)
  if (mill) assertAddress(mill, 'dispatchFrom')
  return invoice
}

async function payloadOf(
  access: Access,
  { portal }: Job<Invoice>,
  invoice: Invoice,
): Promise<object> {
  return einvoicePayload(invoice, {
    version: portal.schemaVersion,
    dispatchFrom: await dispatchPlace(access, invoice),
    against: invoice.againstId ? await readRecord(access, invoiceKind, invoice.againstId) : null,
  })
}

async function obtainIrn(errand: Errand<Invoice>): Promise<void> {
  await checkIrn(errand)
  const { document, state } = errand.papers
  if (!document.irn && !state.otherIrn && !state.irnCancelled) {
    const payload = await payloadOf(errand.job.access, errand.job, document)
    const subject = {
      hsns: document.lines.map((line) => line.hsn),
      inward: document.kind === 'purchase',
    }
    const send = (): Promise<Registration> =>
      errand.session.generateIrn(payload, expectedIrn(document), subject)
    await keepIrn(errand, await errand.risk('irn', send, noteSent))
  }
  assertIrnUsable(errand.papers)
  assertNoClash(errand.papers)
}

/** With `ewayBill`, both in one go. The IRN is stored first, so it stands if the e-way bill is refused. */
export function generateIrn(
  job: Job<Invoice>,
  credentials: Credentials | null,
  ewayBill: Dispatch | null,
): Promise<Invoice> {
  return runErrand(job, credentials, {
    async prepare(books, papers) {
      assertIrnUsable(papers)
      const { irn, ewbNo, company } = papers.document
      if (!irn) await prepareIrn(books, papers)
      if (ewayBill && !ewbNo) await prepareEway(books, job, ewayBill)
      else if (irn) return null
      return company.gstin
    },
    async talk(errand) {
      if (!errand.papers.document.irn) await obtainIrn(errand)
      if (ewayBill && !errand.papers.document.ewbNo) await obtainEway(errand, ewayBill)
    },
  })
}

/** The transport details, if the bill needs an e-way bill and has all that it takes. */
async function carriageFor(books: Books, invoice: Invoice): Promise<object | undefined> {
  const consignment = await invoiceConsignor.consignment(books, invoice)
  if (!consignment || invoice.ewbNo || !travelsOnIrn(consignment)) return undefined
  const own = await ownFigures(books.db, books.companyId)
  if (!ewayNeed(haulOf(consignment, invoice.distanceKm), own).needed) return undefined
  try {
    assertShippable(consignment, dispatchOf(invoice), dayOf(books.now))
    return irpCarriage(consignment, dispatchOf(invoice))
  } catch {
    return undefined
  }
}

/** One bill's entry in the website's upload file. From here on the portal may hold it. */
export function irnForUpload(job: Job<Invoice>, ewayBill: Dispatch | null = null): Promise<object> {
  const { id, write } = job
  return write(async (books) => {
    const found = await readPapers(books, invoiceKind, id)
    assertIdle(found.state, books.now)
    if (found.document.irn) throw invalid('hasIrn', say('This bill has an IRN already.'))
    const invoice = await prepareIrn(books, found)
    if (ewayBill && invoice.kind === 'purchase')
      throw invalid(
        'separateFiles',
        say("A self-invoice's e-way bill needs an upload file of its own."),
      )
    const dispatch = ewayBill && dispatchOf(invoice, ewayBill)
    const EwbDtls = dispatch
      ? irpCarriage(await prepareEway(books, job, dispatch), dispatch)
      : await carriageFor(books, invoice)
    await amendPapers(books, invoiceKind, id, (papers) => {
      if (dispatch) takeTransport(papers.document, dispatch)
      addDoubt(papers, { about: 'irn', via: 'upload', at: books.now.toISOString() })
      noteSent(papers)
      return { action: 'uploadFile' }
    })
    return { ...(await payloadOf(books, job, invoice)), EwbDtls }
  })
}

export function registeredVersion({ otherIrn, sent }: Papers['state']): SentVersion | undefined {
  return sent.find(({ figures }) => otherIrn && sameFigures(otherIrn.figures, figures))
}

/** Edits the bill back to what the portal registered, and takes that IRN. */
export function restoreRegistered({ id, write }: Job<Invoice>): Promise<Invoice> {
  return write(async (books) => {
    const { document, state } = await readPapers(books, invoiceKind, id)
    const [version, found] = [registeredVersion(state), state.otherIrn]
    if (!version || !found)
      throw invalid(
        'nothingToRestore',
        say('The registered figures did not come from these books. Edit the bill to match them.'),
      )
    await updateRecord(books, invoiceKind, id, version.input, document.version)
    // What was typed does not hold the GSTIN and the HSN codes, which may have been mended since.
    const edited = await readRecord(books, invoiceKind, id)
    const party = version.party?.stateCode === edited.party.stateCode ? version.party : edited.party
    const hsns = version.figures.goods?.map(({ hsn }) => hsn)
    await recopy(books, edited, { party, hsns }, { action: 'edit' })
    const papers = await amendPapers(books, invoiceKind, id, (each) => ({
      action: takeIrn(each, found),
    }))
    assertNoClash(papers)
    return papers.document
  })
}
