import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { pickFile } from '@/lib/files'

/** A file from the portal's website; null if the user picks none. */
export async function pickDownload(): Promise<Uint8Array | null> {
  // Chat apps hand such files on under all kinds of types.
  const file = await pickFile(['*/*'])
  if (file && file.size > 5_000_000)
    throw invalid('tooLarge', say('A file from the portal can be 5 MB at most.'))
  return file && file.bytes()
}
