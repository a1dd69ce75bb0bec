import { z } from 'zod'
import { routeOf, type Consignment, type Movement, type Place } from './consignment'
import type { Day } from './dates'
import * as field from './fields'
import { taxOf } from './invoice-tax'
import { exact, formatRupees, sum, toAmount } from './money'
import { say, type Phrase } from './phrase'
import { STATES } from './states'

export const NATIONAL_LIMIT = '50000.00'
export const MAX_KM = 4000

/** A state's rule for goods that stay inside it. */
export const ewayRuleInput = z.object({
  stateCode: field.stateCode,
  from: field.day,
  limit: field.amount,
  cityExempt: field.flag,
  /** A higher limit within one city. */
  cityLimit: field.optional(field.amount),
  /** Job work needs no e-way bill up to this distance. */
  jobWorkKm: field.optional(field.count(MAX_KM, 1)),
  jobWorkGoods: field.orElse(z.enum(['any', 'textile', 'fabric']), 'textile'),
})

export interface EwayRule extends z.output<typeof ewayRuleInput> {
  checkedOn: Day
  /** Only a row that an owner added has one. */
  id?: string
}

const rule = (stateCode: string, limit: string, more: Partial<EwayRule> = {}): EwayRule => ({
  stateCode,
  from: '2018-04-01',
  limit,
  cityExempt: false,
  cityLimit: null,
  jobWorkKm: null,
  jobWorkGoods: 'textile',
  checkedOn: '2026-11-30',
  ...more,
})

const LAKH = '100000.00'

/** Exemptions that could not be confirmed are left out, so a doubt asks for an e-way bill. */
export const STATE_RULES: EwayRule[] = [
  rule('03', LAKH, { jobWorkKm: 50, jobWorkGoods: 'fabric' }),
  rule('07', LAKH),
  rule('08', LAKH, { cityLimit: '200000.00', jobWorkKm: 50, jobWorkGoods: 'any' }),
  rule('10', LAKH),
  rule('19', LAKH, { jobWorkKm: MAX_KM, jobWorkGoods: 'any' }),
  rule('19', NATIONAL_LIMIT, { from: '2026-06-01', jobWorkKm: MAX_KM, jobWorkGoods: 'any' }),
  rule('20', LAKH),
  rule('24', NATIONAL_LIMIT, { cityExempt: true, jobWorkKm: MAX_KM }),
  rule('27', LAKH, { jobWorkKm: 50 }),
  rule('33', LAKH),
]

/** An owner's row wins over a built-in one of the same day. */
export function ruleOn(stateCode: string, day: Day, own: EwayRule[]): EwayRule {
  return [...STATE_RULES, ...own]
    .filter((each) => each.stateCode === stateCode && each.from <= day)
    .reduce((a, b) => (b.from >= a.from ? b : a), rule(stateCode, NATIONAL_LIMIT, { from: '' }))
}

const FIBRE = /^(500[1-3]|510[1-5]|520[1-3]|530[1-5]|550[1-7])/
const GOODS: Record<EwayRule['jobWorkGoods'], (hsn: string) => boolean> = {
  any: () => true,
  textile: (hsn) => /^(5[0-58]|6[0-2])/.test(hsn) && !FIBRE.test(hsn),
  fabric: (hsn) => /^(5007|511[1-3]|520[89]|521[0-2]|5309|531[01]|540[78]|551[2-6]|60)/.test(hsn),
}

type Spot = Pick<Place, 'stateCode' | 'city'>

/** As much of a consignment as decides whether it needs an e-way bill. */
export interface Haul {
  movement: Movement
  date: Day
  start: Spot
  end: Spot
  /** With tax, and without exempt goods and services. */
  value: string
  hsns: string[]
  distanceKm: number | null
}

export function haulOf(consignment: Consignment, distanceKm: number | null): Haul {
  const { movement, date, lines } = consignment
  const { start, end } = routeOf(consignment)
  const goods = lines.filter((line) => !line.isService && exact(line.gstRate).gt(0))
  const value = toAmount(sum(goods.flatMap((line) => [line.value, taxOf(line)])))
  return { movement, date, start, end, value, hsns: goods.map(({ hsn }) => hsn), distanceKm }
}

export interface EwayNeed {
  needed: boolean
  why: Phrase
}

const JOB_WORK: Movement[] = ['toJobWork', 'fromJobWork', 'backToPrincipal']
const yes = (why: Phrase): EwayNeed => ({ needed: true, why })
const no = (why: Phrase): EwayNeed => ({ needed: false, why })

function withinState(haul: Haul, own: EwayRule[]): EwayNeed {
  const { start, end, distanceKm } = haul
  const found = ruleOn(start.stateCode, haul.date, own)
  const state = STATES[start.stateCode] ?? ''
  const oneCity = !!start.city && start.city.toLowerCase() === end.city?.toLowerCase()
  if (oneCity && found.cityExempt)
    return no(say('Not needed: {{state}} exempts goods that stay within one city.', { state }))
  const km = found.jobWorkKm
  if (km && JOB_WORK.includes(haul.movement) && haul.hsns.every(GOODS[found.jobWorkGoods])) {
    if (km === MAX_KM)
      return no(say('Not needed: {{state}} exempts this job work within the state.', { state }))
    if (distanceKm && distanceKm <= km)
      return no(say('Not needed: {{state}} exempts this job work up to {{km}} km.', { state, km }))
  }
  const limit = (oneCity && found.cityLimit) || found.limit
  const values = { state, limit: formatRupees(limit) }
  return exact(haul.value).gt(limit)
    ? yes(
        say('Needed: the goods are worth more than {{limit}}, the limit within {{state}}.', values),
      )
    : no(say('Not needed: within {{state}}, goods worth up to {{limit}} are exempt.', values))
}

/** Whether the law asks for an e-way bill, and why. One may always be made anyway. */
export function ewayNeed(haul: Haul, own: EwayRule[]): EwayNeed {
  if (!haul.hsns.length) return no(say('Not needed: all these goods are exempt from GST.'))
  if (haul.start.stateCode === haul.end.stateCode) return withinState(haul, own)
  if (haul.movement === 'toJobWork')
    return yes(say('Needed: goods sent to another state for job work need one at any value.'))
  const values = { limit: formatRupees(NATIONAL_LIMIT) }
  return exact(haul.value).gt(NATIONAL_LIMIT)
    ? yes(say('Needed: goods worth more than {{limit}} go to another state.', values))
    : no(say('Not needed: between states, goods worth up to {{limit}} are exempt.', values))
}
