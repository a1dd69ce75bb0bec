import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import { files, print, secrets } from '../../testing/device'
import { fill, launch, openBooks, PASSWORD, see, tap } from '../../testing/phone'

test('the portal login goes to the secure store, and a bill gets its IRN and a printed e-way bill', async () => {
  const books = await openBooks()
  launch()
  await fill({ 'E-mail': books.email, Password: PASSWORD })
  await tap('Sign in')
  await tap(/Resham Fabrics/)
  await tap('New Invoice')
  await tap('Customer')
  await tap(/અંબિકા Cloth/)
  await tap('Next')
  await tap('Item')
  await tap(/Georgette/)
  await fill({ Quantity: '300', Rate: '200' })
  await tap('Next')
  await tap('Save')
  await tap('View, e-invoice and e-way bill')

  await see('Not needed: Gujarat exempts goods that stay within one city.')
  await tap('Make an e-way bill anyway')
  await fill({ 'Vehicle number': 'gj-5 ab 123', Distance: '8' })
  await tap('E-invoice and e-way bill together')
  await see(/^[0-9a-f]{64}$/)
  await tap('Print e-way bill')
  await waitFor(() => expect(print.printAsync).toHaveBeenCalledTimes(1))
  expect(files.get(print.printAsync.mock.calls[0][0].uri)).toContain('GJ05AB0123')

  await tap('Go back')
  await tap(/Pending e-way bills/)
  await tap('Portal login')
  await fill({ 'API user name': 'resham_api', 'API password': 'Loom#Secret-77' })
  await tap('Save')
  await waitFor(() => expect([...secrets.values()].join()).toContain('Loom#Secret-77'))
  const ordinary = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify(ordinary)).not.toContain('Loom#Secret')
})
