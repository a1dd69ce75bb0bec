import { screen, waitFor } from '@testing-library/react-native'
import { files } from '../../testing/device'
import { fill, launch, openBooks, PASSWORD, see, tap } from '../../testing/phone'

const onDevice = () => [...files.values()].join()

test('a half-filled bill is there after the app was killed, and is saved once', async () => {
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
  await fill({ Quantity: '100', Rate: '217' })
  await waitFor(() => expect(onDevice()).toContain('"217"'))
  expect(onDevice()).not.toContain(PASSWORD)

  // A killed app writes nothing more.
  const atDeath = [...files]
  screen.unmount()
  files.clear()
  for (const [uri, text] of atDeath) files.set(uri, text)

  launch()
  await tap(/Not saved yet: Sale invoice/)
  await see(/Brought back/)
  for (const name of ['Next', 'Next', 'Save']) await tap(name)
  await see(/is saved/)
  expect((await books.get('invoices')).rows).toMatchObject([{ total: '22785.00' }])
  expect(onDevice()).not.toContain('"217"')
})
