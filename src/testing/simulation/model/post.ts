import { total } from './arithmetic'
import { replaceDue } from './dues'
import { leavesShort } from './stock'

/** Puts a record's next version in the book, with all that follows for its bills and stock. */
export function post(book, record, version = (book.get(record.id)?.version ?? 0) + 1) {
  const before = book.get(record.id)
  if (total(record.ledger ?? [], ({ amount }) => amount))
    throw new Error(`The model's own ${record.path} do not balance`)
  const after = { ...record, version }
  book.records.set(record.id, after)
  replaceDue(book, record.id, before?.due, after.due)
  book.refuseIf(leavesShort(book, before?.moves, after.moves), 'shortStock')
  return after
}

export function erase(book, { id, path }) {
  post(book, { id, path })
  book.allocations = book.allocations.filter(({ bill }) => bill !== id)
  book.records.delete(id)
}
