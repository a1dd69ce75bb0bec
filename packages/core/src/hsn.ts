import type { ItemInput } from './item'
import { label } from './phrase'

export interface HsnSuggestion extends Pick<ItemInput, 'gstRate' | 'priceBand' | 'isService'> {
  about: string
}

const goods = (about: string, gstRate: ItemInput['gstRate'], priceBand = false): HsnSuggestion => ({
  about,
  gstRate,
  priceBand,
  isService: false,
})
const service = (about: string, gstRate: ItemInput['gstRate']): HsnSuggestion => ({
  about,
  gstRate,
  priceBand: false,
  isService: true,
})

/** Rates since 22 September 2025, checked to November 2026. The first match wins; null offers nothing. */
const TEXTILE_CODES: [RegExp, HsnSuggestion | null][] = [
  [/^510[123]/, goods(label('Raw wool and hair'), '0')],
  [/^560122/, goods(label('Filter rods'), '18')],
  [/^630532/, goods(label('Plastic bulk bags'), '18')],
  [/^(500[123]|5303|630533|6309|6310)/, null],
  [/^(5\d|60)/, goods(label('Fibre, yarn or fabric'), '5')],
  [/^6[123]/, goods(label('Garments and made-ups'), '5', true)],
  [/^99882[12]/, service(label('Textile job work'), '5')],
  [/^9961/, service(label('Brokerage'), '18')],
  [/^(996511|996791)/, service(label('Goods transport'), '5')],
]

export function suggestFromHsn(hsn: string): HsnSuggestion | null {
  return hsn.length < 4 ? null : (TEXTILE_CODES.find(([pattern]) => pattern.test(hsn))?.[1] ?? null)
}
