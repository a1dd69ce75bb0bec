import { CFB } from 'xlsx'
import { say } from './phrase'
import { invalid } from './refusal'

/** Signed QRs are ASCII, so nothing that matters is lost, whatever the file's encoding. UTF-16 adds only zeros. */
function ascii(bytes: ArrayLike<number>): string {
  return Array.from(bytes, (byte) =>
    byte === 0 ? '' : String.fromCharCode(byte >= 32 && byte < 127 ? byte : 32),
  ).join('')
}

function unzipped(bytes: Uint8Array): { content?: Uint8Array }[] {
  try {
    return CFB.read(bytes, { type: 'array' }).FileIndex
  } catch {
    throw invalid('unreadable', say('This zip file cannot be opened. Download it again.'))
  }
}

/** The text of a download from the portal: JSON, or every file in a zip. */
export function downloadText(bytes: Uint8Array): string {
  if (bytes[0] !== 0x50 || bytes[1] !== 0x4b) return ascii(bytes)
  return unzipped(bytes)
    .map(({ content }) => ascii(content ?? []))
    .join('\n')
}
