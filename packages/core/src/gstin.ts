const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'

export const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z][Z1-9ABD-J][0-9A-Z]$/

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
