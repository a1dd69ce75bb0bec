import { commissionForms } from './forms/commission-forms'
import { jobForms } from './forms/job-forms'
import { masterForms } from './forms/master-forms'
import { laterAllocation, moneyForms, wrongAllocation } from './forms/money-forms'
import { tradeForms } from './forms/trade-forms'
import { isCounted } from './model/goods'

// Each of these makes one write from a user's view of the book, or nothing if it has no material.

const FORMS = { ...masterForms, ...tradeForms, ...moneyForms, ...jobForms, ...commissionForms }

/** Counted goods are nearly always typed whole. */
function counted(book, chance, body) {
  if (chance.odds(4)) return body
  const whole = (qty) => String(Math.ceil(Number(qty)))
  if (body.openingQty && isCounted(body)) return { ...body, openingQty: whole(body.openingQty) }
  const lines = body.lines?.map((line) => {
    const item = line.itemId && book.get(line.itemId)
    return item && isCounted(item.body) ? { ...line, qty: whole(line.qty) } : line
  })
  return lines ? { ...body, lines } : body
}

function toCompany(book, route, collection, recordId, body) {
  const path = `/companies/${book.company.id}/${route}`
  return { method: 'POST', path, collection, recordId, body }
}

export function toRecord(method, { path: collection, id }, body, action = '') {
  return { method, path: `/${collection}/${id}${action}`, collection, recordId: id, body }
}

export const add =
  (path, ...sort) =>
  (book, chance) => {
    const [fields, id] = [FORMS[path].add(book, chance, ...sort), chance.id()]
    return fields && toCompany(book, path, path, id, { ...counted(book, chance, fields), id })
  }

/** Some users have an older copy open. */
const versionSeen = (chance, { version }) =>
  version > 1 && chance.odds(15) ? version - 1 : version

const on = (path, fits, writeFor) => (book, chance) => {
  const records = book.all(path).filter((each) => fits(each) && !each.isRaised)
  const live = records.filter(({ status }) => status !== 'cancelled')
  const record = chance.recent(chance.odds(95) ? live : records)
  return record && writeFor(record, chance, book)
}

const any = () => true

const edit = (path, fits = any, action = '', more = {}) =>
  on(path, fits, (record, chance, book) => {
    const change = FORMS[path].edit(book, chance, record)
    const body = { ...record.body, ...change, ...more, version: versionSeen(chance, record) }
    return change && toRecord('PUT', record, counted(book, chance, body), action)
  })

const remove = (path, fits = any) =>
  on(path, fits, (record, chance) =>
    toRecord('DELETE', record, { version: versionSeen(chance, record) }),
  )

const act = (path, action, fits, bodyFor = () => ({})) =>
  on(path, fits, (record, chance) =>
    toRecord('POST', record, bodyFor(record, chance), `/${action}`),
  )

const allocation = (route, form) => (book, chance) => {
  const body = form(book, chance)
  return body && toCompany(book, route, 'vouchers', body.creditId, body)
}

function draft(book, chance) {
  const write = add('invoices', chance.pick(['sale', 'purchase']))(book, chance)
  return write && { ...write, body: { ...write.body, status: 'draft' } }
}

const isDraft = ({ status }) => status === 'draft'
const isBill = (record) => !isDraft(record) && record.type === 'invoice'
const isNote = ({ type }) => type !== 'invoice'
const mayBounce = ({ body }) => body.mode && body.mode !== 'cash'
const bounceDay = ({ date }, chance) => ({ date: chance.day(chance.maybe(90, date)) })

export const cancelRegistered = remove('invoices', ({ irn }) => irn)

/** Adding, editing and removing, with how often each is drawn. */
const lifeOf = (name, path, adds, edits, removals) => ({
  ...(adds && { [`add ${name}`]: [adds, add(path)] }),
  ...(edits && { [`edit ${name}`]: [edits, edit(path)] }),
  [`remove ${name}`]: [removals, remove(path)],
})

export const WRITES = {
  ...lifeOf('party', 'parties', 2, 3, 1),
  ...lifeOf('item', 'items', 2, 2, 1),
  ...lifeOf('account', 'accounts', 1, 1, 1),
  ...lifeOf('opening bill', 'opening-bills', 3, 2, 1),
  ...lifeOf('order', 'orders', 4, 2, 1),
  'close order short': [1, act('orders', 'close', any)],
  'reopen order': [1, act('orders', 'reopen', ({ closedShort }) => closedShort)],
  'add sale': [18, add('invoices', 'sale')],
  'add purchase': [11, add('invoices', 'purchase')],
  'edit bill': [10, edit('invoices', isBill)],
  'cancel bill': [3, remove('invoices', isBill)],
  'add draft': [3, draft],
  'edit draft': [1, edit('invoices', isDraft, '/draft')],
  'post draft': [2, edit('invoices', isDraft, '/draft', { status: 'posted' })],
  'remove draft': [1, remove('invoices', isDraft)],
  'add sale credit note': [4, add('invoices', 'sale', 'creditNote')],
  'add sale debit note': [2, add('invoices', 'sale', 'debitNote')],
  'add purchase credit note': [3, add('invoices', 'purchase', 'creditNote')],
  'add purchase debit note': [2, add('invoices', 'purchase', 'debitNote')],
  'edit note': [3, edit('invoices', isNote)],
  'cancel note': [2, remove('invoices', isNote)],
  ...lifeOf('TDS', 'tds-deductions', 2, 1, 1),
  'add receipt': [11, add('vouchers', 'receipt')],
  'add payment': [7, add('vouchers', 'payment')],
  'add refund to buyer': [1, add('vouchers', 'payment', true)],
  'add refund from supplier': [1, add('vouchers', 'receipt', true)],
  'add journal': [3, add('vouchers', 'journal')],
  'add contra': [1, add('vouchers', 'contra')],
  ...lifeOf('voucher', 'vouchers', 0, 5, 2),
  'bounce cheque': [4, act('vouchers', 'bounce', mayBounce, bounceDay)],
  'undo bounce': [2, act('vouchers', 'bounce/undo', ({ bouncedOn }) => bouncedOn)],
  'allocate later': [5, allocation('allocations', laterAllocation)],
  'undo allocation': [2, allocation('allocations/undo', wrongAllocation)],
  ...lifeOf('stock entry', 'stock-entries', 3, 2, 1),
  ...lifeOf('job issue', 'job-issues', 5, 3, 2),
  'add transfer between mills': [2, add('job-issues', 'mill')],
  "add customer's goods": [1, add('job-issues', 'customer')],
  ...lifeOf('job receipt', 'job-receipts', 7, 3, 2),
  ...lifeOf('job bill', 'job-bills', 3, 0, 1),
  ...lifeOf('commission terms', 'commission-terms', 2, 1, 1),
  ...lifeOf('brokerage bill', 'brokerage-bills', 3, 0, 1),
  ...lifeOf('agency bill', 'agency-bills', 3, 1, 1),
  ...lifeOf('agency payment', 'agency-payments', 2, 1, 1),
  ...lifeOf('agency invoice', 'agency-invoices', 2, 0, 1),
}
