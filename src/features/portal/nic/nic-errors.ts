import { label, say, type Phrase } from '@textile/core/phrase'
import { Refusal } from '@textile/core/refusal'

/** A request that certainly changed nothing on the portal. Any other failure leaves a doubt. */
export class NotDone extends Refusal {}

export interface PortalError {
  code: string
  message: string
}

type Meaning = [codes: string, field: string | null, sentence: string]

/** The invoice portal's codes have four digits and the e-way portal's three. `#` is a line's place. */
export const MEANINGS: Meaning[] = [
  [
    '1008 1017 1019 108',
    'credentials.password',
    label('The portal does not accept this API user name and password. ({{said}})'),
  ],
  [
    '1015',
    'credentials.username',
    label("This API user does not belong to the company's GSTIN. ({{said}})"),
  ],
  [
    '1010 110',
    null,
    label(
      "The portal does not accept this server's client id. Tell whoever runs the server. ({{said}})",
    ),
  ],
  [
    '2176 282 283',
    'lines.#.hsn',
    label('The portal does not accept this HSN code. Mend it on the item. ({{said}})'),
  ],
  ['2177', 'lines.#.unit', label('The portal does not accept the unit of this item. ({{said}})')],
  ['2240', 'lines.#.gstRate', label('The portal does not accept this GST rate. ({{said}})')],
  [
    '2192 2193 2194 2227 2234 2235 2182 2183 2184 2185 2189 620',
    'lines.#.rate',
    label("The portal's arithmetic differs from the bill's. ({{said}})"),
  ],
  [
    '2243 2172 2174',
    'placeOfSupply',
    label('The place of supply does not fit the tax on this bill. ({{said}})'),
  ],
  [
    '3028 3029 2211 2212 2265',
    'party.gstin',
    label(
      "The portal does not accept the party's GSTIN. Check that it is right and active. ({{said}})",
    ),
  ],
  [
    '2258 359 360',
    'company.gstin',
    label("The company's GSTIN does not fit this document. ({{said}})"),
  ],
  [
    '3039 3038 2244 437',
    'party.pin',
    label('A PIN code does not fit its state. Mend the address. ({{said}})'),
  ],
  [
    '436',
    'company.pin',
    label("The sender's PIN code does not fit its state. Mend the address. ({{said}})"),
  ],
  [
    '2305',
    'date',
    label('The portal takes no document over 30 days old from this company. ({{said}})'),
  ],
  ['2163 820', 'date', label('The portal does not accept the date of this document. ({{said}})')],
  ['2173', 'lines', label('The portal takes at most 1,000 lines. ({{said}})')],
  [
    '4011 4014 225',
    'vehicleNo',
    label('The portal does not accept this vehicle number. ({{said}})'),
  ],
  [
    '4013 4029 4030 702',
    'distanceKm',
    label(
      "The distance must be within 10% of the portal's own figure for these PIN codes. ({{said}})",
    ),
  ],
  [
    '4019 619',
    'transporterId',
    label("Without a vehicle the portal needs the transporter's ID. ({{said}})"),
  ],
  ['4010 205', null, label('The portal makes no e-way bill for this kind of document. ({{said}})')],
  [
    '720',
    null,
    label('Generate the e-invoice first: this e-way bill is made from its IRN. ({{said}})'),
  ],
  [
    '715 716',
    null,
    label(
      'E-way bills are blocked for a GSTIN on this document until its returns are filed. ({{said}})',
    ),
  ],
  [
    '2270 315',
    null,
    label('More than 24 hours have passed, so the portal will not cancel it. ({{said}})'),
  ],
  [
    '2230',
    null,
    label(
      'An e-way bill for this IRN is still active on the portal. Cancel that first. ({{said}})',
    ),
  ],
  [
    '316',
    null,
    label('An officer has checked this e-way bill, so it cannot be cancelled. ({{said}})'),
  ],
  ['311', null, label('This e-way bill has expired. ({{said}})')],
  ['312', null, label('This e-way bill is cancelled on the portal. ({{said}})')],
  [
    '382 821',
    null,
    label(
      'An e-way bill can be extended only within 8 hours of its end, for 360 days in all. ({{said}})',
    ),
  ],
  [
    '2278',
    null,
    label(
      'The IRN of this number was cancelled, and a number is never used again. Cancel this bill and make a new one. ({{said}})',
    ),
  ],
  [
    '2295',
    null,
    label(
      'This document is registered on another invoice portal. Take its signed QR from there. ({{said}})',
    ),
  ],
  [
    '2283',
    null,
    label(
      'The portal no longer gives this IRN over its API. Take its signed QR from the website. ({{said}})',
    ),
  ],
]

/** Refusals which say that the document is registered, though we may not know its IRN. */
const HELD = ['2295', '2283']

export function refusalFor({ code, message }: PortalError, hsns: string[] = []): Refusal {
  const meaning = MEANINGS.find(([codes]) => codes.split(' ').includes(code))
  const [, field, sentence = label('The portal refused this. ({{said}})')] = meaning ?? []
  const serial = /Sl\.? ?No\.? ?(\d+)/i.exec(message)?.[1]
  const line = serial ? Number(serial) - 1 : hsns.findIndex((hsn) => message.includes(hsn))
  const phrase: Phrase = say(sentence, {
    said: [code, message.slice(0, 300)].filter(Boolean).join(': '),
  })
  const extra = {
    field: field?.replace('#', String(Math.max(line, 0))),
    details: { portalCode: code },
  }
  return new (HELD.includes(code) ? Refusal : NotDone)(422, 'portalRefused', phrase, extra)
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
