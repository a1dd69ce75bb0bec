import { newId } from './new-id'

export const formStorage = {
  read: (name: string): string | null => localStorage.getItem(name),
  write: (name: string, text: string): void => localStorage.setItem(name, text),
}

/** This tab's, and the same after a reload. */
export function windowId(): string {
  const id = sessionStorage.getItem('window') ?? newId()
  sessionStorage.setItem('window', id)
  return id
}
