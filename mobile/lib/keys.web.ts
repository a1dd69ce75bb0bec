import { useEffect, useEffectEvent } from 'react'
import type { Shortcut } from './keys'

const sheetIsOpen = (): boolean => document.querySelector('[aria-modal="true"]') !== null

const KEYS: Record<Shortcut, (event: KeyboardEvent) => boolean> = {
  save: (event) =>
    (event.ctrlKey || event.metaKey) && ['KeyS', 'Enter'].includes(event.code) && !sheetIsOpen(),
  addLine: (event) => event.altKey && event.code === 'KeyN' && !sheetIsOpen(),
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

const STOPS =
  'input:not([readonly]), textarea, [aria-haspopup="dialog"]:not([aria-disabled="true"]), [aria-keyshortcuts]'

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
  stopsInFront().find(isNext)?.focus()
}

export function useEnterMovesOn(on: boolean): void {
  const isPlainEnter = (event: KeyboardEvent): boolean =>
    event.key === 'Enter' &&
    !event.ctrlKey &&
    !event.metaKey &&
    event.target instanceof HTMLInputElement &&
    !sheetIsOpen()
  useKey(isPlainEnter, on ? () => focusNext() : null)
}

export function moveOn(card?: string): void {
  // After the render that closes a sheet or adds the card.
  setTimeout(() => focusNext(card))
}

export function startAtFirstField(): void {
  setTimeout(() => stopsInFront()[0]?.focus())
}
