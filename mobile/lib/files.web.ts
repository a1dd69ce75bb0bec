import { titleOf } from '@textile/core/print/page'
import { whatsAppLink } from '@textile/core/whatsapp'
import { getDocumentAsync } from 'expo-document-picker'
import { confirm } from '@/components/ui/confirm'
import {
  PDF_TYPE,
  pdfName,
  safeFileName,
  type Chat,
  type OutgoingFile,
  type PickedFile,
  type SaveOutcome,
} from './file-types'
import { t } from './i18n'
import { renderPdf } from './pdf/render-pdf'

export const ASKS_FOR_FOLDER = false

const IS_PHONE = matchMedia('(pointer: coarse)').matches

/** A phone's browser closes a tab that takes much more memory. */
export const MAX_PDF_ROWS = IS_PHONE ? 2000 : 10_000

export async function pdfFile(html: string, fileName: string): Promise<OutgoingFile> {
  const data = await renderPdf(html)
  return { name: pdfName(fileName), mimeType: PDF_TYPE, data, title: titleOf(html) }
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

export async function openPdf(html: string, fileName: string): Promise<void> {
  await saveFile(await pdfFile(html, fileName))
}

const FRAME_ID = 'print-frame'

/** The frame stays until the next print: some browsers return before their dialog has read it. */
export async function printHtml(html: string): Promise<void> {
  // A phone's browser may print the screen in place of a hidden frame, so it gets the file to print.
  if (IS_PHONE) return openPdf(html, titleOf(html))
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html })
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals')
  frame.setAttribute('aria-hidden', 'true')
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden'
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true })
    document.body.append(frame)
  })
  // The dialog names its own PDF after the tab.
  const { title } = document
  document.title = safeFileName(titleOf(html))
  frame.contentWindow?.print()
  document.title = title
}

/** False where the browser has no share sheet, or refuses this kind of file. */
async function offerToSheet(file: File): Promise<boolean> {
  if (!navigator.canShare?.({ files: [file] })) return false
  // A browser opens the sheet only for a few seconds after a tap, and the file may have taken longer.
  const isTapped =
    navigator.userActivation?.isActive ||
    (await confirm({ title: t('The file is ready'), message: file.name, yes: t('Share') }))
  try {
    if (isTapped) await navigator.share({ files: [file] })
    return true
  } catch (error) {
    return (error as Error).name === 'AbortError'
  }
}

/** A link to a chat cannot carry a file, so the user is told to attach it. That tap also lets the tab open. */
async function offerChat(file: File, link: string): Promise<void> {
  const opens = await confirm({
    title: t('The file is downloaded'),
    message: t('Attach “{{name}}” from your downloads in the chat.', { name: file.name }),
    yes: t('Open WhatsApp'),
    no: t('Not now'),
  })
  if (opens) window.open(link, '_blank', 'noopener')
}

/** Opens the share sheet. Without one the file is downloaded, and with `chat` WhatsApp is offered. */
export async function shareFile(outgoing: OutgoingFile, chat?: Chat): Promise<void> {
  const file = asFile(outgoing)
  if (await offerToSheet(file)) return
  await saveFile(outgoing)
  if (!chat) return
  const opening = t('Please find attached: {{title}}', { title: outgoing.title ?? file.name })
  await offerChat(file, whatsAppLink(chat.phone, [opening, chat.detail].filter(Boolean).join('\n')))
}

export const sharePdf = async (html: string, fileName: string, chat: Chat = {}): Promise<void> =>
  shareFile(await pdfFile(html, fileName), chat)

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file
  if (!file) return null
  const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer())
  return { name: file.name, size: file.size, bytes, text: () => file.text() }
}
