import { paperOf } from '@textile/core/print/page'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import {
  pdfName,
  safeFileName,
  type OutgoingFile,
  type PickedFile,
  type SaveOutcome,
} from './file-types'

/** Closing the iOS print panel, or either system's folder picker, arrives as an error. */
const CLOSED = ['ERR_PRINT_INCOMPLETE', 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']

const wasClosed = (error: unknown): boolean => CLOSED.includes((error as { code: string }).code)

async function renderPdf(html: string): Promise<File> {
  const { width, height, margin } = paperOf(html)
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // iOS takes its margins from here, and Android from the page's own styles.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise scale the page's text by the phone's font size.
    textZoom: 100,
  })
  return new File(uri)
}

async function pdfFile(html: string, fileName: string): Promise<OutgoingFile> {
  const rendered = await renderPdf(html)
  const data = await rendered.bytes()
  rendered.delete()
  return { name: pdfName(fileName), mimeType: 'application/pdf', data }
}

/** Opens the system's print panel, which shows the pages and can also save them. */
export async function printHtml(html: string): Promise<void> {
  const { uri } = await renderPdf(html)
  const { width, height } = paperOf(html)
  try {
    await printAsync({ uri, orientation: width > height ? 'landscape' : 'portrait' })
  } catch (error) {
    if (!wasClosed(error)) throw error
  }
}

/** Opens the share sheet. The file stays in the cache, since the chosen app reads it later. */
export async function shareFile({ name, mimeType, data }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name))
  file.create({ overwrite: true })
  file.write(data)
  await shareAsync(file.uri, { mimeType, dialogTitle: name })
}

export const sharePdf = async (html: string, fileName: string): Promise<void> =>
  shareFile(await pdfFile(html, fileName))

/** iOS refuses a name that is taken, and an earlier export must not be overwritten. */
function freeName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name))
  let free = name
  for (let copy = 2; taken.has(free); copy++) free = name.replace(/(\.\w+)?$/, ` (${copy})$1`)
  return free
}

/** Asks for a folder and writes the file there. */
export async function saveFile({ name, mimeType, data }: OutgoingFile): Promise<SaveOutcome> {
  try {
    const folder = await Directory.pickDirectoryAsync()
    folder.createFile(freeName(folder, safeFileName(name)), mimeType).write(data)
    return 'saved'
  } catch (error) {
    return wasClosed(error) ? 'cancelled' : 'denied'
  }
}

export const savePdf = async (html: string, fileName: string): Promise<SaveOutcome> =>
  saveFile(await pdfFile(html, fileName))

/** Null when the picker is closed. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ type: mimeTypes })).assets ?? []
  if (!asset) return null
  const file = new File(asset.uri)
  return { name: asset.name, size: file.size, bytes: () => file.bytes(), text: () => file.text() }
}
