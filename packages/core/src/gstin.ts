const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'

/** A taxpayer's GSTIN holds its PAN. It is a pattern that PostgreSQL reads too. */
export const PAN_IN_GSTIN = '^[0-9]{2}([A-Z]{5}[0-9]{4}[A-Z])'
/** A UN body's or an embassy's number. */
export const UIN = '^[0-9]{4}[A-Z]{3}[0-9]{5}[UO]N[0-9A-Z]$'

const TAXPAYER = `${PAN_IN_GSTIN}[1-9A-Z][Z1-9ABD-J][0-9A-Z]$`
/** A government office registers under its TAN, as a deductor (D) or as a department (Z). */
const UNDER_TAN = '^[0-9]{2}[A-Z]{4}[0-9]{5}[A-Z][1-9A-Z][DZ][0-9A-Z]$'

export const GSTIN_PATTERN = new RegExp([TAXPAYER, UNDER_TAN, UIN].join('|'))

/** Adds the check character to the first fourteen. */
export function completeGstin(body: string): string {
  const total = [...body].reduce((running, character, index) => {
    const product = ALPHABET.indexOf(character) * (index % 2 ? 2 : 1)
    return running + Math.floor(product / 36) + (product % 36)
  }, 0)
  return body + ALPHABET.charAt((36 - (total % 36)) % 36)
}

export function isGstin(text: string): boolean {
  return GSTIN_PATTERN.test(text) && completeGstin(text.slice(0, 14)) === text
}
