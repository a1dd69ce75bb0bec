import { paperOf } from '@textile/core/print/page'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync, type FilePrintResult } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import {
  PDF_TYPE,
  pdfName,
  safeFileName,
  type Chat,
  type OutgoingFile,
  type PickedFile,
  type SaveOutcome,
} from './file-types'

export const ASKS_FOR_FOLDER: boolean = true

/** Some 250 pages. */
export const MAX_PDF_ROWS: number = 10_000

/** Closing the iOS print panel, or either system's folder picker, arrives as an error. */
const CLOSED = ['ERR_PRINT_INCOMPLETE', 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']

const wasClosed = (error: unknown): boolean => CLOSED.includes((error as { code: string }).code)

function renderPdf(html: string, { base64 = false } = {}): Promise<FilePrintResult> {
  const { width, height, margin } = paperOf(html)
  return printToFileAsync({
    html,
    base64,
    width,
    height,
    // iOS takes its margins from here, and Android from the page's own styles.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise scale the page's text by the phone's font size.
    textZoom: 100,
  })
}

export async function pdfFile(html: string, fileName: string): Promise<OutgoingFile> {
  // Inside Expo Go on Android, the file that expo-print writes is out of this app's reach.
  const { base64: data = '' } = await renderPdf(html, { base64: true })
  return { name: pdfName(fileName), mimeType: PDF_TYPE, data, encoding: 'base64' }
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

export const openPdf: (html: string, fileName: string) => Promise<void> = printHtml

/** Opens the share sheet. The file stays in the cache, since the chosen app reads it later. */
export async function shareFile(
  { name, mimeType, data, encoding }: OutgoingFile,
  _chat?: Chat,
): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name))
  file.create({ overwrite: true })
  file.write(data, { encoding: encoding ?? 'utf8' })
  await shareAsync(file.uri, { mimeType, dialogTitle: name })
}

export const sharePdf = async (html: string, fileName: string, _chat?: Chat): Promise<void> =>
  shareFile(await pdfFile(html, fileName))

/** iOS refuses a name that is taken, and an earlier export must not be overwritten. */
function freeName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name))
  let free = name
  for (let copy = 2; taken.has(free); copy++) free = name.replace(/(\.\w+)?$/, ` (${copy})$1`)
  return free
}

/** Asks for a folder and writes the file there. */
export async function saveFile({
  name,
  mimeType,
  data,
  encoding,
}: OutgoingFile): Promise<SaveOutcome> {
  try {
    const folder = await Directory.pickDirectoryAsync()
    const file = folder.createFile(freeName(folder, safeFileName(name)), mimeType)
    file.write(data, { encoding: encoding ?? 'utf8' })
    return 'saved'
  } catch (error) {
    return wasClosed(error) ? 'cancelled' : 'denied'
  }
}

/** Null when the picker is closed. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  // Inside Expo Go on Android the picker's copy is out of reach too, but the original can be read.
  const copyToCacheDirectory = Platform.OS !== 'android'
  const [asset] = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory })).assets ?? []
  if (!asset) return null
  const file = new File(asset.uri)
  return {
    name: asset.name,
    size: asset.size ?? file.size,
    bytes: () => file.bytes(),
    text: () => file.text(),
  }
}
