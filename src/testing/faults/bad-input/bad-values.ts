import { STATES } from '@textile/core/states'
import fc from 'fast-check'

const oneOf = (...values) => fc.constantFrom(...values)
const words = (text) => oneOf(...text.trim().split(/\s+/))

/** JSON can spell numbers that JavaScript cannot hold. `asJson` writes these bare. */
const bare = (digits) => `<bare ${digits}>`
export const asJson = (value) => JSON.stringify(value)?.replace(/"<bare (.*?)>"/g, '$1')

const texts = fc.oneof(
  oneOf('', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\\u0000', '\n', '\u202e', '\uffff', '\u200b'),
  words(`' " \\ % _ $1 $& {} {a,b} [ ( * {{max}} {fy} <b> ../.. null undefined NaN true`),
  words('__proto__ constructor toString'),
  // These grow or split when they are cut, counted in bytes, or change their case.
  fc
    .tuple(
      oneOf('x', '9', 'ß', 'İ', '🧵', 'a🧵', 'ક્ષ'),
      oneOf(1, 7, 15, 16, 25, 33, 50, 66, 100, 200, 201),
    )
    .map(([letters, times]) => letters.repeat(times)),
  fc.string({ unit: 'binary' }),
)

const decimals = fc.oneof(
  words('0 -0 0.001 0.01 0.005 0.0001 -0.01 -1 1. .5 007 99.999 100 100.001'),
  words('99999999 9999999999.99 999999999999 999999999999.99 999999999999.999 -999999999999.99'),
  words(`1000000000000 1e3 1e400 NaN Infinity 0x10 1,000 १२ - . ${'9'.repeat(39)}`),
  fc
    .tuple(fc.nat(999), fc.nat(11), oneOf('', '.5', '.99', '.333'))
    .map(([digits, zeros, fraction]) => digits + '0'.repeat(zeros) + fraction),
)

const counts = fc.oneof(
  oneOf(0, 1, -1, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53, 1e21, 1e308, 5e-324),
  oneOf(bare('1e400'), bare('-1e400'), bare('-0')),
  fc.nat(5000),
)

const days = fc.oneof(
  words('2026-02-30 2027-02-29 2026-13-01 2026-00-00 10-05-2026 2026-5-1 today infinity'),
  words('0000-01-01 0001-01-01 1899-12-31 2100-01-01 9999-12-31 +275760-09-13'),
  words('1900-01-01 1970-01-01 2026-03-31 2026-04-01 2027-03-31 2028-02-29 2099-12-31'),
  fc
    .date({ min: new Date('2025-01-01'), max: new Date('2028-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
)

const moments = fc
  .tuple(
    days,
    oneOf('00:00:00', '23:59:59.999', '23:59:60', '24:00:00', `00:00:00.${'9'.repeat(200)}`),
    words('Z Z Z +05:30 +23:59 -23:59'),
  )
  .map(([day, time, zone]) => `${day}T${time}${zone}`)

const periods = words('012000 032000 122099 002026 132026 062026 172000 182099 192099 170000')

const wrongTypes = fc.oneof(
  oneOf(null, true, false, 0, '', [], {}, [null], [[]], [{}], { length: 1e9 }, { toString: 1 }),
  oneOf(JSON.parse('{"__proto__": {"role": "owner"}}'), { '\0': '\0' }, { '\ud800': 'a' }),
  fc.jsonValue({ maxDepth: 2 }),
)

const ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/

/** `known` holds lists of ids, one for each kind of record: in these books, and in others. */
function ids(known) {
  const among = (kinds) => kinds.map((each) => oneOf(...each))
  const unknown = words(
    '00000000-0000-0000-0000-000000000000 FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF all 1',
  )
  return fc.oneof(
    { arbitrary: fc.oneof(unknown, ...among(known.ours)), weight: 3 },
    { arbitrary: fc.oneof(unknown, ...among(known.theirs)), weight: 2 },
    unknown,
  )
}

/** Values of the field's own sort, which get past its type to the rules behind it. */
function ofItsSort({ path, value, schema }, known) {
  const [key, text] = [String(path.at(-1)), typeof value === 'string' ? value : '']
  if (schema.enum) return oneOf(...schema.enum)
  if (schema.type === 'boolean') return fc.boolean()
  if (schema.type === 'integer') return fc.oneof(counts, oneOf(schema.minimum, schema.maximum))
  if (typeof value === 'number' || key === 'seq') return counts
  if (ID.test(text) || /^id$|Id$/.test(key)) return ids(known)
  if (/^\d{4}-\S+[T ]\d/.test(text) || key === 'entered-at') return moments
  if (/^\d{4}-\d\d-\d\d$/.test(text) || /^(from|to)$|(Date|On|From|To|Until)$/.test(key))
    return days
  if (/^\d\d-\d\d-\d{4}$/.test(text)) return days.map((day) => day.split('-').reverse().join('-'))
  if (/^(period|rtnprd)$/.test(key)) return periods
  if (/^(stateCode|placeOfSupply)$/.test(key)) return oneOf(...Object.keys(STATES))
  const isDecimal = text ? /^-?[\d.]+$/.test(text) : schema.type === 'string' && !schema.maxLength
  return isDecimal ? decimals : texts
}

function reshaped(list) {
  const [first] = list
  return oneOf([], [...list, first], [...list, ...list], list.toReversed(), Array(40).fill(first))
}

/** Something bad for one place in a request. `undefined` leaves the key out. */
export function badValue(place, known) {
  const { value } = place
  const anything = fc.oneof(wrongTypes, texts, texts, decimals, counts, days, ids(known))
  const isObject = value && typeof value === 'object'
  const near = Array.isArray(value)
    ? reshaped(value)
    : isObject
      ? wrongTypes
      : ofItsSort(place, known)
  return fc.oneof(
    { arbitrary: near, weight: 12 },
    { arbitrary: anything, weight: 5 },
    oneOf('\0', '\ud800', ' ').map((mark) => (isObject ? mark : `${value ?? ''}${mark}`)),
    fc.constant(undefined),
  )
}
