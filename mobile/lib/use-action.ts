import { useRef, useState } from 'react'
import { notifyError } from './notify'

/** Runs one piece of work at a time, says while it is busy, and shows its failure. */
export function useAction(): [busy: boolean, run: (work: () => unknown) => void] {
  const [busy, setBusy] = useState(false)
  const running = useRef(false)
  async function run(work: () => unknown): Promise<void> {
    if (running.current) return
    try {
      const result = work()
      if (!(result instanceof Promise)) return
      running.current = true
      setBusy(true)
      await result
    } catch (error) {
      notifyError(error)
    } finally {
      running.current = false
      setBusy(false)
    }
  }
  return [busy, (work) => void run(work)]
}
