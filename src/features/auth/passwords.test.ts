import { afterAll, expect, test } from 'vitest'
import { caller, expectRefusal, openBooks, PASSWORD, signUp } from '../../testing/test-books'
import { openMailbox } from '../../testing/test-mailbox'
import { useServer } from '../../testing/test-server'
import { resetPasswordCommand } from './auth-commands'

const mailbox = await openMailbox()
const server = useServer(mailbox.env)
afterAll(mailbox.close)

const anyone = caller(server)
const signIn = (email, password) => anyone.send('POST', '/auth/login', { email, password })

async function mailedCode(email) {
  await anyone.post('/auth/forgot', { email })
  await expect.poll(() => mailbox.codeFor(email)).toBeDefined()
  return mailbox.codeFor(email)
}

test('changing a password signs the other devices out, and needs the old one', async () => {
  const here = await signUp(server)
  const elsewhere = caller(server, (await signIn(here.email, PASSWORD)).body)
  const change = (currentPassword) =>
    here.send('POST', '/auth/password', { currentPassword, password: 'a newer password' })
  expectRefusal(await change('not the password'), 422, 'wrongPassword', 'currentPassword')
  await elsewhere.get('/companies')

  expect((await change(PASSWORD)).status).toBe(200)
  await here.get('/companies')
  expectRefusal(await elsewhere.send('GET', '/companies'), 401, 'signedOut')
  expect([
    (await signIn(here.email, PASSWORD)).status,
    (await signIn(here.email, 'a newer password')).status,
  ]).toEqual([401, 200])
})

test('a password may have 128 characters of any kind, and no more', async () => {
  const { email, password } = await signUp(server, { password: '🧵'.repeat(128) })
  expect((await signIn(email, password)).status).toBe(200)
  const longer = { email: `other.${email}`, password: `${password}🧵` }
  expectRefusal(await anyone.send('POST', '/auth/signup', longer), 422, 'invalid', 'password')
})

test('a mailed code resets its own account once', async () => {
  const [user, other] = [await signUp(server), await signUp(server)]
  const code = await mailedCode(user.email)
  const reset = (email) =>
    anyone.send('POST', '/auth/reset', {
      email,
      code: code.toLowerCase(),
      password: 'a newer password',
    })
  expectRefusal(await reset(other.email), 422, 'wrongCode', 'code')
  expect((await reset(user.email)).status).toBe(200)
  expectRefusal(await reset(user.email), 422, 'wrongCode')
  expectRefusal(await user.send('GET', '/companies'), 401, 'signedOut')
  expect((await signIn(user.email, 'a newer password')).status).toBe(200)
})

test('a code lasts half an hour, and an unknown address gets the same answer but no mail', async () => {
  const { email } = await signUp(server)
  expect(await anyone.post('/auth/forgot', { email: 'nobody@example.com' })).toEqual({})
  const code = await mailedCode(email)
  expect(mailbox.codeFor('nobody@example.com')).toBeUndefined()
  server.setClock(Date.now() + 31 * 60_000)
  expectRefusal(
    await anyone.send('POST', '/auth/reset', { email, code, password: 'a newer password' }),
    422,
    'wrongCode',
  )
})

test('after ten failures an account waits, even with the right password', async () => {
  const { email } = await signUp(server)
  await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'a wrong password')))
  expectRefusal(await signIn(email, PASSWORD), 429, 'tooOften')
})

test('an invitation is mailed, and still made when the mail server is down', async () => {
  const { user, at } = await openBooks(server)
  const invite = (email) => user.post(at('invitations'), { email, role: 'clerk' })
  expect((await invite('mailed@example.com')).mailed).toBe(true)
  await signUp(server, {
    email: 'mailed@example.com',
    inviteCode: mailbox.codeFor('mailed@example.com'),
  })
  mailbox.close()
  expect(await invite('unmailed@example.com')).toMatchObject({
    mailed: false,
    code: expect.any(String),
  })
})

test('without a mail server the app says so, and the command still resets', async () => {
  await server.start({ SMTP_URL: '' })
  const { email } = await signUp(server)
  expectRefusal(await anyone.send('POST', '/auth/forgot', { email }), 422, 'noMail')
  let printed = ''
  await resetPasswordCommand(server.services, [email.toUpperCase()], (line) => (printed = line))
  expect((await signIn(email, printed.match(/is now (\S+)/)[1])).status).toBe(200)
  await expect(resetPasswordCommand(server.services, ['nobody@example.com'])).rejects.toThrow(
    'No user has',
  )
})
