import { expect, test } from 'vitest'
import { findPhrases, LANGUAGES, translationsOf } from '../../../scripts/phrases.mjs'

const phrases = [...findPhrases().keys()].sort()
const placeholders = (text) => (text.match(/\{\{\w+\}\}/g) ?? []).sort().join()

test.each(LANGUAGES)(
  '%s has every phrase and no other, each with its own placeholders',
  (language) => {
    const translations = translationsOf(language)
    expect(phrases.filter((phrase) => !translations[phrase])).toEqual([])
    expect(Object.keys(translations).sort()).toEqual(phrases)
    expect(
      phrases.filter((phrase) => placeholders(translations[phrase]) !== placeholders(phrase)),
    ).toEqual([])
  },
)
