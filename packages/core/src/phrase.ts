/** A sentence kept apart from its values, so that the phone can translate it. English is the key. */
export interface Phrase {
  text: string
  /** A value may be a sentence of its own. */
  values?: Record<string, string | number | Phrase>
}

export function say(text: string, values?: Phrase['values']): Phrase {
  return { text, values }
}

/** Marks text that is translated where it is shown, such as a table of names. */
export function label(text: string): string {
  return text
}

export function inEnglish({ text, values = {} }: Phrase): string {
  return text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
    const value = values[name] ?? ''
    return typeof value === 'object' ? inEnglish(value) : String(value)
  })
}
