import { execFileSync } from 'node:child_process'
import { mkdirSync, writeFileSync } from 'node:fs'
import jsQR from 'jsqr'
import { PNG } from 'pngjs'

/** Coarser than any office printer. */
const DOTS_AN_INCH = '200'

/** A PDF as its receiver sees it, read by Poppler. In `text` and `pages` any spacing is one space. */
export function readPdf(bytes) {
  const poppler = (command, ...args) =>
    execFileSync(command, args, { input: bytes, maxBuffer: 2 ** 28 })
  const pages = poppler('pdftotext', '-raw', '-', '-')
    .toString()
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/[\s\u200e]+/g, ' ').trim())
  return {
    pages,
    text: pages.join(' '),
    size: bytes.length,
    /** What the QR code on the first page holds. */
    qr() {
      const picture = poppler('pdftoppm', '-png', '-singlefile', '-r', DOTS_AN_INCH, '-')
      const { data, width, height } = PNG.sync.read(picture)
      return jsQR(new Uint8ClampedArray(data), width, height)?.data
    },
    /** Saved beside the screenshots. */
    keep(name) {
      mkdirSync('e2e/screenshots', { recursive: true })
      writeFileSync(`e2e/screenshots/${name}.pdf`, bytes)
    },
  }
}

/** Chromium on Linux has no share sheet. This one opens only soon after a tap, as a phone's does. */
function addShareSheet() {
  const { navigator } = globalThis
  navigator.canShare = ({ files }) => files.every(({ type }) => type === 'application/pdf')
  globalThis.sharedFile = new Promise((resolve) => {
    navigator.share = async ({ files: [file] }) => {
      if (!navigator.userActivation.isActive) throw new DOMException('No tap', 'NotAllowedError')
      resolve({ name: file.name, bytes: [...new Uint8Array(await file.arrayBuffer())] })
    }
  })
}

/** The PDF that `action` hands to the share sheet, with its file's name. */
export async function sharedPdf(page, action) {
  await page.evaluate(addShareSheet)
  await action()
  const file = await page.waitForFunction(() => globalThis.sharedFile)
  const { name, bytes } = await file.jsonValue()
  return { name, ...readPdf(Buffer.from(bytes)) }
}

/** The WhatsApp link that `action` opens. It is answered here, so nothing goes to WhatsApp. */
export async function openedChat(page, action) {
  const context = page.context()
  await context.route('https://wa.me/**', (route) => route.fulfill({ body: '' }))
  const [request] = await Promise.all([
    context.waitForEvent('request', (each) => each.url().startsWith('https://wa.me/')),
    action(),
  ])
  const { pathname, searchParams } = new URL(request.url())
  return { number: pathname.slice(1), message: searchParams.get('text') }
}
