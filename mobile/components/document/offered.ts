/** What the app filled into a line, kept in the line so that it outlives the step that showed it. */
export interface Offered {
  itemId: string
  /** The party that it was offered to. Null while the line is as it came, from a saved bill or an order. */
  to: string | null
  /** Null marks a field that the user has taken over. */
  values: Record<string, string | null>
  /** The user has seen the server's answer, so a later one for this item and party changes nothing. */
  isFinal?: boolean
}

export type Figures = Record<string, string>

export const NOT_OFFERED: Offered = { itemId: '', to: null, values: {} }

/**
 * The fields to change when `offer` is made for the line's item and this party. An earlier offer gives
 * way, to `blank` if there is no new one. What was typed stays.
 */
export function takeOffer(
  line: { itemId: string; offered: Offered },
  to: string,
  offer: Partial<Figures>,
  blank: Figures,
): { changes: Figures; offered: Offered } {
  const { itemId, offered: was } = line
  const isFresh = was.itemId !== itemId || was.to !== to
  const [changes, values]: [Figures, Offered['values']] = [{}, {}]
  for (const [key, empty] of Object.entries(blank)) {
    const [text, earlier] = [(line as Record<string, unknown>)[key], was.values[key]]
    const isFree = isFresh ? text === empty || text === earlier : text === earlier
    const next = offer[key] ?? empty
    values[key] = isFree ? next : null
    if (isFree && next !== text) changes[key] = next
  }
  return { changes, offered: { itemId, to, values } }
}
