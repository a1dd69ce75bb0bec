import { useEffect } from 'react'

export function useWarnOnClose(hasUnsavedWork: () => boolean): void {
  useEffect(() => {
    const warn = (event: BeforeUnloadEvent): void => {
      if (hasUnsavedWork()) event.preventDefault()
    }
    window.addEventListener('beforeunload', warn)
    return () => window.removeEventListener('beforeunload', warn)
  }, [hasUnsavedWork])
}

/** Whether the browser's address is this screen's. */
export const isAddressOf = (pathname: string): boolean => location.pathname.endsWith(pathname)
