import type { Right } from '@textile/core/access'
import type { Carried } from '@textile/core/consignment'
import { optional } from '@textile/core/fields'
import {
  cancellationInput,
  credentialsInput,
  dispatchInput,
  extensionInput,
  gstinChoiceInput,
  signedResultInput,
  typedEwayInput,
  uploadInput,
  vehicleChangeInput,
  type Outcome,
  type Upload,
} from '@textile/core/portal'
import { notFound } from '@textile/core/refusal'
import { z } from 'zod'
import type { Api, MemberCall } from '../../http/api'
import type { Feature } from '../feature'
import { issueConsignments, receiptConsignments } from '../job-work/challan-consignment'
import { issueKind } from '../job-work/issues-service'
import { receiptKind } from '../job-work/receipts-service'
import { cancelInvoice } from './cancel-service'
import { outcomeOf, takeOneResult, takeResults } from './einvoice-results'
import { generateIrn, irnForUpload, restoreRegistered } from './einvoice-service'
import { explained, type Job } from './errand'
import { changeVehicle, extendEway } from './eway-en-route'
import { ewayUploadFile } from './eway-payload'
import { cancelEway, ewayForUpload, generateEway } from './eway-service'
import { typeInEway } from './eway-typed'
import { chooseGstin } from './gstin-change'
import { invoiceConsignor } from './invoice-consignor'
import { challanConsignor, type ChallanConsignor, type Consignor } from './papers'
import { Portal } from './portal'
import { homeOf, readDesk } from './portal-desk'
import { busyWatcher, checkWithPortal, disown, readStatus } from './portal-status'
import { keyAlerts, signingKeyKind } from './signing-keys'
import { mishapInput } from './stand-in/stand-in'

const CHALLANS: ChallanConsignor[] = [
  challanConsignor(issueKind, issueConsignments),
  challanConsignor(receiptKind, receiptConsignments),
]
const CONSIGNORS: Consignor[] = [invoiceConsignor, ...CHALLANS]

const signIn = z.object({ credentials: optional(credentialsInput) })
const RESULT_MEGABYTES = 10

type DocumentRoute<Doc extends Carried> = <Body>(
  method: 'get' | 'post',
  path: string,
  route: { summary: string; right: Right; body?: z.ZodType<Body>; megabytes?: number },
  work: (job: Job<Doc>, body: Body) => unknown,
) => void

/**
 * No route here is an `api.write`: that stores a hash of the request, password and all, and holds
 * the company's lock throughout. Each is safe to repeat without a key.
 */
function documentRoutes<Doc extends Carried>(
  api: Api,
  portal: Portal,
  consignor: Consignor<Doc>,
): DocumentRoute<Doc> {
  const { kind } = consignor
  return (method, path, route, work) =>
    api.member(
      method,
      `/${kind.path}/:id/${path}`,
      { ...route, of: kind },
      ({ id, access, write, body }) => {
        const job = { id, access, write, portal, consignor }
        return explained(job, () => work(job, body))
      },
    )
}

function mountEwayBills(api: Api, portal: Portal, consignor: Consignor): void {
  const route = documentRoutes(api, portal, consignor)
  const right = 'canAdd'
  route('get', 'portal', { summary: 'How it stands with the portal', right: 'member' }, readStatus)
  route(
    'post',
    'portal/check',
    { summary: 'Ask the portal how it stands', right, body: signIn },
    (job, body) => checkWithPortal(job, body.credentials),
  )
  route(
    'post',
    'portal/not-uploaded',
    { summary: 'Say that it never reached the portal', right },
    disown,
  )
  route(
    'post',
    'ewaybill',
    { summary: 'Generate its e-way bill', right, body: signIn.extend(dispatchInput.shape) },
    (job, { credentials, ...dispatch }) => generateEway(job, credentials, dispatch),
  )
  route(
    'post',
    'ewaybill/vehicle',
    { summary: 'Add or change the vehicle', right, body: signIn.extend(vehicleChangeInput.shape) },
    (job, { credentials, ...change }) => changeVehicle(job, credentials, change),
  )
  route(
    'post',
    'ewaybill/extend',
    { summary: 'Extend its e-way bill', right, body: signIn.extend(extensionInput.shape) },
    (job, { credentials, ...extension }) => extendEway(job, credentials, extension),
  )
  route(
    'post',
    'ewaybill/cancel',
    {
      summary: 'Cancel its e-way bill alone',
      right: 'canDelete',
      body: signIn.extend(cancellationInput.shape),
    },
    (job, { credentials, ...cancellation }) => cancelEway(job, credentials, cancellation),
  )
  route(
    'post',
    'ewaybill/upload',
    { summary: 'Its e-way bill as an upload file', right, body: dispatchInput },
    async (job, dispatch) => ewayUploadFile([await ewayForUpload(job, dispatch)]),
  )
  route(
    'post',
    'ewaybill/typed',
    { summary: 'Type in an e-way bill made elsewhere', right, body: typedEwayInput },
    typeInEway,
  )
}

