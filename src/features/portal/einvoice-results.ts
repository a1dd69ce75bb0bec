import { verify } from 'node:crypto'

import type { Invoice } from '@textile/core/invoice'
import { say } from '@textile/core/phrase'
import { dispatchOf, type Outcome } from '@textile/core/portal'
import { invalid, Refusal } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { decodeJwt } from 'jose'
import { rows } from '../../db/sql'
import { assertIrnUsable, assertNoClash, takeIrn } from './einvoice-service'
import { atDesk, type Job } from './errand'
import { bindEway } from './eway-store'
import { irpPermit, type Permit } from './nic/nic-session'
import { readPapers } from './papers'
import type { Portal } from './portal'
import { readSigned, type Registration } from './signed-invoice'

const MAX_RESULTS = 500
/** RSA signatures of 2048, 3072 and 4096 bits in base64. Any other length was cut short in copying. */
const SIGNATURE_LENGTHS = [342, 512, 683]

interface Result {
  registration: Registration
  permit: Permit | null
}

const refuse = (code: string, phrase: ReturnType<typeof say>): Refusal =>
  invalid(code, phrase, 'text')

function orNull<Value>(read: () => Value): Value | null {
  try {
    return read()
  } catch {
    return null
  }
}

function assertSigned(token: string, { signingKeys }: Portal): void {
  const cut = token.lastIndexOf('.')
  const [signed, signature] = [Buffer.from(token.slice(0, cut)), token.slice(cut + 1)]
  if (!SIGNATURE_LENGTHS.includes(signature.length))
    throw refuse('notSigned', say('This signed QR is cut short. Copy all of it.'))
  if (
    signingKeys.length &&
    !signingKeys.some((key) => verify('sha256', signed, key, Buffer.from(signature, 'base64url')))
  )
    throw refuse('notSigned', say('This was not signed by the portal.'))
}

/** Finds the signed QRs in any text, since the website's downloads have no documented layout. */
function readResults(text: string, portal: Portal): Result[] {
  const tokens = new Set<string>()
  for (const [token] of text.matchAll(/(?<![\w.-])eyJ[\w.-]*/g))
    if (tokens.add(token).size > 2 * MAX_RESULTS)
      throw refuse(
        'tooMany',
        say('Take in at most {{max}} results at a time.', { max: MAX_RESULTS }),
      )
  const signed = [...tokens].map((token) => ({
    token,
    data: orNull(() => JSON.parse(String(decodeJwt(token).data))),
  }))
  const replies = (text.match(/\{(?=[^{}]*"SignedQRCode")[^{}]*\}/g) ?? [])
    .slice(0, 2 * MAX_RESULTS)
    .map((flat) => orNull(() => JSON.parse(flat)))

  const results = signed
    .filter(({ data }) => data?.DocNo)
    .map(({ token, data }): Result => {
      const whole =
        signed.find((other) => other.data?.ValDtls && other.data.Irn === data.Irn)?.token ?? null
      const reply = replies.find((each) => each?.SignedQRCode === token)
      const registration = orNull(() => readSigned(token, whole))
      if (!registration) throw refuse('notSigned', say('This was not signed by the portal.'))
      for (const each of whole ? [token, whole] : [token]) assertSigned(each, portal)
      if (registration.test && !portal.test)
        throw refuse(
          'testResult',
          say('This IRN is from a test portal, and cannot go into real books.'),
        )
      registration.ackNo ??= reply?.AckNo ? String(reply.AckNo) : null
      registration.cancelled = reply?.Status === 'CNL'
      return { registration, permit: orNull(() => irpPermit.parse(reply)) }
    })
  if (results.length) return results
  throw refuse(
    'noResult',
    say("No signed QR was found. Use the portal's signed JSON, or paste the whole text of the QR."),
  )
}

async function takeResult(job: Job<Invoice>, { registration, permit }: Result): Promise<Invoice> {
  await atDesk(job, async (papers, books) => {
    const { document } = papers
    if (document.status !== 'posted')
      throw invalid(
        'cancelled',
        say(
          'This bill is cancelled in the books. If its IRN is active, cancel that on the portal.',
        ),
      )
    assertIrnUsable(papers)
    const action = takeIrn(papers, registration)
    const consignment = await job.consignor.consignment(books, document)
    if (action === 'einvoice' && permit && consignment && !document.ewbNo) {
      const made = {
        consignment,
        dispatch: dispatchOf(document),
        test: registration.test,
        typed: true,
      }
      await bindEway(books, papers, permit, made)
    }
    return { action }
  })
  const papers = await readPapers(job.access, job.consignor.kind, job.id)
  assertIrnUsable(papers)
  assertNoClash(papers)
  return papers.document
}

export async function takeOneResult(
  job: Job<Invoice>,
  text: string,
  ackNo: string | null,
): Promise<Invoice> {
  const { document } = await readPapers(job.access, job.consignor.kind, job.id)
  const results = readResults(text, job.portal)
  const result = results.find(
    ({ registration }) => registration.number.toUpperCase() === document.number?.toUpperCase(),
  )
  if (!result)
    throw refuse(
      'otherDocument',
      say('This IRN belongs to {{number}}, or to another company.', {
        number: results[0]?.registration.number ?? '',
      }),
    )
  result.registration.ackNo ??= ackNo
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

export async function takeResults(job: Job<Invoice>, text: string): Promise<Outcome[]> {
  const { db, companyId } = job.access
  const results = readResults(text, job.portal)
  const numbers = results.map(({ registration }) => registration.number.toUpperCase())
  const bills = await rows<{ id: string; number: string; date: string }>(
    db,
    sql`select id, upper(number) as number, date from invoices
      where company_id = ${companyId} and kind = 'sale' and upper(number) = any(${sql.param(numbers)}::text[])`,
  )
  const outcomes: Outcome[] = []
  for (const result of results) {
    const { number, figures } = result.registration
    // A prefix without the year repeats its numbers every year.
    const namesakes = bills.filter((bill) => bill.number === number.toUpperCase())
    const id = (namesakes.find(({ date }) => date === figures.date) ?? namesakes[0])?.id ?? null
    outcomes.push(
      await outcomeOf(id, number, async () => {
        if (!id)
          throw invalid('unknownBill', say("No bill of this number is in the company's books."))
        await takeResult({ ...job, id }, result)
      }),
    )
  }
  return outcomes
}
