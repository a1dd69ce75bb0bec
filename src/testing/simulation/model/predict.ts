import { agencyBills, agencyInvoices, agencyPayments } from './agency'
import { Stop } from './book'
import { brokerageBills, commissionTerms } from './commission'
import { orders, stockEntries } from './goods'
import { invoices } from './invoices'
import { jobBills, jobIssues, jobReceipts } from './job-work'
import { accounts, items, openingBills, parties } from './masters'
import { tdsDeductions } from './tds'
import { allocateLater, unallocate, vouchers } from './vouchers'

export const KINDS = {
  parties,
  items,
  accounts,
  'opening-bills': openingBills,
  orders,
  invoices,
  'tds-deductions': tdsDeductions,
  vouchers,
  'stock-entries': stockEntries,
  'job-issues': jobIssues,
  'job-receipts': jobReceipts,
  'job-bills': jobBills,
  'commission-terms': commissionTerms,
  'brokerage-bills': brokerageBills,
  'agency-bills': agencyBills,
  'agency-payments': agencyPayments,
  'agency-invoices': agencyInvoices,
}

const ON_COMPANY = {
  allocations: ['canAdd', allocateLater],
  'allocations/undo': ['canEdit', unallocate],
  lock: ['isOwner', (book, { lockedUntil }) => void (book.lockedUntil = lockedUntil)],
}

/** These end a request before its contents are looked at. */
function stopIf(book, condition, code) {
  if (condition) book.need(null, code)
}

function save(book, path, id, { id: _id, version: _version, ...body }, before, reply) {
  const date = path === 'opening-bills' || body.status === 'draft' ? null : body.date
  if (date) book.needOpen(date)
  KINDS[path].save(book, { id, path, body, date, status: 'posted' }, before, reply)
}

function onCompany(book, rights, route, body, reply) {
  const [right, change] = ON_COMPANY[route] ?? ['canAdd']
  stopIf(book, !rights[right], 'forbidden')
  if (change) return change(book, body)
  stopIf(book, book.get(body.id), 'idTaken')
  save(book, route, body.id, body, null, reply)
}

function onRecord(book, rights, method, [path, id, ...rest], body, reply) {
  const [before, action] = [book.need(id, 'notFound'), rest.join('/')]
  const right = method === 'DELETE' ? 'canDelete' : action === 'draft' ? 'canAdd' : 'canEdit'
  stopIf(book, !rights[right], 'forbidden')
  if (method === 'POST') return KINDS[path][action](book, before, body)
  stopIf(book, body.version !== before.version, 'changedElsewhere')
  stopIf(book, action === 'draft' && before.status !== 'draft', 'forbidden')
  book.refuseIf(before.date && book.isLocked(before.date), 'periodLocked')
  stopIf(book, before.status === 'cancelled', 'cancelled')
  if (method === 'PUT') save(book, path, id, body, before, reply)
  else KINDS[path].remove(book, before, reply)
}

/** Runs a change on a copy of the book. The copy's `faults` say why it must be refused. */
export function attempt(book, change) {
  const next = book.copy()
  try {
    change(next)
  } catch (error) {
    if (!(error instanceof Stop)) throw error
  }
  return next
}

/** The book after a write. The server's `reply` supplies the ids that the server makes. */
export function predict(book, rights, { method, path, body }, reply) {
  const steps = path.slice(1).split('/')
  return attempt(book, (next) =>
    steps[0] === 'companies'
      ? onCompany(next, rights, steps.slice(2).join('/'), body, reply)
      : onRecord(next, rights, method, steps, body, reply),
  )
}
