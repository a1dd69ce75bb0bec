/** Markup that is safe to place in a page. Only `html` and `trusted` make it. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup
  }
}
export type { Html }

/** Text is escaped; null, undefined and booleans print nothing, so `a && html`…`` works. */
export type Content = Html | string | number | boolean | null | undefined | Content[]

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
}
const CHARACTERS = new Map(Object.entries(ENTITIES).map(([sign, entity]) => [entity, sign]))

function render(content: Content): string {
  if (content instanceof Html) return content.toString()
  if (Array.isArray(content)) return content.map(render).join('')
  if (content === null || content === undefined || typeof content === 'boolean') return ''
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? '')
}

/** The text that `html` escaped. */
export const unescaped = (markup: string): string =>
  markup.replace(/&#?\w+;/g, (entity) => CHARACTERS.get(entity) ?? entity)

export const isBlank = (content: Content): boolean => render(content).trim() === ''

/** A template whose values are escaped, unless they came from another template. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(parts.map((part, index) => part + render(values[index])).join(''))
}

/** For markup written in the source. Never pass it anything that a user typed. */
export const trusted = (markup: string): Html => new Html(markup)

/** Any text as a CSS string that cannot end the string or the style sheet. */
export function cssString(text: string): string {
  const escaped = text.replace(/[^\w]/gu, (sign) => `\\${sign.codePointAt(0)?.toString(16)} `)
  return `"${escaped}"`
}
