import { randomUUID } from 'node:crypto'
import type { ImportRequest } from '@textile/core/import'
import { exact, formatRupees, sum, toAmount, type Exact } from '@textile/core/money'
import { partyInput, usualSide, type PartyInput, type Side } from '@textile/core/party'
import { label, say } from '@textile/core/phrase'
import { isStateCode, stateName } from '@textile/core/states'
import { eq } from 'drizzle-orm'
import { parties } from '../../books/master-tables'
import { createRecord } from '../../books/records'
import { partyKind } from '../parties/parties-service'
import {
  readCode,
  readCount,
  readDrCr,
  readName,
  readOwed,
  readPartyType,
  readPercent,
  readRegistration,
  readState,
  readYesNo,
} from './cells'
import {
  addTo,
  indexBy,
  nameKey,
  refuseIfDifferent,
  refuseIfLocked,
  type FileRow,
  type Importer,
  type ImportField,
  type Plan,
} from './importer'

export const PARTY_HEADINGS =
  'party,name of party,customer name,supplier name,ledger name,account name,firm name,name,ledger,particulars,customer,supplier,नाम,નામ'
export const GSTIN_FIELD: ImportField = {
  title: label('GSTIN'),
  also: 'gstin/uin,gst no,gst number,gstin no,gst',
}

/** The other ways in which a file gives an amount's side. */
export const SIDE_FIELDS: Record<string, ImportField> = {
  drCr: { title: label('Dr or Cr'), also: 'dr/cr,cr/dr,d/c,debit/credit,balance type', rare: true },
  debit: { title: label('Debit'), also: 'dr,debit amount,opening debit,opening dr', rare: true },
  credit: {
    title: label('Credit'),
    also: 'cr,credit amount,opening credit,opening cr',
    rare: true,
  },
}

/** From the amount's own column, or else from a pair of debit and credit columns. */
export function owedIn(row: FileRow, key: string, side: Side): string | null {
  const marked = row.read('drCr', readDrCr)
  if (row.hasColumn(key)) return row.read(key, (text) => readOwed(text, marked, side))
  const pair = [
    row.read('debit', (text) => readOwed(text, 'Dr', side)),
    row.read('credit', (text) => readOwed(text, 'Cr', side)),
  ]
  return pair.some(Boolean) ? sum(pair).toFixed() : null
}

export const asDebit = (amount: string, side: Side): Exact =>
  exact(amount).times(side === 'receivable' ? 1 : -1)

export function drCrTotals(debits: Exact[]): Plan['totals'] {
  return [
    { title: label('Debits'), amount: toAmount(sum(debits.filter((debit) => debit.gt(0)))) },
    { title: label('Credits'), amount: toAmount(sum(debits.filter((debit) => debit.lt(0))).neg()) },
  ]
}

export const drCr = (debit: Exact): string | null =>
  debit.isZero() ? null : `${formatRupees(debit.abs())} ${debit.gt(0) ? 'Dr' : 'Cr'}`

export const readGstin = (text: string): string | null =>
  /^(urp|unregistered)$/i.test(text) ? null : readCode(text).toUpperCase()

function readParty(row: FileRow, request: ImportRequest): PartyInput | null {
  const type =
    row.read('type', readPartyType) ??
    request.partyType ??
    row.fault(
      'type',
      say(
        'The row does not say whether this is a customer or a supplier. Choose a type for such rows.',
      ),
    )
  const gstin = row.read('gstin', readGstin)
  const ofGstin = gstin && isStateCode(gstin.slice(0, 2)) ? gstin.slice(0, 2) : null
  const stateCode =
    row.read('stateCode', readState) ??
    ofGstin ??
    request.stateCode ??
    row.fault('stateCode', say('The row has no state and no GSTIN. Choose a state for such rows.'))
  const msmeCategory = row.read('msmeCategory', (text) => text.toLowerCase())
  return row.checked(partyInput, {
    ...{ type, gstin, stateCode, msmeCategory },
    name: row.read('name', readName),
    registration: row.read('registration', readRegistration),
    address: row.read('address', readName),
    city: row.read('city', readName),
    pin: row.read('pin', readCode),
    phone: row.read('phone', readCode),
    creditDays: row.read('creditDays', readCount),
    openingBalance: type && owedIn(row, 'openingBalance', usualSide(type)),
    commissionPct: row.read('commissionPct', readPercent),
    pan: row.read('pan', readCode),
    udyamNo: row.read('udyamNo', readCode),
    isMsme: row.read('isMsme', readYesNo) ?? Boolean(msmeCategory ?? row.text('udyamNo')),
  })
}

type Identity = Pick<PartyInput, 'gstin' | 'city'>

/** Namesakes are common. The GSTIN tells them apart, or else the city. */
function mayBeOne(a: Identity, b: Identity): boolean {
  if (a.gstin && b.gstin) return a.gstin === b.gstin
  return !a.city || !b.city || nameKey(a.city) === nameKey(b.city)
}

