import { page } from '@textile/core/print/page'
import { coded, files, fileSystem, pickerClosed, print, sharing } from '../testing/device'
import { safeFileName } from './file-types'
import { pdfFile, pickFile, printHtml, saveFile, sharePdf } from './files'

const SHEET = { name: 'Stock.xlsx', mimeType: 'application/vnd.ms-excel', data: 'first' }

beforeEach(() => {
  jest.clearAllMocks()
  files.clear()
})

test('a landscape page is shared on its side, under a name that a file can have', async () => {
  const html = page({ title: 'Ledger', sheets: [], landscape: true })
  await sharePdf(html, 'INV/26-27/1 M/s. અંબિકા')
  expect(print.printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 842, height: 595, textZoom: 100 }),
  )
  expect(files.get('file:///cache/INV-26-27-1 M-s. અંબિકા.pdf')).toBe(html)
  expect(sharing.shareAsync).toHaveBeenCalledTimes(1)
})

test('a PDF is saved and a picked file is read, also inside Expo Go', async () => {
  expect(await saveFile(await pdfFile('<p>₹5', 'Ledger'))).toBe('saved')
  expect(files.get('file:///Documents/Ledger.pdf')).toBe('<p>₹5')
  const picked = await pickFile(['text/csv'])
  expect([picked.name, picked.size, await picked.text()]).toEqual(['Parties.csv', 3, 'a,b'])
})

test('closing the print panel is no failure, but a failed job is', async () => {
  print.printAsync.mockRejectedValueOnce(coded('ERR_PRINT_INCOMPLETE'))
  await expect(printHtml('<p>')).resolves.toBeUndefined()
  print.printAsync.mockRejectedValueOnce(coded('ERR_PRINTING_JOB_FAILED'))
  await expect(printHtml('<p>')).rejects.toThrow()
})

test('saving never overwrites an earlier export', async () => {
  expect([await saveFile(SHEET), await saveFile({ ...SHEET, data: 'second' })]).toEqual([
    'saved',
    'saved',
  ])
  expect(Object.fromEntries(files)).toEqual({
    'file:///Documents/Stock.xlsx': 'first',
    'file:///Documents/Stock (2).xlsx': 'second',
  })
})

test('a closed picker is told apart from denied access', async () => {
  fileSystem.Directory.pickDirectoryAsync
    .mockRejectedValueOnce(pickerClosed())
    .mockRejectedValueOnce(coded('ERR_INVALID_PERMISSION'))
  expect([await saveFile(SHEET), await saveFile(SHEET)]).toEqual(['cancelled', 'denied'])
})

test('a file name cannot leave its folder or outgrow the file system', () => {
  expect(safeFileName('../../x.pdf')).toBe('-..-x.pdf')
  const long = safeFileName(`${'ક'.repeat(200)}.xlsx`)
  expect([Buffer.byteLength(long) < 255, long.endsWith('.xlsx')]).toEqual([true, true])
})
