import {
  MOVEMENTS,
  routeOf,
  type Consignment,
  type ConsignmentLine,
} from '@textile/core/consignment'
import { daysBetween, type Day } from '@textile/core/dates'
import { taxOf } from '@textile/core/invoice-tax'
import { PORTAL_UNITS } from '@textile/core/item'
import { exact, sum } from '@textile/core/money'
import { say, type Phrase } from '@textile/core/phrase'
import { assertDispatch, type Dispatch, type Leg } from '@textile/core/portal'
import type { Figures } from '@textile/core/portal-figures'
import { invalid } from '@textile/core/refusal'
import { OVERSEAS } from '@textile/core/states'
import type { Subject } from './nic/nic-errors'
import { assertAddress, slashed, tidy, tidyOrOmit } from './portal-format'

const MODE_CODES = { road: '1', rail: '2', air: '3', ship: '4' }
const MAX_ITEMS = 250

/** An IRN carries the e-way bill of its own sale. Goods that come to us go by the e-way portal. */
export const travelsOnIrn = ({ movement }: Consignment): boolean =>
  movement === 'sale' || movement === 'export'

/** Where each of a consignment's addresses stands on its document. */
export function subjectOf(consignment: Consignment): Required<Subject> {
  const { movement, dispatchFrom, shipTo, lines } = consignment
  const inward = MOVEMENTS[movement].supply === 'I'
  const [from, to] = inward ? ['party', 'company'] : ['company', 'party']
  return {
    inward,
    start: dispatchFrom ? 'dispatchFrom' : from,
    end: shipTo ? 'shipTo' : to,
    hsns: lines.map(({ hsn }) => hsn),
  }
}

/** Names what the portal would refuse, before anything is sent. */
export function assertShippable(consignment: Consignment, dispatch: Dispatch, today: Day): void {
  const { company, number, date } = consignment
  const { start, end } = routeOf(consignment)
  const refuse = (field: string, phrase: Phrase): never => {
    throw invalid('portalNeeds', phrase, field)
  }
  if (!company.gstin) refuse('company.gstin', say("An e-way bill needs the company's GSTIN."))
  assertDispatch(dispatch)
  if (date > today) refuse('date', say('The portal takes no document dated after today.'))
  if (daysBetween(date, today) > 180)
    refuse('date', say('The portal makes no e-way bill for a document over 180 days old.'))
  if (!/^[A-Z0-9/-]{1,16}$/i.test(number))
    refuse('number', say('The portal takes a number of up to 16 letters, digits, / and -.'))
  if (dispatch.lrNo && !/^[A-Z0-9/-]+$/i.test(dispatch.lrNo))
    refuse('lrNo', say('The portal takes only letters, digits, / and - in this number.'))
  if (dispatch.lrDate && dispatch.lrDate < date)
    refuse('lrDate', say("The carrier's receipt cannot be older than the document."))
  if ([start, end].some(({ stateCode }) => stateCode === OVERSEAS))
    refuse(
      'shipTo',
      say('An e-way bill runs within India. Put the port on the bill as its ship-to address.'),
    )
  const fields = subjectOf(consignment)
  assertAddress(start, fields.start)
  assertAddress(end, fields.end)
  if (start.pin === end.pin && Number(dispatch.distanceKm) > 100)
    refuse('distanceKm', say('Within one PIN code the distance is 100 km at most.'))
  if (itemsOf(consignment).length > MAX_ITEMS)
    refuse('lines', say('An e-way bill holds at most 250 kinds of goods.'))
}

export function consignmentFigures(consignment: Consignment): Figures {
  const { party, date, total } = consignment
  const goods = itemsOf(consignment).map(({ hsn, qty, unit, value }) => ({
    hsn,
    qty,
    unit: PORTAL_UNITS[unit],
    value,
  }))
  return { gstin: party.gstin ?? 'URP', date, total, goods }
}

/** A long bill's lines are added up by HSN code, unit and rate, to fit the portal's 250. */
function itemsOf({ lines }: Consignment): ConsignmentLine[] {
  if (lines.length <= MAX_ITEMS) return lines
  const kinds = new Map<string, ConsignmentLine>()
  for (const line of lines) {
    const key = `${line.hsn} ${line.unit} ${line.gstRate}`
    const like = kinds.get(key)
    const added = (figure: 'qty' | 'value' | 'cgst' | 'sgst' | 'igst'): string =>
      sum([like?.[figure], line[figure]]).toFixed()
    kinds.set(key, {
      ...(like ?? line),
      ...{ qty: added('qty'), value: added('value') },
      ...{ cgst: added('cgst'), sgst: added('sgst'), igst: added('igst') },
    })
  }
  return [...kinds.values()]
}

export function legPayload({
  mode,
  vehicleNo,
  lrNo,
  lrDate,
}: Leg): Record<string, string | undefined> {
  const road = mode === 'road'
  return {
    transMode: MODE_CODES[mode],
    vehicleNo: (road && vehicleNo) || undefined,
    vehicleType: road ? 'R' : undefined,
    transDocNo: lrNo?.toUpperCase(),
    transDocDate: lrDate ? slashed(lrDate) : undefined,
  }
}

function carriagePayload(
  { company }: Consignment,
  dispatch: Dispatch,
): Record<string, string | undefined> {
  return {
    transDistance: String(dispatch.distanceKm),
    // Part A must name who will add the vehicle. Without a transporter, that is the firm itself.
    transporterId: dispatch.transporterId ?? ((dispatch.partAOnly && company.gstin) || undefined),
    transporterName: tidyOrOmit(dispatch.transporter, 100),
    ...(!dispatch.partAOnly && legPayload(dispatch)),
  }
}

