import { waitFor } from '@testing-library/react-native'
import { coded, files, fileSystem, sharing } from '../../testing/device'
import { fill, launch, openBooks, PASSWORD, see, tap } from '../../testing/phone'

test('an export that is denied its folder is explained and shared instead', async () => {
  const books = await openBooks()
  launch()
  await fill({ 'E-mail': books.email, Password: PASSWORD })
  await tap('Sign in')
  await tap(/Resham Fabrics/)
  await tap(/Reports$/)
  await tap(/^Cash and bank book/)
  await see('Money in')

  fileSystem.Directory.pickDirectoryAsync.mockRejectedValueOnce(coded('ERR_PERMISSION_DENIED'))
  await tap('Export or share')
  await tap('Excel')
  await see('The file could not be saved')
  await tap('Share instead')
  await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalledTimes(1))
  const [uri, { mimeType }] = sharing.shareAsync.mock.calls[0]
  expect(uri).toMatch(/Cash and bank book .* Resham Fabrics\.xlsx$/)
  expect(mimeType).toContain('spreadsheetml')
  expect(files.get(uri)).toContain('xl/worksheets/sheet1.xml')
})
