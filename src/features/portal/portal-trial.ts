import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import type { Company } from '@textile/core/company'
import { invoiceConsignment, type Consignment } from '@textile/core/consignment'
import { dayOf } from '@textile/core/dates'
import { MAX_KM } from '@textile/core/eway-rules'
import * as field from '@textile/core/fields'
import { invoiceInput, type Invoice } from '@textile/core/invoice'
import { drawUpInvoice } from '@textile/core/invoice-draw-up'
import { itemInput } from '@textile/core/item'
import type { Letterhead, PartyInput } from '@textile/core/party'
import { label } from '@textile/core/phrase'
import { dispatchInput, vehicleChangeInput } from '@textile/core/portal'
import { sameFigures } from '@textile/core/portal-figures'
import { z } from 'zod'
import { parseEnv, readSettings, type Env } from '../../settings'
import { einvoicePayload, expectedIrn, invoiceFigures } from './einvoice-payload'
import { irpCarriage } from './eway-payload'
import type { PortalSession } from './nic/nic-session'
import { Portal } from './portal'
import { SHIPPED_KEYS } from './signatures'
import { signatureOn } from './signing-keys'

/** A sandbox's GSTINs often fail the check character, so only their shape is asked. */
const gstin = field.matching(
  /^\d{2}[A-Z0-9]{13}$/,
  label('A GSTIN has 15 characters, like 24AAQCA8719H1ZC.'),
)

const trialSettings = z.object({
  PORTAL_USERNAME: field.text(50),
  PORTAL_PASSWORD: z.string().min(1),
  gstin,
  pin: field.pin,
  'buyer-gstin': gstin,
  'buyer-pin': field.pin,
  km: field.count(MAX_KM, 1),
})
type Trial = z.output<typeof trialSettings>

const FLAGS = ['gstin', 'pin', 'buyer-gstin', 'buyer-pin', 'km']
const REASON = 'dataEntry'

/** 300 m at ₹200, under a number of its own each time. It is in nobody's books. */
function trialBill(trial: Trial, now: Date): Invoice {
  const firm = (name: string, number: string, pin: string): Letterhead => ({
    ...{ name, gstin: number, stateCode: number.slice(0, 2), pin },
    ...{ address: '1 Market Road', city: 'Trial town', phone: null },
  })
  const buyer = firm('Trial buyer', trial['buyer-gstin'], trial['buyer-pin'])
  const input = invoiceInput.parse({
    ...{ kind: 'sale', date: dayOf(now), partyId: randomUUID() },
    lines: [{ itemId: randomUUID(), qty: '300', rate: '200' }],
  })
  const drawn = drawUpInvoice(input, {
    company: firm('Trial seller', trial.gstin, trial.pin) as Company,
    party: { ...buyer, registration: 'regular', creditDays: 0 } as PartyInput,
    itemOf: () => itemInput.parse({ name: 'Cloth', hsn: '540752', unit: 'm', gstRate: '5' }),
    ...{ before: null, bill: null, newLineId: randomUUID },
  })
  return { ...drawn, number: `TRIAL/${now.getTime().toString(36).toUpperCase()}` } as Invoice
}

async function tryBill(portal: Portal, trial: Trial, print: (line: string) => void): Promise<void> {
  const credentials = { username: trial.PORTAL_USERNAME, password: trial.PORTAL_PASSWORD }
  async function step<Answer>(
    name: string,
    work: (session: PortalSession) => Promise<Answer>,
    told: (answer: Answer) => string | false | null | undefined,
  ): Promise<Answer> {
    const answer = await work(portal.dial('trial', trial.gstin, credentials)).catch(
      (error: Error) => {
        throw new Error(`${name}: failed. ${error.message}`)
      },
    )
    const result = told(answer)
    if (!result) throw new Error(`${name}: failed. The portal's answer is not as it should be.`)
    print(`${name}: ${result}`)
    return answer
  }

  const bill = trialBill(trial, new Date())
  const payload = einvoicePayload(bill, {
    version: portal.schemaVersion,
    dispatchFrom: null,
    against: null,
  })
  const keys = (): typeof SHIPPED_KEYS => [...SHIPPED_KEYS, ...portal.signingKeys]
  const { irn } = await step(
    `IRN for ${bill.number}`,
    (session) => session.generateIrn(payload, expectedIrn(bill), {}),
    (found) =>
      sameFigures(found.figures, invoiceFigures(bill)) &&
      `${found.irn}, signature ${signatureOn(found, keys()) === 'verified' ? 'verified' : 'not verified'}`,
  )
  const dispatch = dispatchInput.parse({ vehicleNo: 'GJ05AB1234', distanceKm: trial.km })
  const carriage = irpCarriage(invoiceConsignment(bill) as Consignment, dispatch)
  const { ewbNo } = await step(
    'E-way bill',
    (session) => session.generateEwayByIrn(irn, carriage),
    (made) => made.validUntil && `${made.ewbNo}, valid until ${made.validUntil}`,
  )
  const { city: place, stateCode } = bill.company
  const change = vehicleChangeInput.parse({ vehicleNo: 'GJ05CD5678', place, stateCode })
  // Each change is read back, which proves the look-ups that recovery rests on.
  await step(
    'Vehicle change',
    (session) => session.changeVehicle(ewbNo, change, false).then(() => session.findEway(ewbNo)),
    ({ found }) => found?.leg?.vehicleNo === change.vehicleNo && change.vehicleNo,
  )
  await step(
    'E-way bill cancellation',
    (session) => session.cancelEway(ewbNo, REASON).then(() => session.findEway(ewbNo)),
    ({ found }) => found?.cancelled && 'done',
  )
  await step(
    'IRN cancellation',
    (session) => session.cancelIrn(irn, REASON).then(() => session.findIrn(irn)),
    (found) => found?.cancelled && 'done',
  )
}

/** Takes a made-up bill through both portals, to prove the adapter on a sandbox. It opens no books. */
export async function portalTrialCommand(
  env: Env,
  args: string[],
  print: (line: string) => void = console.log,
): Promise<void> {
  const settings = readSettings(env)
  // The government's own addresses are live, whatever the mode is said to be.
  const isLive = [env.IRP_URL, env.EWAY_URL].some((url) =>
    /^https:\/\/[^/]*gst\.gov\.in\b/i.test(url ?? ''),
  )
  if (settings.PORTAL !== 'stand-in' && (!settings.PORTAL || env.NIC_MODE !== 'sandbox' || isLive))
    throw new Error(
      'A trial never goes to the live portal. Set PORTAL=nic, NIC_MODE=sandbox and the sandbox’s addresses.',
    )
  const options = Object.fromEntries(FLAGS.map((flag) => [flag, { type: 'string' as const }]))
  const trial = parseEnv(trialSettings, { ...env, ...(parseArgs({ args, options }).values as Env) })
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'portal-trial-'))
  try {
    await tryBill(
      new Portal({ settings: { ...settings, DATA_DIR }, now: () => new Date() }),
      trial,
      print,
    )
  } finally {
    await rm(DATA_DIR, { recursive: true })
  }
}
