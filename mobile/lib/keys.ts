/** `save` is Ctrl+S or Ctrl+Enter; `addLine` is Alt+N. */
export type Shortcut = 'save' | 'addLine' | 'up' | 'down'

// A phone has no such keys. The browser's twin does the work.

/** Null switches it off, as for a screen that is not in front. */
export function useShortcut(_shortcut: Shortcut, _act: (() => unknown) | null): void {}

/** While `on`, Enter in a field goes to the next one. */
export function useEnterMovesOn(_on: boolean): void {}

/** Focuses the field after the one in focus or, given a card's title, that card's first. */
export function moveOn(_card?: string): void {}

export function startAtFirstField(): void {}
