import { getDocumentAsync } from 'expo-document-picker'
import {
  pdfName,
  safeFileName,
  type OutgoingFile,
  type PickedFile,
  type SaveOutcome,
} from './file-types'
import { t } from './i18n'
import { notify } from './notify'

const FRAME_ID = 'print-frame'

/** The frame stays until the next print: some browsers return before their dialog has read it. */
async function openPrintDialog(html: string, fileName?: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html })
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals')
  frame.setAttribute('aria-hidden', 'true')
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden'
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true })
    document.body.append(frame)
  })
  // The dialog names its PDF after the tab.
  const { title } = document
  document.title = pdfName(fileName ?? frame.contentDocument?.title ?? title).slice(0, -4)
  frame.contentWindow?.print()
  document.title = title
}

export const printHtml = (html: string): Promise<void> => openPrintDialog(html)

/** A browser makes a PDF only in its print dialog, with "Save as PDF". */
export async function sharePdf(html: string, fileName: string): Promise<void> {
  notify(t('Choose “Save as PDF”, then attach the file in WhatsApp.'))
  // The dialog stops the page, so the words are given time to appear.
  await new Promise((resolve) => setTimeout(resolve, 400))
  await openPrintDialog(html, fileName)
}

/** The dialog does not tell whether it saved, so nothing is claimed. */
export async function savePdf(html: string, fileName: string): Promise<SaveOutcome> {
  await openPrintDialog(html, fileName)
  return 'cancelled'
}

const asFile = ({ name, mimeType, data }: OutgoingFile): File =>
  new File([data as BlobPart], safeFileName(name), { type: mimeType })

export async function saveFile(outgoing: OutgoingFile): Promise<SaveOutcome> {
  const file = asFile(outgoing)
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement('a'), { href, download: file.name }).click()
  setTimeout(() => URL.revokeObjectURL(href), 60_000)
  return 'saved'
}

/** Browsers share only some kinds of file, and most desktops none: the rest are downloaded. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  try {
    await navigator.share({ files: [asFile(outgoing)] })
  } catch (error) {
    if ((error as Error).name !== 'AbortError') await saveFile(outgoing)
  }
}

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file
  if (!file) return null
  const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer())
  return { name: file.name, size: file.size, bytes, text: () => file.text() }
}
