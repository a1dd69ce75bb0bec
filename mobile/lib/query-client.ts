import { QueryClient } from '@tanstack/react-query'

// The API client does its own retrying.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, staleTime: 10_000, networkMode: 'always' } },
})

/** A whole list of masters that takes several requests, and so is fetched sparingly. */
export const isLongList = (data: unknown): boolean => Array.isArray(data) && data.length > 1000
