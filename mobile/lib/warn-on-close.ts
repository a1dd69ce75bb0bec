/** Only a browser's tab can be closed over unsaved work; a phone keeps the app as it is. */
export function useWarnOnClose(_hasUnsavedWork: () => boolean): void {}

export const isAddressOf = (_pathname: string): boolean => false
