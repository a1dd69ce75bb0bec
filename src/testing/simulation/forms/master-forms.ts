import { completeGstin } from '@textile/core/gstin'
import { rupees, shift } from '../model/arithmetic'
import { OPENING_DAY } from '../model/book'

// A form's `add` gives a new record's fields, and `edit` those that a user changes in one. Either
// gives nothing if the book has nothing to work on.

export const partiesOf = (book, ...types) =>
  book.all('parties').filter(({ body }) => types.includes(body.type) && !body.archived)

/** An item's name starts with what it is: Grey, Dyed, Shirt or Service. */
export const itemsOf = (book, ...kinds) =>
  book
    .all('items')
    .filter(({ body }) => !body.archived && kinds.some((kind) => body.name.startsWith(kind)))

export const TOWNS = {
  '24': { city: 'Surat', pin: '395002', km: 20 },
  '27': { city: 'Bhiwandi', pin: '421302', km: 280 },
  '08': { city: 'Jaipur', pin: '302003', km: 890 },
}

export function firm({ between }, stateCode, isRegistered = true) {
  const { city, pin } = TOWNS[stateCode]
  const gstin = isRegistered ? completeGstin(`${stateCode}ZZZFT${between(1000, 9999)}A1Z`) : null
  return { stateCode, gstin, city, pin, address: '5 Market Road' }
}

const unlessLocked = (book, chance, fields) =>
  !book.lockedUntil || chance.odds(20) ? chance.maybe(60, fields) : undefined

const parties = {
  add(book, chance, type = chance.pick(['customer', 'customer', 'supplier', 'processHouse'])) {
    const { pick, maybe, odds } = chance
    const isTrader = ['customer', 'supplier'].includes(type)
    const place = firm(chance, pick(['24', '24', '27', '08']), odds(80))
    return {
      ...{ name: `Firm ${chance.word()}`, type, creditDays: pick([0, 30, 45]) },
      ...(type === 'customer' && odds(8) ? { stateCode: '96', country: 'Kenya' } : place),
      ...(isTrader && { brokerId: maybe(70, pick(partiesOf(book, 'broker'))?.id) }),
      ...(type === 'supplier' && place.gstin && maybe(25, { registration: 'composition' })),
      ...(type === 'customer' && odds(12) && { ...firm(chance, '24'), registration: 'sez' }),
      commissionPct: maybe(type === 'broker' ? 100 : 25, pick(['1', '1.5', '2', '2.125'])),
      ...unlessLocked(book, chance, { openingBalance: chance.amount(-20_000, 150_000) }),
    }
  },
  edit: (book, chance, { body }) =>
    chance.pick([
      { name: `Firm ${chance.word()}`, archived: false },
      { openingBalance: chance.amount(-10_000, 150_000) },
      body.type === 'broker' ? {} : { brokerId: chance.pick(partiesOf(book, 'broker'))?.id },
      {
        commissionPct: chance.pick(['0', '0.75', '3'].filter((pct) => pct !== body.commissionPct)),
        commissionFrom: chance.day(),
      },
    ]),
}

const GOODS = {
  Grey: { hsn: '520812', unit: 'm' },
  Dyed: { hsn: '540752', unit: 'm' },
  Shirt: { hsn: '620520', unit: 'pcs', priceBand: true },
  Service: { hsn: '998719', unit: 'pcs', isService: true },
}

const items = {
  add: (book, chance, kind = chance.pick(Object.keys(GOODS))) => ({
    ...{ name: `${kind} ${chance.word()}`, ...GOODS[kind] },
    gstRate: chance.pick(['5', '5', '5', '18', '0']),
    ...(kind !== 'Service' &&
      unlessLocked(book, chance, {
        openingQty: chance.qty(500, 4000),
        openingRate: chance.qty(30, 90),
      })),
  }),
  edit: (_book, chance, { body }) =>
    body.isService || chance.odds(40)
      ? { gstRate: chance.pick(['5', '18']), archived: false }
      : { openingQty: chance.qty(0, 4000), openingRate: chance.qty(30, 90) },
}

const accounts = {
  add(book, chance, group = chance.pick(['bank', 'loans', 'expenses', 'otherIncome'])) {
    const opens = group === 'bank' || group === 'loans'
    const opening = { openingBalance: chance.amount(-90_000, 90_000) }
    return { name: chance.word(), group, ...(opens && unlessLocked(book, chance, opening)) }
  },
  edit: (_book, chance, { body }) =>
    body.openingBalance ? { openingBalance: chance.amount(-9000, 9000) } : { name: chance.word() },
}

const openingBills = {
  add(book, chance) {
    const party = chance.pick(book.all('parties').filter(({ due }) => due?.kind === 'bill'))
    if (!party) return
    const [amount, daysBack] = [chance.part(party.due.amount, 10, 105), chance.between(0, 200)]
    const date = shift(OPENING_DAY, -daysBack)
    return { partyId: party.id, number: chance.word(), date, amount: rupees(amount) }
  },
  edit: (_book, chance, { due }) => ({ amount: rupees(chance.part(due.amount, 30, 130)) }),
}

export const masterForms = { parties, items, accounts, 'opening-bills': openingBills }