function mountEinvoices(api: Api, portal: Portal): void {
  const route = documentRoutes(api, portal, invoiceConsignor)
  const right = 'canAdd'
  route(
    'post',
    'einvoice',
    {
      summary: 'Generate its IRN, and its e-way bill if asked',
      right,
      body: signIn.extend({ ewayBill: optional(dispatchInput) }),
    },
    (job, { credentials, ewayBill }) => generateIrn(job, credentials, ewayBill),
  )
  route(
    'get',
    'einvoice/upload',
    { summary: 'Its e-invoice as an upload file', right },
    async (job) => [await irnForUpload(job)],
  )
  route(
    'post',
    'einvoice/upload',
    { summary: 'Its e-invoice and e-way bill as one upload file', right, body: dispatchInput },
    async (job, dispatch) => [await irnForUpload(job, dispatch)],
  )
  route(
    'post',
    'einvoice/result',
    {
      summary: 'Take in its signed JSON or QR',
      right,
      body: signedResultInput,
      megabytes: RESULT_MEGABYTES,
    },
    takeOneResult,
  )
  route(
    'post',
    'gstin',
    {
      summary: 'Take a GSTIN that has changed, or keep the billed one',
      right: 'canEdit',
      body: gstinChoiceInput,
    },
    (job, { use }) => chooseGstin(job, use),
  )
  route(
    'post',
    'einvoice/restore',
    { summary: 'Go back to the registered figures', right: 'canEdit' },
    restoreRegistered,
  )
  route(
    'post',
    'cancel',
    {
      summary: 'Cancel on the portal and in the books',
      right: 'canDelete',
      body: signIn.extend(cancellationInput.shape),
    },
    (job, { credentials, ...cancellation }) => cancelInvoice(job, credentials, cancellation),
  )
}

/** One file for many documents. One that cannot go in is reported, and holds up no other. */
async function gather(
  portal: Portal,
  { access, write, body }: MemberCall<z.output<typeof uploadInput>, unknown>,
  consignors: Consignor[],
  entryOf: (job: Job) => Promise<object>,
): Promise<{ entries: object[]; outcomes: Outcome[] }> {
  const [entries, outcomes] = [[] as object[], [] as Outcome[]]
  for (const [id, path] of new Map(body.documents.map((each) => [each.id, each.path]))) {
    const consignor = consignors.find(({ kind }) => kind.path === path)
    const [document] = (await consignor?.kind.read(access.db, access.companyId, [id])) ?? []
    const number = (document && consignor?.kind.describe(document).label) ?? ''
    outcomes.push(
      await outcomeOf(id, number, async () => {
        if (!consignor) throw notFound()
        const job = { id, access, write, portal, consignor }
        entries.push(await explained(job, () => entryOf(job)))
      }),
    )
  }
  return { entries, outcomes }
}

function mountDesk(api: Api, portal: Portal): void {
  const right = 'canAdd'
  api.member(
    'get',
    '/companies/:id/portal',
    { summary: 'What waits for the portal', right: 'member' },
    async ({ access }) => ({
      portal: portal.kind,
      ...(await readDesk(access, invoiceConsignor, CHALLANS)),
    }),
  )
  api.member(
    'post',
    '/companies/:id/einvoice/upload',
    { summary: 'Many e-invoices as one upload file', right, body: uploadInput },
    async (call): Promise<Upload> => {
      const { entries, outcomes } = await gather(portal, call, [invoiceConsignor], (job) =>
        irnForUpload({ ...job, consignor: invoiceConsignor }),
      )
      return { file: entries.length ? entries : null, outcomes }
    },
  )
  api.member(
    'post',
    '/companies/:id/ewaybill/upload',
    { summary: 'Many e-way bills as one upload file', right, body: uploadInput },
    async (call): Promise<Upload> => {
      const { entries, outcomes } = await gather(portal, call, CONSIGNORS, async (job) =>
        ewayForUpload(job, (await readStatus(job)).dispatch),
      )
      return { file: entries.length ? ewayUploadFile(entries) : null, outcomes }
    },
  )
  api.member(
    'post',
    '/companies/:id/einvoice/results',
    {
      summary: 'Take in signed results for many bills',
      right,
      body: signedResultInput,
      megabytes: RESULT_MEGABYTES,
    },
    async ({ id, access, write, body }) => ({
      outcomes: await takeResults({ id, access, write, portal, consignor: invoiceConsignor }, body),
    }),
  )
}

function routes(api: Api): void {
  const portal = new Portal(api.services)
  mountEinvoices(api, portal)
  for (const consignor of CONSIGNORS) mountEwayBills(api, portal, consignor)
  mountDesk(api, portal)
  if (portal.kind !== 'stand-in') return
  api.open(
    'post',
    '/stand-in/next',
    { summary: 'Make the stand-in fail the next request', body: mishapInput },
    ({ body }) => {
      portal.nextMishap = body
      return body
    },
  )
}

export const portalFeature: Feature = {
  routes,
  records: [signingKeyKind],
  watchers: CONSIGNORS.map(busyWatcher),
  async home(access) {
    const home = homeOf(await readDesk(access, invoiceConsignor, CHALLANS))
    return { ...home, alerts: [...home.alerts, ...(await keyAlerts(access))] }
  },
}
