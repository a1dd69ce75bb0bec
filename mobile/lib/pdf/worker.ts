import init, { render, type RenderOptions } from 'takumi-pdf/no-init'
import type { PdfFont } from './fonts'

export interface PdfJob {
  html: string
  wasmUrl: string
  fonts: PdfFont[]
  options: RenderOptions
}

export type PdfResult = { pdf: Uint8Array } | { failure: string }

async function draw({ html, wasmUrl, fonts, options }: PdfJob): Promise<Uint8Array> {
  await init({ module_or_path: wasmUrl })
  return render(html, {
    ...options,
    fonts: fonts.map(({ url, ...font }) => ({
      ...font,
      data: async () => (await fetch(url)).arrayBuffer(),
    })),
  })
}

const answer = (result: PdfResult): void => self.postMessage(result)

self.onmessage = ({ data }: MessageEvent<PdfJob>): void =>
  void draw(data).then(
    (pdf) => answer({ pdf }),
    (error: unknown) => answer({ failure: String(error) }),
  )
