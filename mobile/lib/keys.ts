import type { TextInputProps } from 'react-native'

/** `save` is Ctrl+S or Ctrl+Enter; `addLine` and, after a save, `another` are Alt+N; `addPartyLine` is Alt+P. */
export type Shortcut = 'save' | 'addLine' | 'addPartyLine' | 'another' | 'up' | 'down'

// A phone has no such keys. The browser's twin does the work.

/** Null switches it off, as for a screen that is not in front. */
export function useShortcut(_shortcut: Shortcut, _act: (() => unknown) | null): void {}

/** While `on`, Enter in a field goes to the next one. */
export function useEnterMovesOn(_on: boolean): void {}

/** Space ticks, the arrows go along chips, and typing at a picker starts its search. */
export function useControlKeys(): void {}

/** Focuses the field after the one in focus or, given a card's title, that card's first. */
export function moveOn(_card?: string): void {}

/** Gives the focus back to the form's own place, if a closed sheet left it nowhere. */
export function comeBack(): void {}

export function startAtFirstField(): void {}

/** Focuses the first field with an error, which may be a picker or a date. */
export function goToFault(): void {}

/** For a field whose text is replaced by what is typed next. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true }
