export const formStorage = {
  read: (name: string): string | null => localStorage.getItem(name),
  write: (name: string, text: string): void => localStorage.setItem(name, text),
}
