import { milli, shift, units } from '../model/arithmetic'
import { billOfLine, lotsOf, pendingOf, receiptLinesOf, usesOf } from '../model/job-work'
import { itemsOf, partiesOf } from './master-forms'
import { rescaled } from './trade-forms'

function pendingLots(book) {
  const uses = usesOf(book)
  return lotsOf(book)
    .map((lot) => ({ ...lot, pending: pendingOf(lot, uses) }))
    .filter(({ pending }) => pending > 1000n)
}

const jobTerms = (chance) => ({
  jobRate: chance.qty(4, 40),
  chargeOn: chance.pick(['input', 'output']),
  allowedShrinkagePct: chance.maybe(70, chance.qty(2, 7)),
})

function transfer(book, chance) {
  const lot = chance.pick(pendingLots(book).filter(({ of }) => of.ownGoods))
  const mills = partiesOf(book, 'processHouse').filter(({ id }) => id !== lot?.of.body.partyId)
  if (!lot || !mills.length) return
  const qty = units(chance.part(lot.pending, 20, 105))
  const lines = [{ itemId: lot.itemId, qty, fromLotId: lot.id, ...jobTerms(chance) }]
  const date = chance.day(shift(lot.of.date, 1))
  return { partyId: chance.pick(mills).id, date, process: 'Printing', lines }
}

const jobIssues = {
  add(book, chance, source = 'godown') {
    if (source === 'mill') return transfer(book, chance)
    const ownGoods = source === 'godown'
    const party = chance.pick(partiesOf(book, ownGoods ? 'processHouse' : 'customer'))
    const lines = chance
      .some(itemsOf(book, 'Grey'), 2)
      .map(({ id }) => ({ itemId: id, qty: chance.qty(50, 600), ...jobTerms(chance) }))
    if (!party || party.body.stateCode === '96' || !lines.length) return
    return { partyId: party.id, date: chance.day(), process: 'Dyeing', ownGoods, lines }
  },
  edit: (_book, chance, { body }) =>
    rescaled(chance, body, chance.pick(['qty', 'jobRate', 'jobRate'])),
}

function receiptLine(book, chance, lot, date) {
  const taken = chance.odds(30) ? lot.pending : chance.part(lot.pending, 20, 104)
  const [unprocessed, writtenOff] = [date > lot.of.date ? 25 : 0, 15].map((pct) =>
    chance.odds(pct) ? chance.part(taken, 1, 10) : 0n,
  )
  const cleared = taken - unprocessed - writtenOff
  const output = (grade, low, high, rate = undefined) => ({
    ...{ itemId: chance.pick(itemsOf(book, 'Dyed')).id, grade, rate },
    qty: units(chance.part(cleared, low, high)),
  })
  const lesser = output(chance.pick(['seconds', 'fents']), 1, 5, chance.qty(5, 25))
  return {
    ...{ issueLineId: lot.id, clearedQty: units(cleared) },
    ...{ unprocessedQty: units(unprocessed), writtenOffQty: units(writtenOff) },
    outputs: [output('fresh', 85, 102), ...(chance.odds(40) ? [lesser] : [])],
  }
}

const jobReceipts = {
  add(book, chance) {
    const lots = pendingLots(book)
    const issue = chance.recent(lots)?.of
    if (!issue || !itemsOf(book, 'Dyed').length) return
    const date = chance.day(chance.maybe(92, issue.date))
    const own = lots.filter(({ of }) => of === issue)
    const lines = chance.some(own, 2).map((lot) => receiptLine(book, chance, lot, date))
    return { partyId: issue.body.partyId, date, challanNo: chance.word(), lines }
  },
  edit: (_book, chance, { body }) =>
    chance.odds(40) ? { challanNo: chance.word() } : rescaled(chance, body, 'clearedQty', 90, 115),
}

const jobBills = {
  add(book, chance) {
    const unbilled = receiptLinesOf(book).filter(({ id }) => !billOfLine(book, id))
    const receipt = chance.pick(unbilled)?.of
    if (!receipt) return
    const { partyId } = receipt.body
    const own = unbilled.filter(
      ({ of }) => of.body.partyId === partyId && of.ownGoods === receipt.ownGoods,
    )
    const lines = chance.some(own, 3).map(({ id, jobRate }) => ({
      receiptLineId: id,
      rate: chance.maybe(40, units(chance.part(milli(jobRate), 80, 130))),
    }))
    const supplierNo = receipt.ownGoods ? chance.word() : undefined
    return {
      partyId,
      date: chance.day(receipt.date),
      supplierNo,
      deductTds: chance.odds(85),
      lines,
    }
  },
}

export const jobForms = {
  'job-issues': jobIssues,
  'job-receipts': jobReceipts,
  'job-bills': jobBills,
}
