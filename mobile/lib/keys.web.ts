import { useEffect, useEffectEvent } from 'react'
import type { TextInputProps } from 'react-native'
import { colors } from '@/theme/tokens'
import type { Shortcut } from './keys'

const sheetIsOpen = (): boolean => document.querySelector('[aria-modal="true"]') !== null

const KEYS: Record<Shortcut, (event: KeyboardEvent) => boolean> = {
  save: (event) =>
    (event.ctrlKey || event.metaKey) && ['KeyS', 'Enter'].includes(event.code) && !sheetIsOpen(),
  addLine: (event) => event.altKey && event.code === 'KeyN' && !sheetIsOpen(),
  addPartyLine: (event) => event.altKey && event.code === 'KeyP' && !sheetIsOpen(),
  another: (event) => event.altKey && event.code === 'KeyN',
  up: (event) => event.key === 'ArrowUp',
  down: (event) => event.key === 'ArrowDown',
}

function useKey(matches: (event: KeyboardEvent) => boolean, act: (() => unknown) | null): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (!act || event.isComposing || !matches(event)) return
    event.preventDefault()
    event.stopPropagation()
    act()
  })
  useEffect(() => {
    const listen = (event: KeyboardEvent): void => onKey(event)
    // While capturing, because a text input keeps its keys from bubbling.
    document.addEventListener('keydown', listen, true)
    return () => document.removeEventListener('keydown', listen, true)
  }, [])
}

export function useShortcut(shortcut: Shortcut, act: (() => unknown) | null): void {
  useKey(KEYS[shortcut], act)
}

const FIELDS = 'input:not([readonly]), textarea'
const PICKERS = '[aria-haspopup="dialog"]:not([aria-disabled="true"])'
const TICKS = '[role="checkbox"], [role="switch"]'
// Chips with no label only suggest a value for another field.
const CHOICES = '[role="radiogroup"][aria-label] [aria-checked="true"]'
const STOPS = [FIELDS, PICKERS, TICKS, CHOICES, '[aria-keyshortcuts]'].join()

const isOn = ({ target }: Event, selector: string): boolean =>
  target instanceof Element && target.matches(selector)

const isPlain = (event: KeyboardEvent): boolean => !(event.ctrlKey || event.metaKey || event.altKey)

function workControl(event: KeyboardEvent): void {
  const control = event.target as HTMLElement
  const press = (element: Element | null): void => {
    event.preventDefault()
    if (!(element instanceof HTMLElement)) return
    element.focus()
    element.click()
  }
  if (!isPlain(event)) return
  if (event.key === ' ' && isOn(event, `${TICKS}, [role="radio"]`)) press(control)
  if (isOn(event, '[role="radio"]')) {
    if (event.key === 'ArrowRight') press(control.nextElementSibling)
    if (event.key === 'ArrowLeft') press(control.previousElementSibling)
  }
  // The sheet's field has the focus before the letter arrives, and so receives it.
  if (/^\S$/.test(event.key) && isOn(event, PICKERS)) control.click()
}

export function useControlKeys(): void {
  useEffect(() => {
    const ring = document.head.appendChild(document.createElement('style'))
    ring.textContent = `[tabindex="0"]:focus-visible { outline: 2px solid ${colors.primary}; outline-offset: 2px }`
    document.addEventListener('keydown', workControl, true)
    return () => {
      ring.remove()
      document.removeEventListener('keydown', workControl, true)
    }
  }, [])
}

function stopsInFront(): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(STOPS)].filter(
    (stop) => stop.offsetParent && !stop.closest('[aria-hidden="true"]'),
  )
}

// A sheet takes the focus away, so the form's own place is remembered.
let from: Element = document.body
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof Element && target.closest('#root') && !sheetIsOpen()) from = target
})

function focusNext(card?: string): void {
  const isNext = (stop: HTMLElement): unknown =>
    card
      ? stop.closest('[role="group"]')?.ariaLabel === card
      : from.compareDocumentPosition(stop) & Node.DOCUMENT_POSITION_FOLLOWING
  const next = stopsInFront().find(isNext)
  if (!next) return
  next.focus()
  // Its label and its hint come into view with it.
  next.style.scrollMarginBlock = '72px'
  next.scrollIntoView({ block: 'nearest' })
}

export function useEnterMovesOn(on: boolean): void {
  const isPlainEnter = (event: KeyboardEvent): boolean =>
    event.key === 'Enter' &&
    isPlain(event) &&
    !event.shiftKey &&
    isOn(event, `input, textarea, ${TICKS}, ${CHOICES}, [data-answered="true"]`) &&
    !sheetIsOpen()
  useKey(isPlainEnter, on ? () => focusNext() : null)
}

export function moveOn(card?: string): void {
  // After the render that closes a sheet or adds the card, and before a fast typist's next key.
  queueMicrotask(() => focusNext(card))
}

export function comeBack(): void {
  setTimeout(() => document.activeElement === document.body && (from as HTMLElement).focus())
}

export function startAtFirstField(): void {
  setTimeout(() => stopsInFront()[0]?.focus())
}

export function goToFault(): void {
  const marked = '[aria-invalid="true"], [data-invalid="true"]'
  if (document.activeElement?.matches(marked)) return
  stopsInFront()
    .find((stop) => stop.matches(marked))
    ?.focus()
}

// The library's own selecting waits for a timer, by when it would take in the first digits typed.
export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus: ({ target }) => (target as unknown as HTMLInputElement).select(),
}
