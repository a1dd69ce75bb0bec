import { inWords } from './audit'
import { COMPUTED, FIELD_NAMES, UNSHOWN, WORDS } from './audit-field-names'
import { formatDay, formatMoment, isDay } from './dates'
import { CHARGE_BASIS_NAMES, type ChargeBasis } from './job-work'
import { formatQty, formatRate } from './money'
import { inEnglish, label, say, type Phrase } from './phrase'
import { isStateCode, stateName } from './states'

/** One field of a record, before and after, as a person reads it. Empty is null. */
export interface FieldRow {
  name: string
  /** The part of the record that holds it, such as "Ship to". */
  part: string | null
  /** "2", or "2.1" for a line within a line. */
  line: string | null
  before: string | null
  after: string | null
  /** The values are our own words, to be translated. */
  inOurWords: boolean
  changed: boolean
  computed: boolean
}

type Copy = Record<string, unknown>
export type Translate = (phrase: Phrase) => string

interface Reading {
  /** Names by id. */
  names: Record<string, string>
  /** The second copy is only what a form sent, so what it leaves out has not changed. */
  partial?: boolean
}

const isCopy = (value: unknown): value is Copy =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
const isLines = (value: unknown): value is Copy[] => Array.isArray(value) && value.some(isCopy)
const nameOf = (key: string): string => FIELD_NAMES[key] ?? inWords(key.replace(/Id$/, ''))

const FIGURE =
  /amount|rate|qty|pct|total|taxable|gst$|balance|freight|discount|claim|tds|debit|credit|charges|roundOff|cut|fold|takas|^(value|base)$/i

function shown(key: string, value: unknown, names: Reading['names']): string | null {
  if (value === null || value === undefined) return null
  if (typeof value === 'boolean') return value ? label('Yes') : label('No')
  if (Array.isArray(value)) return value.map((each) => shown(key, each, names)).join(', ') || null
  const text = String(value)
  if (key.endsWith('Id')) return names[text] ?? text
  if (['stateCode', 'placeOfSupply'].includes(key) && isStateCode(text)) return stateName(text)
  if (key === 'chargeOn') return CHARGE_BASIS_NAMES[text as ChargeBasis] ?? text
  if (WORDS.has(key)) return inWords(text)
  if (FIGURE.test(key) && /^-?\d+\.\d+$/.test(text))
    return /qty|pct|cut|fold|takas/i.test(key) ? formatQty(text) : formatRate(text)
  if (isDay(text)) return formatDay(text)
  return /^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(text) && isDay(text.slice(0, 10)) && Date.parse(text)
    ? formatMoment(text)
    : text
}

/** Lines pair by id, so removing the first does not read as a change to all the rest. Else by place. */
function paired(before: Copy[], after: Copy[]): { number: number; was?: Copy; now?: Copy }[] {
  const byId = new Map(before.map((line) => [line.id, line]))
  const kept = new Set(after.map((line) => line.id).filter(Boolean))
  const pairs = after.map((now, index) => {
    const inPlace = kept.has(before[index]?.id) ? undefined : before[index]
    return { number: index + 1, now, was: (now.id ? byId.get(now.id) : undefined) ?? inPlace }
  })
  const used = new Set(pairs.map(({ was }) => was))
  return [
    ...pairs,
    ...before.flatMap((was, index) => (used.has(was) ? [] : { number: index + 1, was })),
  ]
}

/** Every field that either copy fills, with those of its lines and parts. */
export function fieldRows(
  before: unknown,
  after: unknown,
  reading: Reading,
  place: Pick<FieldRow, 'part' | 'line' | 'computed'> = { part: null, line: null, computed: false },
): FieldRow[] {
  const [was, now] = [isCopy(before) ? before : {}, isCopy(after) ? after : {}]
  const keys = Object.keys(reading.partial && after ? now : { ...was, ...now })
  return keys.flatMap((key): FieldRow[] => {
    if (UNSHOWN.has(key)) return []
    const [old, next] = [was[key], now[key]]
    const computed = place.computed || COMPUTED.has(key)
    if (isLines(old) || isLines(next)) {
      return paired(isLines(old) ? old : [], isLines(next) ? next : []).flatMap((pair) =>
        fieldRows(pair.was, pair.now, reading, {
          part: key === 'lines' ? null : nameOf(key),
          line: [place.line, pair.number].filter(Boolean).join('.'),
          computed,
        }),
      )
    }
    if (isCopy(old) || isCopy(next))
      return fieldRows(old, next, reading, { ...place, part: nameOf(key), computed })

    const isUnset = (value: unknown): boolean =>
      value === null ||
      value === undefined ||
      value === false ||
      /^(0(\.0+)?)?$/.test(String(value))
    const texts = { before: shown(key, old, reading.names), after: shown(key, next, reading.names) }
    // A typed zero differs from a blank where blank means "inherit", so only a missing side hides it.
    const changed = JSON.stringify(old ?? null) !== JSON.stringify(next ?? null)
    if (isUnset(old) && isUnset(next) && (!changed || old === undefined || next === undefined))
      return []
    const inOurWords = WORDS.has(key) || typeof (old ?? next) === 'boolean'
    return [{ ...place, name: nameOf(key), ...texts, inOurWords, changed, computed }]
  })
}

/** What changed, with what the user typed before what followed from it. */
export function changesIn(fields: FieldRow[]): FieldRow[] {
  const rank = ({ computed, line, name }: FieldRow): number =>
    !computed ? 0 : name === FIELD_NAMES.total && !line ? 1 : 2
  return fields.filter(({ changed }) => changed).sort((a, b) => rank(a) - rank(b))
}

/** "Rate on line 1" */
export function fieldTitle(
  { name, part, line }: FieldRow,
  translate: Translate = inEnglish,
): string {
  const own = translate(say(name))
  const field = line ? translate(say('{{field}} on line {{line}}', { field: own, line })) : own
  return part ? `${translate(say(part))} · ${field}` : field
}

export function fieldValue(
  row: FieldRow,
  side: 'before' | 'after',
  translate: Translate = inEnglish,
): string {
  const value = row[side]
  if (value === null) return translate(say('none'))
  return row.inOurWords ? translate(say(value)) : value
}

/** "Rate on line 1: 200.00 → 210.00" */
export function changeSentence(row: FieldRow, translate: Translate = inEnglish): string {
  return `${fieldTitle(row, translate)}: ${fieldValue(row, 'before', translate)} → ${fieldValue(row, 'after', translate)}`
}
