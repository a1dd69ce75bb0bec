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

export function t(text: string, values?: Phrase['values']): string {
  return i18n.t(text, { replace: values ?? {} })
}

export const spoken = (phrase: Phrase): string => t(phrase.text, phrase.values)

/** Facts joined by middle dots, leaving out what is missing. */
export function dotted(...facts: (string | number | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ')
}
