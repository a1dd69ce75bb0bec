import type { Invoice } from '@textile/core/invoice'
import { say } from '@textile/core/phrase'
import {
  dispatchOf,
  ewayNumber,
  usualValidity,
  type Outcome,
  type SignedResult,
} from '@textile/core/portal'
import { invalid, Refusal } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { assertRight, type Books } from '../../books/books'
import { rows } from '../../db/sql'
import { assertNoClash, takeIrn } from './einvoice-service'
import { atDesk, type Job } from './errand'
import { bindEway } from './eway-store'
import { irpPermit } from './nic/nic-replies'
import { assertIrnUsable, readPapers, type Papers } from './papers'
import type { TrustedKey } from './signatures'
import { readSigned, type Registration } from './signed-invoice'
import { badResult, orNull, resultsIn, type RawResult } from './signed-results'
import { signatureOn, trustedKeys } from './signing-keys'

/** RSA signatures of 2048, 3072 and 4096 bits in base64. Any other length was cut short in copying. */
const SIGNATURE_LENGTHS = [342, 512, 683]

interface Result {
  registration: Registration
  reply: RawResult['reply']
  verified: boolean
}

const cutShort = (): Refusal =>
  badResult('notSigned', say('This signed QR is cut short. Copy all of it.'))

function checked(
  { portal, access }: Job<Invoice>,
  { signedQr, signedInvoice, reply }: RawResult,
  keys: TrustedKey[],
  { acceptUnchecked }: SignedResult,
): Result {
  const notSigned = badResult('notSigned', say('This was not signed by the portal.'))
  if (!SIGNATURE_LENGTHS.includes(signedQr.split('.')[2]?.length ?? 0)) throw cutShort()
  const registration = orNull(() => readSigned(signedQr, signedInvoice))
  if (!registration) throw notSigned
  if (registration.test && !portal.test)
    throw badResult(
      'testResult',
      say('This IRN is from a test portal, and cannot go into real books.'),
    )
  const signature = signatureOn(registration, keys)
  if (signature === 'wrong') throw notSigned
  if (signature === 'notChecked') {
    if (!acceptUnchecked)
      throw badResult(
        'unknownKey',
        say(
          "This was signed with a key that the app does not have. An owner can add the portal's new key, or accept the result unchecked.",
        ),
      )
    assertRight(access.membership, 'owner')
  }
  registration.ackNo ??= /^\d{15,20}$/.exec(String(reply.AckNo))?.[0] ?? null
  registration.cancelled = /^(CNL|cancel)/i.test(String(reply.Status))
  return { registration, reply, verified: signature === 'verified' }
}

/** A spreadsheet gives only the number of an e-way bill, which was made with the IRN and as the bill asked. */
async function takeEway(
  books: Books,
  job: Job<Invoice>,
  papers: Papers<Invoice>,
  { registration: { ackDate, test }, reply }: Result,
): Promise<void> {
  const { document } = papers
  const ewbNo = ewayNumber.safeParse(String(reply.EwbNo)).data
  const consignment = await job.consignor.consignment(books, document)
  if (!ewbNo || !consignment || document.ewbNo) return
  const dispatch = dispatchOf(document)
  const permit = orNull(() => irpPermit.parse(reply)) ?? {
    ewbNo,
    madeAt: ackDate,
    validUntil: usualValidity(ackDate, dispatch),
  }
  await bindEway(books, papers, permit, { consignment, dispatch, test, typed: true })
}

async function takeResult(job: Job<Invoice>, result: Result): Promise<Invoice> {
  await atDesk(job, async (papers, books) => {
    if (papers.document.status !== 'posted')
      throw invalid(
        'cancelled',
        say(
          'This bill is cancelled in the books. If its IRN is active, cancel that on the portal.',
        ),
      )
    assertIrnUsable(papers)
    const action = takeIrn(papers, result.registration)
    if (action !== 'einvoice') return { action }
    await takeEway(books, job, papers, result)
    return { action: result.verified ? action : 'einvoiceUnchecked' }
  })
  const papers = await readPapers(job.access, job.consignor.kind, job.id)
  assertIrnUsable(papers)
  assertNoClash(papers)
  // The spreadsheet's column for the number also holds the reason why there is none.
  const said = String(result.reply.EwbNo ?? '').slice(0, 300)
  if (/\d\d|[a-z]{5}/i.test(said) && !papers.document.ewbNo)
    throw invalid(
      'noEwayBill',
      say('The IRN is on the bill, but no e-way bill came with it. ({{said}})', { said }),
    )
  return papers.document
}

export async function takeOneResult(job: Job<Invoice>, given: SignedResult): Promise<Invoice> {
  const { document } = await readPapers(job.access, job.consignor.kind, job.id)
  const results = resultsIn(given.text)
  const raw = results.find(({ number }) => number.toUpperCase() === document.number?.toUpperCase())
  if (!raw) {
    const { number } = results.find((each) => !each.number) ?? results[0] ?? {}
    if (!number) throw cutShort()
    throw badResult(
      'otherDocument',
      say('This IRN belongs to {{number}}, or to another company.', { number }),
    )
  }
  const result = checked(job, raw, await trustedKeys(job.access, job.portal), given)
  result.registration.ackNo ??= given.ackNo
  return takeResult(job, result)
}

/** Runs one document's step, and reports its refusal instead of throwing it. */
export async function outcomeOf(
  id: string | null,
  number: string,
  step: () => Promise<unknown>,
): Promise<Outcome> {
  try {
    await step()
    return { id, number, refusal: null }
  } catch (error) {
    if (error instanceof Refusal) return { id, number, refusal: error.body }
    throw error
  }
}

/** Each result stands alone: one that is refused holds up no other. */
export async function takeResults(job: Job<Invoice>, given: SignedResult): Promise<Outcome[]> {
  const { db, companyId } = job.access
  const results = resultsIn(given.text)
  const keys = await trustedKeys(job.access, job.portal)
  const numbers = results.map(({ number }) => number.toUpperCase().replaceAll('\0', ''))
  const bills = await rows<{ id: string; number: string; date: string }>(
    db,
    sql`select id, upper(number) as number, date from invoices where company_id = ${companyId}
      and (kind = 'sale' or reverse_charge) and upper(number) = any(${sql.param(numbers)}::text[])`,
  )
  const outcomes: Outcome[] = []
  for (const raw of results) {
    const signedOn = orNull(() => readSigned(raw.signedQr, null))?.figures.date
    // A prefix without the year repeats its numbers every year.
    const namesakes = bills.filter((bill) => bill.number === raw.number.toUpperCase())
    const id = (namesakes.find(({ date }) => date === signedOn) ?? namesakes[0])?.id ?? null
    outcomes.push(
      await outcomeOf(id, raw.number, async () => {
        const result = checked(job, raw, keys, given)
        if (!id)
          throw invalid('unknownBill', say("No bill of this number is in the company's books."))
        await takeResult({ ...job, id }, result)
      }),
    )
  }
  return outcomes
}
