export interface OutgoingFile {
  name: string
  mimeType: string
  data: string | Uint8Array
  /** Of `data`, where that is a string of bytes and not text. */
  encoding?: 'base64'
  /** What a message calls it, where that is more than its name. */
  title?: string
}

export const PDF_TYPE = 'application/pdf'

/** The WhatsApp chat that a browser with no share sheet opens. */
export interface Chat {
  /** Without one, WhatsApp asks whom to send it to. */
  phone?: string | null
  /** The message's line under the file's title. */
  detail?: string
}

export type SaveOutcome = 'saved' | 'cancelled' | 'denied'

/** Read on demand, so that a file can be refused by its size first. */
export interface PickedFile {
  name: string
  size: number
  bytes(): Promise<Uint8Array>
  text(): Promise<string>
}

/** Three bytes a letter in Gujarati, and a file system takes 255 bytes. */
const MAX_NAME_LETTERS = 70

/** A name that every file system takes: "INV/26-27/1.pdf" becomes "INV-26-27-1.pdf". */
export function safeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^([^]*?)(\.\w{1,8})?$/.exec(name) ?? []
  const letters = [...stem.replace(/[/\\:*?"<>|%#[\]^`{}]/g, '-').replace(/\s+/g, ' ')]
  const kept = letters.filter((letter) => letter >= ' ').slice(0, MAX_NAME_LETTERS)
  return (kept.join('').replace(/^[. ]+|[. ]+$/g, '') || 'document') + extension
}

export const pdfName = (name: string): string => safeFileName(`${name.replace(/\.pdf$/i, '')}.pdf`)
