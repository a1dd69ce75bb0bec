import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import { caller, expectRefusal, PASSWORD, scenariosOn, signUp } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'

const server = useServer()
const scenario = scenariosOn(server)

const invite = ({ user, at }, rights = {}, email = `${randomUUID()}@example.com`) =>
  user.post(at('invitations'), { email, role: 'clerk', ...rights })
const join = ({ email, code }) => signUp(server, { email, inviteCode: code })

scenario(
  "an invited user joins with the role's usual flags, and the trail holds no code",
  async (books) => {
    const invitation = await invite(books, { role: 'accountant', canEdit: false })
    const member = await join({
      ...invitation,
      code: ` ${invitation.code.toLowerCase().replace(/^.{5}/, '$&-')}`,
    })
    expect((await member.get('/companies')).rows).toMatchObject([
      {
        id: books.company.id,
        membership: {
          role: 'accountant',
          canAdd: true,
          canEdit: false,
          canDelete: false,
          canViewReports: true,
        },
      },
    ])
    expect((await books.user.get(books.at('invitations'))).rows).toEqual([])
    const trail = JSON.stringify(await books.report('audit-trail'))
    expect(trail).toContain(invitation.email)
    expect(trail).not.toContain(invitation.code)
    expectRefusal(
      await books.user.send('POST', books.at('invitations'), invitation),
      422,
      'isMember',
      'email',
    )
  },
)

scenario(
  'a code is no use to another address, or once replaced, withdrawn or expired',
  async (books) => {
    const trySignUp = (email, inviteCode) =>
      caller(server).send('POST', '/auth/signup', { email, password: PASSWORD, inviteCode })
    const first = await invite(books)
    expectRefusal(await trySignUp('other@example.com', first.code), 422, 'wrongCode', 'inviteCode')
    const second = await invite(books, {}, first.email)
    expectRefusal(await trySignUp(first.email, first.code), 422, 'wrongCode')
    await books.user.delete(books.at(`invitations/${second.id}`))
    expectRefusal(await trySignUp(first.email, second.code), 422, 'wrongCode')

    // None of those made an account, so the address is still free.
    const user = await signUp(server, { email: first.email })
    const { code } = await invite(books, {}, first.email)
    server.setClock(Date.now() + 8 * 86_400_000)
    expectRefusal(
      await user.send('POST', '/invitations/accept', { code }),
      422,
      'wrongCode',
      'code',
    )
    server.setClock(null)
    const tries = await Promise.all(
      [1, 2, 3].map(() => user.send('POST', '/invitations/accept', { code })),
    )
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 422, 422])
  },
)

scenario('a change of rights, and a removal, act on the next request', async (books) => {
  const clerk = await join(await invite(books))
  const theirs = books.at(`members/${clerk.user.id}`)
  const addParty = () =>
    clerk.send('POST', books.at('parties'), { name: 'New', type: 'customer', stateCode: '24' })
  expect((await addParty()).status).toBe(200)
  await books.user.put(theirs, { role: 'clerk', canAdd: false })
  expectRefusal(await addParty(), 403, 'forbidden')
  await books.user.delete(theirs)
  expectRefusal(await addParty(), 404, 'notFound')
  expect(
    (await books.report('audit-trail', { entityId: clerk.user.id })).rows
      .map(({ action }) => action)
      .sort(),
  ).toEqual(['create', 'delete', 'edit'])
})

scenario('the last owner stays, even when two step down at once', async (books) => {
  const stepDown = ({ send, user }) =>
    send('PUT', books.at(`members/${user.id}`), { role: 'accountant' })
  expectRefusal(await stepDown(books.user), 422, 'lastOwner')
  expectRefusal(
    await books.user.send('DELETE', books.at(`members/${books.user.user.id}`)),
    422,
    'lastOwner',
  )
  const partner = await join(await invite(books, { role: 'owner', canDelete: false }))
  expect((await partner.get(`/companies/${books.company.id}`)).membership.canDelete).toBe(true)
  const replies = await Promise.all([books.user, partner].map(stepDown))
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422])
})

scenario("a broker's login names a broker, which then stays one", async (books) => {
  const tryInvite = (brokerPartyId) =>
    books.user.send('POST', books.at('invitations'), {
      email: 'b@example.com',
      role: 'broker',
      brokerPartyId,
    })
  expectRefusal(await tryInvite(null), 422, 'invalid', 'brokerPartyId')
  expectRefusal(await tryInvite((await books.party()).id), 422, 'notBroker', 'brokerPartyId')
  const broker = await books.party('broker')
  await join((await tryInvite(broker.id)).body)
  expectRefusal(await books.user.send('DELETE', `/parties/${broker.id}`), 422, 'brokerHasLogin')
})