/** The invoice portal's names for the same details: `EwbDtls`, and an e-way bill by IRN. */
export function irpCarriage(consignment: Consignment, dispatch: Dispatch): object {
  const carriage = carriagePayload(consignment, dispatch)
  return {
    Distance: dispatch.distanceKm,
    TransId: carriage.transporterId,
    TransName: carriage.transporterName,
    TransMode: carriage.transMode,
    TransDocNo: carriage.transDocNo,
    TransDocDt: carriage.transDocDate,
    VehNo: carriage.vehicleNo,
    VehType: carriage.vehicleType,
  }
}

export function documentKey({ movement, number, lines }: Consignment): {
  docType: string
  docNo: string
} {
  const { doc } = MOVEMENTS[movement]
  const exempt = doc === 'INV' && lines.every(({ gstRate }) => exact(gstRate).isZero())
  return { docType: exempt ? 'BIL' : doc, docNo: number.toUpperCase() }
}

export type EwayPayload = Record<string, unknown> & {
  docType: string
  docNo: string
  itemList: { hsnCode: number; taxableAmount: number }[]
}

/** The body of GENEWAYBILL. */
export function ewayPayload(consignment: Consignment, dispatch: Dispatch): EwayPayload {
  const { movement, date, party, shipTo, dispatchFrom, billedState, lines, total } = consignment
  const { name, supply, sub } = MOVEMENTS[movement]
  const { from, to, start, end } = routeOf(consignment)
  // Another address of the same GSTIN is a regular delivery: the portal refuses it as a ship-to (618).
  const toAnother = shipTo && !(to.gstin && shipTo.gstin === to.gstin)
  const billed = (place: typeof from): number =>
    Number((place === party && billedState) || place.stateCode)
  const added = (figure: 'value' | 'cgst' | 'sgst' | 'igst'): number =>
    sum(lines.map((line) => line[figure])).toNumber()
  const rateIf = (tax: string, rate: string, parts: number): number =>
    exact(tax).isZero() ? 0 : exact(rate).div(parts).toNumber()
  return {
    supplyType: supply,
    subSupplyType: String(sub),
    subSupplyDesc: sub === 8 ? name : undefined,
    ...documentKey(consignment),
    docDate: slashed(date),
    transactionType: 1 + (toAnother ? 1 : 0) + (dispatchFrom ? 2 : 0),
    fromGstin: from.gstin ?? 'URP',
    fromTrdName: tidy(from.name, 100),
    fromAddr1: tidy(start.address, 120),
    fromAddr2: tidy(tidy(start.address, 240).slice(120), 120) || undefined,
    fromPlace: tidy(start.city, 50),
    fromPincode: Number(start.pin),
    fromStateCode: billed(from),
    actFromStateCode: Number(start.stateCode),
    toGstin: to.gstin ?? 'URP',
    toTrdName: tidy(to.name, 100),
    toAddr1: tidy(end.address, 120),
    toAddr2: tidy(tidy(end.address, 240).slice(120), 120) || undefined,
    toPlace: tidy(end.city, 50),
    toPincode: Number(end.pin),
    toStateCode: billed(to),
    actToStateCode: Number(end.stateCode),
    shipToGSTIN: toAnother ? (shipTo.gstin ?? 'URP') : undefined,
    totalValue: added('value'),
    cgstValue: added('cgst'),
    sgstValue: added('sgst'),
    igstValue: added('igst'),
    cessValue: 0,
    cessNonAdvolValue: 0,
    otherValue: exact(total)
      .minus(sum(lines.flatMap((line) => [line.value, taxOf(line)])))
      .toNumber(),
    totInvValue: Number(total),
    ...carriagePayload(consignment, dispatch),
    itemList: itemsOf(consignment).map((line) => ({
      productName: tidy(line.name, 100),
      productDesc: tidy(line.name, 100),
      hsnCode: Number(line.hsn),
      quantity: Number(line.qty),
      qtyUnit: PORTAL_UNITS[line.unit],
      taxableAmount: Number(line.value),
      cgstRate: rateIf(line.cgst, line.gstRate, 2),
      sgstRate: rateIf(line.sgst, line.gstRate, 2),
      igstRate: rateIf(line.igst, line.gstRate, 1),
      cessRate: 0,
    })),
  }
}

const UPLOAD_NAMES: Record<string, string> = {
  transactionType: 'transType',
  actFromStateCode: 'actualFromStateCode',
  actToStateCode: 'actualToStateCode',
  otherValue: 'OthValue',
  cessNonAdvolValue: 'TotNonAdvolVal',
}

/** The website's bulk upload takes the same bill under other names and types. */
export function ewayUploadEntry(consignment: Consignment, dispatch: Dispatch): object {
  const { itemList, shipToGSTIN, ...bill } = ewayPayload(consignment, dispatch)
  const lines = itemsOf(consignment)
  const goods = lines.filter((line) => !line.isService)
  const blankLeg = { vehicleNo: '', vehicleType: '', transDocNo: '', transDocDate: '' }
  return {
    userGstin: consignment.company.gstin,
    ...blankLeg,
    ...Object.fromEntries(
      Object.entries(bill).map(([key, value]) => [UPLOAD_NAMES[key] ?? key, value ?? '']),
    ),
    shipToGSTIN,
    subSupplyType: Number(bill.subSupplyType),
    transMode: Number(MODE_CODES[dispatch.mode]),
    transDistance: dispatch.distanceKm,
    mainHsnCode: goods.reduce((a, b) => (exact(b.value).gt(a.value) ? b : a)).hsn,
    itemList: itemList.map((item, index) => ({
      itemNo: index + 1,
      ...item,
      hsnCode: lines[index]?.hsn,
      cessNonAdvol: 0,
    })),
  }
}

export const ewayUploadFile = (billLists: object[]): object => ({ version: '1.0.0621', billLists })
