import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { today } from '@textile/core/dates'
import axios, { AxiosError } from 'axios'
import { router } from 'expo-router'
import { checkLine } from '@/lib/line'
import { queryClient } from '@/lib/query-client'
import { fill, launch, openBooks, PASSWORD, see, tap } from '../../testing/phone'

async function cutLine() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))
  const cut = axios.interceptors.request.use(() => Promise.reject(new AxiosError('No network')))
  await checkLine()
  return () => axios.interceptors.request.eject(cut)
}

test('a receipt from the mill and a challan are taken offline, opened while queued, and arrive', async () => {
  const books = await openBooks()
  const [cloth] = (await books.get('items')).rows
  const mill = await books.add('parties', {
    name: 'Indra Dyeing',
    type: 'processHouse',
    stateCode: '24',
  })
  await books.add('items', { name: 'Dyed cloth', hsn: '540752', unit: 'm', gstRate: '5' })
  await books.add('job-issues', {
    partyId: mill.id,
    date: today(),
    process: 'Dyeing',
    lines: [{ itemId: cloth.id, qty: '300', rate: '20', jobRate: '10', chargeOn: 'output' }],
  })
  launch()
  await fill({ 'E-mail': books.email, Password: PASSWORD })
  await tap('Sign in')
  await tap(/Resham Fabrics/)
  await see('Pending e-way bills: 0')
  const mendLine = await cutLine()

  await tap('Job work')
  await tap('Job work receipts')
  await tap('Receive from mill')
  await tap('Mill')
  await tap(/Indra Dyeing/)
  fireEvent.press(await screen.findByRole('checkbox', { name: /^JW\// }))
  await tap('Next')
  await tap('All pending')
  await tap('Fresh item')
  await tap(/Dyed cloth/)
  await fill({ 'Fresh quantity': '280' })
  await tap('Save')
  await see(/1 pending/)
  await tap(/Number pending/)
  await see('Fresh · Dyed cloth')
  await see('Shrinkage 20 m (6.67%) · Charges ₹2,800.00')

  router.push('/job-issues')
  await tap('Send for job work')
  await tap('Mill')
  await tap(/^Indra Dyeing/)
  fireEvent.press(await screen.findByRole('radio', { name: 'Dyeing' }))
  await tap('Next')
  await tap('Quality')
  await tap(/^Georgette/)
  await fill({ Quantity: '150', 'Job rate': '10' })
  await tap('Save')
  await see(/2 pending/)
  await tap(/Number pending/)
  await see('150 m pending')

  mendLine()
  await waitFor(async () =>
    expect((await books.get('job-lots')).rows).toMatchObject([{ pendingQty: '150.000' }]),
  )
  expect((await books.get('items?q=Dyed')).rows).toMatchObject([{ stockQty: '280.000' }])
  expect((await books.lastAudit('job-receipts')).deviceAt).toEqual(expect.any(String))
})
