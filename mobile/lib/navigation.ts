import { router, useLocalSearchParams } from 'expo-router'
import { useRoute } from 'expo-router/react-navigation'

/** A screen opened by its address has nothing behind it, so Back leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** The address of a form that opens with these fields of its input filled in. */
export function prefilled(href: string, fields: object): string {
  return `${href}${href.includes('?') ? '&' : '?'}prefill=${encodeURIComponent(JSON.stringify(fields))}`
}

/** This screen's address, the same whether it was pushed or loaded. `usePathname` is the front screen's. */
export function useOwnHref(): string {
  const [{ name }, params] = [useRoute(), useLocalSearchParams<Record<string, string>>()]
  const valueOf = (key: string): string => encodeURIComponent(params[key] ?? '')
  const path = name.replace(/\/index$/, '').replace(/\[(\w+)\]/g, (_, key: string) => valueOf(key))
  const query = Object.keys(params)
    .filter((key) => !name.includes(`[${key}]`) && !key.startsWith('__'))
    .sort()
    .map((key) => `${key}=${valueOf(key)}`)
  return [`/${path}`, query.join('&')].filter(Boolean).join('?')
}

let waiting: ((id: string) => void) | null = null

/** Opens a record's form from inside another form, and comes back with the new record's id. */
export function addAndReturn(href: string, fields: object, onAdded: (id: string) => void): void {
  waiting = onAdded
  router.push(`${prefilled(href, fields)}&returning=1`)
}

/** Whether this form was opened by `addAndReturn`. After a reload nothing waits for it any more. */
export function useIsAwaited(): boolean {
  return Boolean(useLocalSearchParams<{ returning?: string }>().returning && waiting)
}

export function handBack(id: string): void {
  waiting?.(id)
  waiting = null
  goBack()
}
