import { say } from '@textile/core/phrase'
import { footerOf, paperOf, titleOf } from '@textile/core/print/page'
import { invalid } from '@textile/core/refusal'
import { Asset } from 'expo-asset'
import { PDF_FONTS } from './fonts'
import type { PdfJob, PdfResult } from './worker'

const pixels = (points: number): number => (points * 96) / 72

function jobFor(html: string): PdfJob {
  const { width, height, margin } = paperOf(html)
  return {
    html,
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's way to name an asset
    wasmUrl: Asset.fromModule(require('takumi-pdf/takumi_pdf_wasm_bg.wasm')).uri,
    fonts: PDF_FONTS,
    options: {
      size: 'a4',
      landscape: width > height,
      margin: pixels(margin),
      footer: footerOf(html),
      metadata: { title: titleOf(html) },
      // Tags make a long report several times the size.
      tagged: false,
      // An emoji in a remark prints as a box, and does not stop the bill.
      uncoveredText: 'placeholder',
    },
  }
}

/**
 * Draws a document from `page` as a PDF, in a browser. Each has a worker of its own, so the screen
 * stays alive during a long report, and the memory is given back afterwards.
 */
export async function renderPdf(html: string): Promise<Uint8Array> {
  const worker = new Worker(new URL('./worker', window.location.href))
  const result = await new Promise<PdfResult>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<PdfResult>): void => resolve(data)
    worker.onerror = (): void => resolve({ failure: 'The PDF worker did not start' })
    worker.postMessage(jobFor(html))
  }).finally(() => worker.terminate())
  if ('pdf' in result) return result.pdf
  throw invalid(
    'pdfFailed',
    say(
      'The PDF could not be made. The first one on a device needs a connection. If there is one, reload the page. ({{failure}})',
      result,
    ),
  )
}
