import { companyInput, type Company } from '../company'
import { invoiceInput, type Invoice } from '../invoice'
import { drawUpInvoice } from '../invoice-draw-up'
import { itemInput } from '../item'
import { partyInput } from '../party'

const id = (serial: number) => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`

const ITEMS = [
  { name: 'Rayon print 14 kg', hsn: '551614', unit: 'm', gstRate: '5' },
  { name: 'Georgette 60 gm dyed', hsn: '540752', unit: 'm', gstRate: '5' },
  { name: 'Bandhani saree બાંધણી', hsn: '540754', unit: 'pcs', gstRate: '5' },
  { name: 'Printed carry bags', hsn: '392329', unit: 'kg', gstRate: '18' },
].map((item) => itemInput.parse(item))

export const sampleCompany = (changes = {}): Company => ({
  ...companyInput.parse({
    name: 'Tapi Silk Mills',
    stateCode: '24',
    fyStart: '2026-04-01',
    address: '2041, Second Floor, Millennium Textile Market, Ring Road',
    city: 'Surat',
    pin: '395002',
    phone: '9800000001',
    msmeNo: 'UDYAM-GJ-22-0012345',
    bankDetails: 'Sample Bank, Ring Road\nA/c 001234567890 · IFSC SAMP0000123',
    terms:
      '1. Interest at 18% a year is charged after the due date.\n2. Complaints must reach us within 7 days, before cutting.\n3. Subject to Surat jurisdiction.',
  }),
  gstin: '24AAACT1234F1Z5',
  id: id(1),
  companyId: id(1),
  ownerId: id(2),
  version: 1,
  ...changes,
})

/** A posted bill. A line names its item by position in ITEMS; `stored` is what the server adds. */
export function sampleInvoice({
  company = sampleCompany(),
  party = {},
  lines = [{}],
  stored = {},
  ...input
}: Record<string, unknown> & {
  company?: Company
  party?: object
  lines?: { item?: number; [field: string]: unknown }[]
  stored?: Partial<Invoice>
} = {}): Invoice {
  const buyer = partyInput.parse({
    name: 'श्री गणेश वस्त्रालय',
    type: 'customer',
    stateCode: '27',
    address: '14, Mangaldas Market, Kalbadevi Road',
    city: 'Mumbai',
    pin: '400002',
    creditDays: 30,
  })
  const typed = invoiceInput.parse({
    kind: 'sale',
    date: '2026-07-19',
    partyId: id(3),
    lines: lines.map(({ item = 0, ...line }) => ({
      itemId: id(item),
      qty: '100',
      rate: '50',
      ...line,
    })),
    ...input,
  })
  const drawn = drawUpInvoice(typed, {
    company,
    party: { ...buyer, gstin: '27AABCS5678K1Z2', registration: 'regular', ...party },
    itemOf: (itemId) => ITEMS[Number(itemId.slice(-12))],
    before: null,
    bill: null,
    newLineId: () => crypto.randomUUID(),
  })
  return {
    ...drawn,
    id: id(4),
    companyId: company.id,
    version: 1,
    number: 'INV/26-27/148',
    enteredAt: '2026-07-19T06:00:00.000Z',
    balanceDue: drawn.total,
    irn: null,
    ackNo: null,
    ackDate: null,
    signedQr: null,
    outcomeUnknown: false,
    ewbNo: null,
    ewbDate: null,
    ewbValidUntil: null,
    portalTest: false,
    ...stored,
  }
}

const noise = (length: number) =>
  Array.from({ length }, (_, at) => (((at * at * 31 + at * 7) % 1009) % 36).toString(36)).join('')

/** As long as the portal's own: a signed QR is a token of about 1,000 characters. */
export const PORTAL_FACTS = {
  irn: '9f2c41d07be35a68c1f4e0b7d92a6c3518e7f04ab6d1c9527e3f80a4b5d6c712',
  ackNo: '162610012345678',
  ackDate: '2026-07-19T06:10:00.000Z',
  signedQr: `eyJhbGciOiJSUzI1NiJ9${noise(150)}.${noise(520)}.${noise(342)}`,
  ewbNo: '681012345678',
  ewbDate: '2026-07-19T06:12:00.000Z',
  ewbValidUntil: '2026-07-21T18:29:00.000Z',
}
