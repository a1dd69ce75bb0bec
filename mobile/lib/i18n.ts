import type { Phrase } from '@textile/core/phrase'
import { createInstance } from 'i18next'
import { createStore } from './store'

export type Language = 'en' | 'hi' | 'gu'

export const language = createStore<Language>('en')
export const i18n = createInstance()

// The English sentence is the key, so its dots and colons are not separators.
void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
})

/** Hindi and Gujarati use one form of these words after any number. */
const COUNTED = /\{\{(\w+)\}\} (day|taka|pc|row|line|bill|decimal)s\b/g

export function t(text: string, values: Phrase['values'] = {}): string {
  const key =
    language.get() === 'en'
      ? text.replace(COUNTED, (plural, name: string, noun: string) =>
          String(values[name]) === '1' ? `1 ${noun}` : plural,
        )
      : text
  return i18n.t(key, { replace: values })
}

export function spoken({ text, values = {} }: Phrase): string {
  const words = Object.entries(values).map(([name, value]) => [
    name,
    value && typeof value === 'object' ? spoken(value) : value,
  ])
  return t(text, Object.fromEntries(words))
}

/** Facts joined by middle dots, leaving out what is missing. */
export function dotted(...facts: (string | number | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ')
}
