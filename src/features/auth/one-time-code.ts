import { randomInt } from 'node:crypto'

/** No 0, O, 1 or I, which are mistaken for each other. */
const LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ'

/** Fifty random bits that can be typed on a phone. */
export function newCode(): string {
  return Array.from({ length: 10 }, () => LETTERS[randomInt(LETTERS.length)]).join('')
}
