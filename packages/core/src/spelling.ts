/** Names that differ only in case or spacing have one key. */
export const nameKey = (name: string): string =>
  name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase()

/** A bill number's runs of letters and of digits, without case or leading zeros. */
export function billNumberParts(number: string): string[] {
  const runs = number.toUpperCase().match(/[\p{L}\p{M}]+|\p{Nd}+/gu) ?? [number]
  return runs.map((run) => run.replace(/^0+(?=\d)/, ''))
}

/** GW/101, GW-101 and gw 0101 have one key; 1/11 and 11/1 have two. */
export const billNumberKey = (number: string): string => billNumberParts(number).join(' ')
