import { QueryClient } from '@tanstack/react-query'

// The API client does its own retrying.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, staleTime: 10_000, networkMode: 'always' } },
})
