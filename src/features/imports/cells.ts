import { isDay } from '@textile/core/dates'
import type { Unit } from '@textile/core/item'
import { exact } from '@textile/core/money'
import type { PartyType, Side } from '@textile/core/party'
import { say, type Phrase } from '@textile/core/phrase'
import { STATES } from '@textile/core/states'

/** A cell that cannot be read, or could be read in two ways. */
export class BadCell extends Error {
  constructor(readonly phrase: Phrase) {
    super(phrase.text)
  }
}

/** Longer than any field allows, so a cell that is cut is still refused. */
const LONGEST_CELL = 1000

/** Without the spaces, marks of direction and stand-ins for nothing that spreadsheets collect. */
export function tidy(cell: string): string {
  const text = cell
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, LONGEST_CELL)
    .replace(/^="(.*)"$/, '$1')
  return /^(-+|–|—|n\/?a|nil|null)$/i.test(text) ? '' : text
}

/** For comparing headings and choices: letters and digits alone. */
export const squashed = (text: string): string =>
  text
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '')

/** Devanagari and Gujarati digits both end in the same four bits. */
const withLatinDigits = (text: string): string =>
  text.replace(/[०-९૦-૯]/g, (digit) => String((digit.charCodeAt(0) & 0xf) - 6))

export function readName(text: string): string {
  if (/\?{3}|\ufffd/.test(text))
    throw new BadCell(
      say(
        'Its letters were lost when the file was saved. Save the original as Excel or as "CSV UTF-8".',
      ),
    )
  return text
}

