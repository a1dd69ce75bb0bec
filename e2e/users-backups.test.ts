import { randomUUID } from 'node:crypto'
import { today } from '@textile/core/dates'
import { expect, test } from 'vitest'
import { verifiedHeader } from '../src/features/backups/backup-file'
import { unconfirmedBooks } from '../src/books/number-tables'
import { caller, openBooks, PASSWORD, signUp, withLine } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)

test('acceptance 5: an invited clerk sees no way to delete an invoice, and the server refuses one', async () => {
  const books = await openBooks(server, { name: 'Resham Fabrics' })
  const invoice = await books.sell(await books.party(), [[await books.item(), '100', '200']])
  const email = 'clerk@example.com'

  const owner = await newPhone(books)
  await owner.tap('More')
  await owner.tapRow('Users & Permissions')
  await owner.tap('Invite a user')
  await owner.fill({ 'E-mail': email })
  await owner.shot('invite')
  await owner.tap('Invite')
  const code = await owner.text(/^\w{5}-\w{5}$/).innerText()
  await owner.shot('invitation')

  const clerk = await newPhone()
  await clerk.tap('Create an account')
  await clerk.fill({
    'Your name': 'Meena',
    'E-mail': email,
    Password: PASSWORD,
    'Invitation code': code,
  })
  await clerk.tap('Sign up')
  await clerk.tapRow('Resham Fabrics')
  await clerk.see('Quick actions')
  await clerk.open(`/invoices/${invoice.id}`)
  await clerk.see('₹21,000.00')
  expect(await clerk.control(/^(Cancel this document|Delete|Edit)$/).count()).toBe(0)
  const direct = caller(
    server,
    await caller(server).post('/auth/login', { email, password: PASSWORD }),
  )
  expect((await direct.send('DELETE', `/invoices/${invoice.id}`)).status).toBe(403)
  expect((await books.reread(invoice)).status).toBe('posted')

  await owner.open('/users')
  await owner.see('Meena')
  await owner.shot('users')
  await owner.tapRow('Meena')
  await owner.tap('Delete')
  await owner.shot('member')
  await owner.tap('Save')
  await owner.see('Invite a user')
  await clerk.page.reload()
  await clerk.see('Cancel this document')
})

test('a broker joins with a code, and Home shows only their business', async () => {
  const books = await openBooks(server, { name: 'Tapi Silk Mills' })
  const [broker, cloth] = [
    await books.party('broker', '24', { commissionPct: '2' }),
    await books.item(),
  ]
  const date = today()
  await books.sell(
    await books.party('customer', '24', { name: 'Rangoli Sarees', brokerId: broker.id }),
    [[cloth, '250', '200']],
    { date },
  )
  await books.sell(
    await books.party('customer', '24', { name: 'Direct Buyer' }),
    [[cloth, '100', '300']],
    { date },
  )
  const user = await signUp(server, { email: `${randomUUID()}@example.com` })
  const { code } = await books.user.post(books.at('invitations'), {
    email: user.email,
    role: 'broker',
    brokerPartyId: broker.id,
  })

  const phone = await newPhone(books, { user })
  await phone.tap('Join with a code')
  await phone.fill({ 'Invitation code': code })
  await phone.tap('Join')
  await phone.see('Rangoli Sarees')
  await phone.see('₹52,500.00')
  await phone.see('₹1,000.00')
  await phone.seeNo(/Direct Buyer|Stock value|Quick actions/)
  await phone.shot('broker-home')

  await phone.tap('More')
  await phone.tapRow('Change password')
  await phone.fill({ 'Current password': PASSWORD, 'New password': 'another long password' })
  await phone.shot('password')
  await phone.tap('Save')
  await phone.see('Your password is changed.')
  await phone.tap('Sign out')
  await phone.tap('Forgot your password?')
  await phone.fill({ 'E-mail': user.email })
  await phone.tap('Mail me a code')
  await phone.see('This server sends no mail.')
  await phone.shot('forgot')
})

test('the owner backs up, downloads the file, and restores after seeing what will change', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [await books.party(), await books.item()]
  const early = await books.sell(buyer, [[cloth, '100', '200']])
  const phone = await newPhone(books, { path: '/backups' })
  await phone.tap('Back up now')
  await phone.see(/Made by hand · \d+ kB/)
  await books.user.put(`/invoices/${early.id}`, withLine(early, { rate: '1' }))
  await books.sell(buyer, [[cloth, '5', '200']])

  await phone.tap(/Made by hand/)
  await phone.shot('backup')
  const { path } = await phone.download(() => phone.tap('Download'))
  expect((await verifiedHeader(path)).companyId).toBe(books.company.id)
  await phone.tap(/Made by hand/)
  await phone.tap('Restore')
  await phone.see('INV/26-27/2')
  await phone.shot('restore')
  await phone.tap('Restore this backup')
  await phone.tap('Restore the books')
  await phone.see('Before a restore')
  await phone.shot('backups')
  expect((await books.reread(early)).total).toBe('21000.00')
})

test('in loaded books the owner confirms the last numbers, and enters a lost bill under its own', async () => {
  const books = await openBooks(server)
  const [buyer, cloth] = [await books.party(), await books.item()]
  await books.sell(buyer, [[cloth, '1', '200']])
  await server.db
    .insert(unconfirmedBooks)
    .values({ companyId: books.company.id, backupAt: '2026-05-11T00:00:00Z' })
  const phone = await newPhone(books)
  await phone.tap(/Confirm the last numbers/)
  await phone.fill({ 'Sale invoices · INV/26-27/': '3' })
  await phone.shot('last-numbers')
  await phone.tap('Confirm the numbers')
  await phone.tap('Confirm')
  await phone.tap('INV/26-27/2')
  await expect.poll(() => phone.control('INV/26-27/2').getAttribute('aria-checked')).toBe('true')
  await phone.shot('held-numbers')
  expect((await books.sell(buyer, [[cloth, '1', '200']])).number).toBe('INV/26-27/2')
})
