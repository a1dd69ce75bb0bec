import { CFB } from 'xlsx'

/** Signed QRs are ASCII, so nothing that matters is lost, whatever the file's encoding. */
function ascii(bytes: ArrayLike<number>): string {
  return Array.from(bytes, (byte) =>
    String.fromCharCode(byte >= 32 && byte < 127 ? byte : 32),
  ).join('')
}

/** The text of a download from the portal: JSON, or every file in a zip. */
export function downloadText(bytes: Uint8Array): string {
  if (bytes[0] !== 0x50 || bytes[1] !== 0x4b) return ascii(bytes)
  const files: { content?: Uint8Array }[] = CFB.read(bytes, { type: 'array' }).FileIndex
  return files.map(({ content }) => ascii(content ?? [])).join('\n')
}
