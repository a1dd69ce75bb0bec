import { positiveQty } from '@textile/core/fields'
import { MAX_TAKAS } from '@textile/core/invoice'
import { plain } from '@textile/core/money'
import { say, type Phrase } from '@textile/core/phrase'

/** Adds one typed length, or a pasted column or row of them. If any is no length, none is added. */
export function addTakas(takas: string[], text: string): { takas: string[]; fault?: Phrase } {
  const words = text.split(/[\s;]+/).filter(Boolean)
  const wrong = words.find((word) => !positiveQty.safeParse(word).success)
  if (wrong)
    return {
      takas,
      fault: say('"{{text}}" is not a length. Type it like 102.5.', { text: wrong.slice(0, 20) }),
    }
  if (takas.length + words.length > MAX_TAKAS)
    return { takas, fault: say('A line holds {{max}} takas at most.', { max: MAX_TAKAS }) }
  return { takas: [...takas, ...words.map(plain)] }
}
