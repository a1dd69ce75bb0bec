import { routeOf, type Consignment, type Movement, type Place } from './consignment'
import type { Day } from './dates'
import { taxOf } from './invoice-tax'
import { exact, formatRupees, sum, toAmount } from './money'
import { say, type Phrase } from './phrase'
import { STATES } from './states'
import { figureOn, type DatedFigure } from './statutory'

export const MAX_KM = 4000

interface Exemptions {
  /** Within one city: no e-way bill at all, or a higher limit. */
  city?: 'exempt' | { limit: string }
  jobWork?: { km: number; goods: 'any' | 'textile' | 'fabric' }
}

/**
 * What a state exempts besides goods below its limit, which is a dated statutory figure. Checked
 * to November 2026. An exemption that could not be confirmed is left out.
 */
const EXEMPTIONS: Record<string, Exemptions> = {
  '03': { jobWork: { km: 50, goods: 'fabric' } },
  '08': { city: { limit: '200000' }, jobWork: { km: 50, goods: 'any' } },
  '19': { jobWork: { km: MAX_KM, goods: 'any' } },
  '24': { city: 'exempt', jobWork: { km: MAX_KM, goods: 'textile' } },
  '27': { jobWork: { km: 50, goods: 'textile' } },
  '33': { jobWork: { km: MAX_KM, goods: 'textile' } },
}

const FIBRE = /^(500[1-3]|510[1-5]|520[1-3]|530[1-5]|550[1-7])/
const GOODS: Record<'any' | 'textile' | 'fabric', (hsn: string) => boolean> = {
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

function withinState(haul: Haul, own: DatedFigure[]): EwayNeed {
  const { start, end, distanceKm } = haul
  const { city, jobWork } = EXEMPTIONS[start.stateCode] ?? {}
  const state = STATES[start.stateCode] ?? ''
  const oneCity = !!start.city && start.city.toLowerCase() === end.city?.toLowerCase()
  if (oneCity && city === 'exempt')
    return no(say('Not needed: {{state}} exempts goods that stay within one city.', { state }))
  if (jobWork && JOB_WORK.includes(haul.movement) && haul.hsns.every(GOODS[jobWork.goods])) {
    const { km } = jobWork
    if (km === MAX_KM)
      return no(say('Not needed: {{state}} exempts this job work within the state.', { state }))
    if (distanceKm && distanceKm <= km)
      return no(say('Not needed: {{state}} exempts this job work up to {{km}} km.', { state, km }))
  }
  const limit =
    oneCity && typeof city === 'object'
      ? city.limit
      : figureOn('ewayLimit', haul.date, own, start.stateCode).values.limit
  const values = { state, limit: formatRupees(limit) }
  return exact(haul.value).gt(limit)
    ? yes(
        say('Needed: the goods are worth more than {{limit}}, the limit within {{state}}.', values),
      )
    : no(say('Not needed: within {{state}}, goods worth up to {{limit}} are exempt.', values))
}

/** Whether the law asks for an e-way bill, and why. One may always be made anyway. */
export function ewayNeed(haul: Haul, own: DatedFigure[]): EwayNeed {
  if (!haul.hsns.length) return no(say('Not needed: all these goods are exempt from GST.'))
  if (haul.start.stateCode === haul.end.stateCode) return withinState(haul, own)
  if (haul.movement === 'toJobWork')
    return yes(say('Needed: goods sent to another state for job work need one at any value.'))
  const { limit } = figureOn('ewayLimit', haul.date, own).values
  const values = { limit: formatRupees(limit) }
  return exact(haul.value).gt(limit)
    ? yes(say('Needed: goods worth more than {{limit}} go to another state.', values))
    : no(say('Not needed: between states, goods worth up to {{limit}} are exempt.', values))
}