/** Digits that are no quantity, such as a PIN or an HSN code. */
export const readCode = (text: string): string => withLatinDigits(text).replace(/^'|\.0$|\s/g, '')

export function readNumber(text: string): string {
  const bare = withLatinDigits(text)
    .replace(/₹|\brs\.?|\binr|\/-$|\s/gi, '')
    .replace('−', '-')
  const [, inBrackets, beforeMinus] = /^\((.*)\)$|^(.*)-$/.exec(bare) ?? []
  const signed =
    (inBrackets ?? beforeMinus) ? `-${inBrackets ?? beforeMinus}` : bare.replace(/^\+/, '')
  if (/^-?(\d+|[1-9]\d?(,\d\d)*,\d{3}|[1-9]\d{0,2}(,\d{3})+|(?=\.\d))(\.\d*)?$/.test(signed))
    return signed.replaceAll(',', '')
  if (/^-?[\d.]+e[+-]?\d+$/i.test(signed))
    throw new BadCell(
      say('A spreadsheet shortened this number, and may have lost digits. Write it in full.'),
    )
  throw new BadCell(
    /^-?[\d.,]*,\d+$/.test(signed)
      ? say('The comma here may be a decimal mark. Write it with a point, like 1250.50.')
      : say('Enter a number, like 1250.50.'),
  )
}

export const readPercent = (text: string): string => readNumber(text.replace(/^i?gst ?@?|%$/gi, ''))
export const readCount = (text: string): string =>
  readNumber(text.replace(/ ?(days?|pcs)$/i, '')).replace(/\.0*$/, '')

function choice<Value>(words: [Value, string][], refusal: Phrase): (text: string) => Value {
  const known = new Map(
    words.flatMap(([value, names]) =>
      names.split(',').map((name) => [squashed(name), value] as const),
    ),
  )
  return (text) => {
    const value = known.get(squashed(text))
    if (value === undefined) throw new BadCell(refusal)
    return value
  }
}

export const readPartyType = choice<PartyType>(
  [
    [
      'customer',
      'customer,customers,buyer,debtor,debtors,sundry debtor,sundry debtors,client,ग्राहक,ગ્રાહક',
    ],
    [
      'supplier',
      'supplier,suppliers,vendor,creditor,creditors,sundry creditor,sundry creditors,weaver',
    ],
    ['broker', 'broker,brokers,agent,agents,dalal,दलाल,દલાલ'],
    ['processHouse', 'process house,processor,job worker,jobber'],
  ],
  say('Write Customer, Supplier, Broker or Process house.'),
)

export const readUnit = choice<Unit>(
  [
    ['m', 'm,mtr,mtrs,metre,metres,meter,meters,मीटर,મીટર'],
    ['kg', 'kg,kgs,kilo,kilogram,kilograms,किलो,કિલો'],
    ['pcs', 'pc,pcs,piece,pieces,no,nos,number,numbers,नग,નંગ'],
    ['tk', 'tk,taka,takas,than,thaan,તાકા'],
    ['yd', 'yd,yds,yard,yards,गज,વાર'],
    ['set', 'set,sets,सेट,સેટ'],
    ['pair', 'pr,prs,pair,pairs,jodi,जोड़ी,જોડી'],
    ['doz', 'dz,dzn,doz,dozen,dozens,दर्जन,ડઝન'],
    ['box', 'box,boxes,बॉक्स,બોક્સ'],
    ['cone', 'cone,cones,कोन,કોન'],
    ['roll', 'rol,roll,rolls,रोल,રોલ'],
    ['bale', 'bal,bale,bales,गाँठ,ગાંસડી'],
  ],
  say(
    'Write Mtr, Yard, Kg, Pcs, Taka, Set, Pair, Dozen, Box, Cone, Roll or Bale. MT and MTS are not taken, as they may mean tonnes.',
  ),
)

export const readYesNo = choice(
  [
    [true, 'yes,y,true,1,हाँ,હા'],
    [false, 'no,n,false,0,नहीं,ના'],
  ],
  say('Write Yes or No.'),
)
export const readDrCr = choice(
  [
    ['Dr', 'dr,d,debit'],
    ['Cr', 'cr,c,credit'],
  ],
  say('Write Dr or Cr.'),
)

export const readRegistration = choice(
  [
    ['regular', 'regular,registered'],
    ['composition', 'composition'],
    ['unregistered', 'unregistered,consumer,unregistered/consumer'],
    ['sez', 'sez,regular sez'],
    ['overseas', 'overseas,export'],
  ],
  say('Write Regular, Composition, Unregistered, SEZ or Overseas.'),
)

const OTHER_STATE_NAMES: Record<string, string> = {
  '01': 'J&K',
  '03': 'PB',
  '06': 'HR',
  '07': 'DL,New Delhi',
  '08': 'RJ',
  '09': 'UP',
  '19': 'WB',
  '21': 'Orissa',
  '23': 'MP',
  '24': 'GJ,Gujrat,ગુજરાત,गुजरात',
  '26': 'Dadra and Nagar Haveli,Daman and Diu',
  '27': 'MH,महाराष्ट्र',
  '29': 'KA',
  '33': 'TN',
  '34': 'Pondicherry',
}

const stateNamed = choice(
  Object.entries(STATES).map(([code, name]) => [
    code,
    [name, code, Number(code), code + name, name + code, OTHER_STATE_NAMES[code] ?? name].join(),
  ]),
  say("Write a state's name or its GST code."),
)
export const readState = (text: string): string => stateNamed(readCode(text))

const MONTHS =
  'january february march april may june july august september october november december'.split(' ')

/** Day first, as in India, unless the year leads or the month is named. */
export function readDay(text: string): string {
  const parts = withLatinDigits(text)
    .toLowerCase()
    .replace(/[ t]\d\d?:\d\d(:\d\d)?( ?[ap]m)?$/, '')
    .split(/[-/., ]+/)
  const [first = '', second = '', third = ''] = parts
  const [day, month, year] = /^\d{4}$/.test(first)
    ? [third, second, first]
    : /^[a-z]/.test(first)
      ? [second, first, third]
      : [first, second, third]
  const monthNo = /^[a-z]{3}/.test(month)
    ? MONTHS.findIndex((name) => name.startsWith(month)) + 1
    : month
  const iso = `${year.length === 2 ? `20${year}` : year}-${String(monthNo).padStart(2, '0')}-${day.padStart(2, '0')}`
  if (parts.length === 3 && isDay(iso)) return iso
  throw new BadCell(
    Number(month) > 12 && Number(day) <= 12
      ? say('This date has the month first. Write every date with the day first, like 31-03-2026.')
      : say('Write a real date with the day first, like 31-03-2026.'),
  )
}

/** An amount as the books keep a party's: positive when it lies on the party's usual side. */
export function readOwed(text: string, markedSide: string | null, side: Side): string {
  const [, before, figure = '', after] =
    /^(?:([dc]r)\.? ?)?(.*?)(?: ?\(?([dc]r)\.?\)?)?$/i.exec(text) ?? []
  const amount = exact(readNumber(figure))
  const marks = new Set(
    [before, after, markedSide].flatMap((mark) => (mark ? [mark.toLowerCase()] : [])),
  )
  // Some programs write every credit with a minus, and others only an advance.
  if (marks.size > 1 || (amount.lt(0) && (marks.size > 0 || side === 'payable')))
    throw new BadCell(
      say('This could be owed either way. Write it without a minus, with Dr or Cr.'),
    )
  return (marks.has(side === 'receivable' ? 'cr' : 'dr') ? amount.neg() : amount).toFixed()
}
