import { MOVEMENTS, routeOf, type ConsignmentLine, type Place } from '../consignment'
import { dayOf, formatDay, formatMoment, indianClock } from '../dates'
import { PORTAL_UNITS } from '../item'
import { exact, formatAmount, formatQty, formatRupees, sum } from '../money'
import { MODES, type EwayBill } from '../portal'
import { stateName } from '../states'
import {
  boxes,
  facts,
  letterhead,
  notice,
  partyBox,
  qrCode,
  section,
  sums,
  type Fact,
} from './blocks'
import type { Content } from './html'
import { page } from './page'
import { table } from './table'

const whereIs = ({ address, city, pin, stateCode }: Place): string =>
  [address, city, pin, stateName(stateCode)].filter(Boolean).join(', ')

function goods({ lines, total }: EwayBill['consignment']): Content {
  const added = (key: 'value' | 'cgst' | 'sgst' | 'igst'): string =>
    sum(lines.map((line) => line[key])).toFixed()
  const parts = (['value', 'cgst', 'sgst', 'igst'] as const).map(added)
  const amounts = [...parts, exact(total).minus(sum(parts))]
  const names = ['Taxable value', 'CGST', 'SGST', 'IGST', 'Other']
  return [
    table<ConsignmentLine>(
      [
        { heading: 'HSN', kind: 'short', cell: (line) => line.hsn },
        { heading: 'Goods', kind: 'wide', cell: (line) => line.name },
        {
          heading: 'Quantity',
          kind: 'figure',
          cell: (line) => `${formatQty(line.qty)} ${PORTAL_UNITS[line.unit]}`,
        },
        { heading: 'Taxable value', kind: 'figure', cell: (line) => formatAmount(line.value) },
      ],
      lines,
    ),
    sums(
      amounts.map((amount, at): Fact => [
        names[at] ?? '',
        !exact(amount).isZero() && formatAmount(amount),
      ]),
      ['Value of goods', formatRupees(total)],
    ),
  ]
}

function partB({ legs, typed }: EwayBill): Content {
  return table<EwayBill['legs'][number]>(
    [
      { heading: 'Mode', kind: 'short', cell: (leg) => MODES[leg.mode] },
      { heading: 'Vehicle', kind: 'short', cell: (leg) => leg.vehicleNo },
      {
        heading: 'Transport document',
        optional: true,
        cell: (leg) => [leg.lrNo, leg.lrDate && formatDay(leg.lrDate)].filter(Boolean).join(', '),
      },
      { heading: 'From', kind: 'wide', cell: (leg) => leg.place },
      {
        heading: 'Entered',
        kind: 'short',
        optional: true,
        cell: (leg) => !typed && formatMoment(leg.at),
      },
    ],
    legs,
  )
}

/** Form GST EWB-01, from what was sent to the portal and what it answered. */
export function ewayBillHtml(bill: EwayBill, irn: string | null): string {
  const { ewbNo, madeAt, validUntil, test, typed, consignment, dispatch } = bill
  const { company, movement, number, date } = consignment
  const { from, to, start, end } = routeOf(consignment)
  const { name, supply, doc } = MOVEMENTS[movement]
  const madeOn = dayOf(madeAt).split('-').reverse().join('-')
  const sheet = [
    letterhead({ ...company, phone: null }, { title: 'E-way bill', subtitle: `No. ${ewbNo}` }),
    test &&
      notice('Test, not valid. This number did not come from the government’s portal.', 'alarm'),
    !validUntil &&
      notice('Part A only. Not valid for movement until a vehicle is entered.', 'alarm'),
    boxes(
      facts([
        ['E-way bill no.', ewbNo.replace(/(\d{4})(?=\d)/g, '$1 ')],
        ['Generated', typed ? formatDay(dayOf(madeAt)) : formatMoment(madeAt)],
        ['Valid until', validUntil && formatMoment(validUntil)],
        ['Distance', dispatch.distanceKm && `${dispatch.distanceKm} km`],
        ['Reason', `${supply === 'O' ? 'Outward' : 'Inward'}: ${name}`],
        [doc === 'INV' ? 'Invoice' : 'Challan', `${number}, ${formatDay(date)}`],
        ['Transporter', [dispatch.transporter, dispatch.transporterId].filter(Boolean).join(', ')],
      ]),
      !typed && qrCode(`${ewbNo}/${company.gstin}/${madeOn} ${indianClock(madeAt).slice(11)}`),
    ),
    boxes(partyBox('From', { ...from, phone: null }), partyBox('To', { ...to, phone: null })),
    boxes(
      section('Dispatched from', start !== from && whereIs(start)),
      section('Delivered at', end !== to && whereIs(end)),
    ),
    boxes(section('IRN', irn)),
    section('Part A: goods', goods(consignment)),
    validUntil && section('Part B: vehicle', partB(bill)),
  ]
  return page({ title: `E-way bill ${ewbNo}`, sheets: [sheet], stamp: test ? 'Test' : null })
}
