import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { files, sharing } from '../../testing/device'
import { fill, launch, openBooks, PASSWORD, see, tap } from '../../testing/phone'

test('an advance is received by cheque, and its receipt is shared', async () => {
  const books = await openBooks()
  launch()
  await fill({ 'E-mail': books.email, Password: PASSWORD })
  await tap('Sign in')
  await tap(/Resham Fabrics/)
  await tap('Receipt')
  await tap('Received from')
  await tap(/અંબિકા Cloth/)
  await see('Nothing is open. The money will stay on account.')
  fireEvent.press(screen.getByRole('radio', { name: 'Cheque' }))
  await fill({ Amount: '12,500.50', 'Cheque number': '004512' })
  await tap('Save')
  await see('₹12,500.50 on account')
  expect(await books.lastAudit('vouchers')).toMatchObject({ deviceAt: null })

  await tap('Share on WhatsApp')
  await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalledTimes(1))
  expect(files.get(sharing.shareAsync.mock.calls[0][0])).toMatch(/004512[^]*Fifty Paise/)
})
