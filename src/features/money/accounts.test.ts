import { expect } from 'vitest'
import { expectRefusal, scenariosOn } from '../../testing/test-books'
import { moneyIn } from '../../testing/test-money'
import { useServer } from '../../testing/test-server'

const scenario = scenariosOn(useServer())

scenario('a new bank opens with its balance, and is archived once used', async (books) => {
  const { user, at, party } = books
  const { receive, balance, account } = moneyIn(books)
  const bank = await user.post(at('accounts'), {
    name: 'Co-op Bank',
    group: 'bank',
    openingBalance: '50000',
  })
  await user.post(at('accounts'), { name: 'Loom loan', group: 'loans', openingBalance: '-30000' })
  await receive(await party(), '1000', [], { accountId: bank.id })
  expect(await balance({ accountId: bank.id })).toBe('51000.00')
  expect(await balance({ accountId: (await account('openingDifference')).id })).toBe('-20000.00')
  expect(await user.delete(`/accounts/${bank.id}`)).toMatchObject({ archived: true })
})

scenario('the standard chart keeps its shape', async (books) => {
  const { user, at } = books
  const debtors = await moneyIn(books).account('receivable')
  const change = (fields) => user.send('PUT', `/accounts/${debtors.id}`, { ...debtors, ...fields })
  expectRefusal(await change({ group: 'bank' }), 422, 'standardAccount', 'group')
  expectRefusal(await change({ openingBalance: '1' }), 422, 'noOpening', 'openingBalance')
  expectRefusal(await user.send('DELETE', `/accounts/${debtors.id}`), 422, 'standardAccount')
  expectRefusal(
    await user.send('POST', at('accounts'), { name: 'CASH', group: 'cash' }),
    422,
    'nameTaken',
    'name',
  )
  expectRefusal(
    await user.send('POST', at('accounts'), { name: 'Old debts', group: 'debtors' }),
    422,
    'keptElsewhere',
    'group',
  )
})
