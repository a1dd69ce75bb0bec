/** A sentence kept apart from its values, so that the phone can translate it. English is the key. */
export interface Phrase {
  text: string
  values?: Record<string, string | number>
}

export function say(text: string, values?: Phrase['values']): Phrase {
  return { text, values }
}

/** Marks text that is translated where it is shown, such as a table of names. */
export function label(text: string): string {
  return text
}

export function inEnglish({ text, values = {} }: Phrase): string {
  return text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name] ?? ''))
}
