import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import { files, print, secrets, secureStore, sharing } from '../../testing/device'
import { fill, launch, openBooks, PASSWORD, see, tap } from '../../testing/phone'

test('an owner signs in, raises an invoice, prints it and shares it', async () => {
  const books = await openBooks()
  launch()
  await fill({ 'E-mail': books.email, Password: PASSWORD })
  await tap('Sign in')
  await tap(/Resham Fabrics/)
  expect(secureStore.setItemAsync).toHaveBeenCalledWith(
    'session',
    expect.stringContaining('refreshToken'),
  )

  await tap('New Invoice')
  await tap('Customer')
  await tap(/અંબિકા Cloth/)
  await tap('Next')
  await tap('Item')
  await tap(/Georgette/)
  await fill({ Quantity: '100', Rate: '200' })
  await tap('Next')
  await tap('Save')
  await see(/INV\/\d\d-\d\d\/1 is saved/)
  expect((await books.get('invoices')).rows).toMatchObject([{ total: '21000.00' }])

  await tap('PDF')
  await waitFor(() => expect(print.printAsync).toHaveBeenCalledTimes(1))
  expect(print.printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  )
  expect(files.get(print.printAsync.mock.calls[0][0].uri)).toContain('₹21,000.00')

  await tap('Share on WhatsApp')
  await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalledTimes(1))
  const [uri, options] = sharing.shareAsync.mock.calls[0]
  expect(uri).toMatch(/^file:\/\/\/cache\/INV-\d\d-\d\d-1 અંબિકા Cloth\.pdf$/)
  expect(options.mimeType).toBe('application/pdf')
  expect(files.get(uri)).toContain('Twenty One Thousand Rupees Only')

  const ordinary = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  expect(ordinary).toContain('Georgette')
  expect(ordinary).not.toContain(JSON.parse(secrets.get('session')).refreshToken)
})
