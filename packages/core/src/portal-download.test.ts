import { expect, test } from 'vitest'
import { CFB } from 'xlsx'
import { downloadText } from './portal-download'

const reply = '{"SignedQRCode":"eyJhbGci.eyJkYXRh.c2ln-_0"}'

function zipOf(text) {
  const files = CFB.utils.cfb_new()
  CFB.utils.cfb_add(files, '/1.json', Buffer.from(text))
  return Uint8Array.from(CFB.write(files, { fileType: 'zip', type: 'buffer', compression: true }))
}

test.each([
  ['UTF-8', Buffer.from(`\ufeff${reply}`)],
  ["Notepad's Unicode", Buffer.from(`\ufeff${reply}`, 'utf16le')],
  ['a zip', zipOf(reply)],
])('a result saved as %s keeps its signed QR', (_form, bytes) => {
  expect(downloadText(bytes)).toContain(reply)
})

test('a zip that was cut short is refused as such', () => {
  expect(() => downloadText(zipOf(reply).slice(0, -40))).toThrow('zip file cannot be opened')
})
