import { label, say, type Phrase } from '@textile/core/phrase'
import { Refusal } from '@textile/core/refusal'
import { MEANINGS } from './error-meanings'

/** A request that certainly changed nothing on the portal. Any other failure leaves a doubt. */
export class NotDone extends Refusal {}

export interface PortalError {
  code: string
  message: string
}

/** What a refused request was about, so that the refusal can name a field. */
export interface Subject {
  hsns?: string[]
  /** The party supplies, and the company receives. */
  inward?: boolean
  /** Whose address the goods leave from and go to, where not the two firms' own. */
  start?: string
  end?: string
}

/** After these the portal holds the document, or may, though it gave no number. */
const MAY_HOLD = ['2295', '2283', '240', '813']

/** A meaning's field, as this document names it. */
export function fieldOf(field: string, { inward, start, end }: Subject = {}): string {
  const [from, to] = inward ? ['party', 'company'] : ['company', 'party']
  const owners: Record<string, string> = { from, to, start: start ?? from, end: end ?? to }
  return field.replace(/^\w+(?=\.)/, (owner) => owners[owner] ?? owner)
}

export function refusalFor({ code, message }: PortalError, subject: Subject = {}): Refusal {
  const meaning = MEANINGS.find(([codes]) => codes.split(' ').includes(code))
  const [, field, sentence = label('The portal refused this. ({{said}})')] = meaning ?? []
  const serial = /Sl\.? ?No\.? ?(\d+)/i.exec(message)?.[1]
  const { hsns = [] } = subject
  const line = serial ? Number(serial) - 1 : hsns.findIndex((hsn) => message.includes(hsn))
  const phrase: Phrase = say(sentence, {
    said: [code, message.slice(0, 300)].filter(Boolean).join(': '),
  })
  const extra = {
    field: field ? fieldOf(field, subject).replace('#', String(Math.max(line, 0))) : undefined,
    details: { portalCode: code },
  }
  return new (MAY_HOLD.includes(code) ? Refusal : NotDone)(422, 'portalRefused', phrase, extra)
}

export function unreachable(): NotDone {
  return new NotDone(
    502,
    'portalUnreachable',
    say('The portal cannot be reached, and nothing was sent. Try again later.'),
  )
}

export function silent(): Refusal {
  return new Refusal(
    504,
    'portalSilent',
    say(
      'The portal did not answer, and may have done this already. Try again: nothing is made twice.',
    ),
  )
}
