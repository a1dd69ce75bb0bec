import { router } from 'expo-router'
import { useState } from 'react'
import { send, useCompanyPath } from '@/lib/data'
import { newId } from '@/lib/new-id'

/** Posts a bill of commission and opens it. It is never queued, since its lines may change meanwhile. */
export function usePosting(collection: string): (input: object) => Promise<void> {
  const path = useCompanyPath()(collection)
  const [id] = useState(newId)
  return async (input) => {
    await send({ method: 'POST', path, key: id, body: { ...input, id } })
    router.replace(`/${collection}/${id}`)
  }
}