interface NewParty {
  id: string
  row: FileRow
  input: PartyInput
}

function nameBrokers(added: NewParty[], known: { id: string; name: string; type: string }[]): void {
  const everyone = [...known, ...added.map(({ id, input }) => ({ id, ...input }))]
  const brokers = indexBy(everyone, ({ name, type }) => (type === 'broker' ? nameKey(name) : null))
  for (const { row, input } of added.filter((each) => each.row.text('broker'))) {
    const [broker, namesake] = brokers.get(nameKey(row.text('broker'))) ?? []
    if (input.type === 'broker') row.fault('broker', say('Leave this empty for a broker.'))
    else if (!broker)
      row.fault('broker', say('Neither the books nor this file has a broker of this name.'))
    else if (namesake) row.fault('broker', say('Two brokers have this name.'))
    else input.brokerId = broker.id
  }
}

export const partyImporter: Importer = {
  fields: {
    name: { title: label('Party name'), also: PARTY_HEADINGS, needed: true },
    type: { title: label('Type'), also: 'party type,group,under,account group,ledger group' },
    gstin: GSTIN_FIELD,
    stateCode: { title: label('State'), also: 'state name,state code,राज्य,રાજ્ય' },
    address: {
      title: label('Address'),
      also: 'billing address,address 1,address line 1,पता,સરનામું',
    },
    city: { title: label('City'), also: 'town,station,place,शहर,શહેર' },
    pin: { title: label('PIN code'), also: 'pin,postal code,zip' },
    phone: {
      title: label('Phone'),
      also: 'mobile,mobile no,mobile number,phone no,phone number,contact no,contact number,whatsapp',
    },
    creditDays: { title: label('Credit days'), also: 'credit period,due days,dhara,days' },
    openingBalance: {
      title: label('Opening balance'),
      also: 'op bal,op balance,opening bal,opening,closing balance,balance,outstanding,amount,बाकी,બાકી',
    },
    ...SIDE_FIELDS,
    broker: { title: label('Broker'), also: 'broker name,agent,agent name,dalal' },
    commissionPct: { title: label('Commission %'), also: 'commission pct,brokerage,comm,dalali' },
    registration: {
      title: label('Registration'),
      also: 'registration type,gst registration type,gst type',
    },
    pan: { title: label('PAN'), also: 'pan no,pan number,pan/it no' },
    isMsme: { title: label('MSME'), also: 'is msme' },
    msmeCategory: { title: label('MSME category'), also: 'msme type,enterprise type' },
    udyamNo: { title: label('Udyam number'), also: 'udyam,udyam no,msme no,msme number' },
  },

  async plan({ db, company }, rows, request) {
    const known = await db.select().from(parties).where(eq(parties.companyId, company.id))
    const [byName, byGstin] = [
      indexBy(known, ({ name }) => nameKey(name)),
      indexBy(known, ({ gstin }) => gstin),
    ]
    const inFile = new Map<string, NewParty[]>()
    for (const row of rows) {
      const input = readParty(row, request)
      if (!input) continue
      const key = nameKey(input.name)
      const inBooks =
        byName.get(key)?.find((party) => mayBeOne(party, input)) ??
        byGstin.get(input.gstin ?? '')?.[0]
      const earlier = inFile.get(key)?.find((other) => mayBeOne(other.input, input))
      if (inBooks) {
        if (nameKey(inBooks.name) !== key || inBooks.openingBalance !== input.openingBalance)
          row.note(
            say(
              '{{name}} is in the books with an opening balance of {{amount}}, and stays as it is.',
              { name: inBooks.name, amount: formatRupees(inBooks.openingBalance) },
            ),
          )
      } else if (earlier) refuseIfDifferent(row, input, earlier, 'name')
      else addTo(inFile, key, { id: randomUUID(), row, input })
    }

    const added = [...inFile.values()].flat()
    nameBrokers(added, known)
    const debitOf = ({ openingBalance, type }: PartyInput): Exact =>
      asDebit(openingBalance, usualSide(type))
    for (const { row, input } of added)
      if (!debitOf(input).isZero()) refuseIfLocked(company, row, 'openingBalance')
    const brokersFirst = [
      ...added.filter(({ input }) => input.type === 'broker'),
      ...added.filter(({ input }) => input.type !== 'broker'),
    ]
    return {
      totals: drCrTotals(added.map(({ input }) => debitOf(input))),
      additions: brokersFirst.map(({ id, row, input }) => ({
        row,
        shown: {
          title: input.name,
          detail: [input.gstin, stateName(input.stateCode)].filter(Boolean).join(' · '),
          figure: drCr(debitOf(input)),
        },
        enter: (books) =>
          createRecord(books, partyKind, input, input.type === 'broker' ? id : null),
      })),
    }
  },
}
