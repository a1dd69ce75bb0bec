import type {
  JobIssue,
  JobReceipt,
  Lot,
  LotView,
  Output,
  ReceiptLine,
} from '@textile/core/job-work'
import { exact, negated, shares, sum, toAmount, type Exact } from '@textile/core/money'
import type { Postings } from '../../books/post'
import type { StockMove } from '../../books/stock'

/** The outputs that carry a line's cost: the fresh ones, or all if none is fresh. */
export function costBearers({ outputs }: Pick<ReceiptLine, 'outputs'>): Output[] {
  const fresh = outputs.filter(({ grade }) => grade === 'fresh')
  return fresh.length ? fresh : outputs
}

const statedValue = ({ qty, rate }: Output): string => toAmount(exact(qty).times(rate ?? 0))

export function byProductValue(line: ReceiptLine): Exact {
  const bearers = costBearers(line)
  return sum(line.outputs.filter((output) => !bearers.includes(output)).map(statedValue))
}

/** Charges less by-products, in rupees, and the grey that went in less excess shrinkage, in the lot's unit. */
function borneCost(line: ReceiptLine): { cost: Exact; drawn: Exact; qty: Exact } {
  return {
    cost: exact(line.charges).minus(byProductValue(line)),
    drawn: exact(line.clearedQty).minus(line.excessQty),
    qty: sum(costBearers(line).map(({ qty }) => qty)),
  }
}

function lotMoves(lot: Lot, index: number, issue: JobIssue, sentOn: ReceiptLine[]): StockMove[] {
  const base = { itemId: lot.itemId, reason: 'jobIssue', partyId: issue.partyId, qty: 0 } as const
  const opens = { ...base, lot: { id: lot.id, qty: lot.qty } }
  const leaves = {
    qty: exact(lot.qty).neg(),
    pieces: -(lot.pieces ?? 0),
    field: `lines.${index}.qty`,
  }
  if (issue.isOpening) return [{ ...opens, reason: 'opening', cost: lot.value }]
  if (lot.fromLotId) {
    return [
      { ...base, lot: { id: lot.fromLotId, qty: leaves.qty } },
      { ...opens, cost: 0, draws: { lotId: lot.fromLotId, qty: lot.qty } },
    ]
  }
  const source = sentOn.find(({ id }) => id === lot.fromReceiptLineId)
  if (!source) return [{ ...opens, ...leaves }]
  // The goods never reach the godown, so they keep their own cost and leave its average alone.
  const borne = borneCost(source)
  const part = exact(lot.qty).div(borne.qty)
  const [cost, drawn, lotId] = [borne.cost.times(part), borne.drawn.times(part), source.issueLineId]
  return [
    { ...base, ...leaves, cost: cost.neg(), draws: { lotId, qty: drawn.neg() } },
    { ...opens, cost, draws: { lotId, qty: drawn } },
  ]
}

/** `sentOn` holds the receipt lines whose goods the challan sends on. */
export function issuePostings(issue: JobIssue, sentOn: ReceiptLine[]): Postings {
  if (!issue.ownGoods) return {}
  const opening = issue.isOpening ? sum(issue.lines.map(({ value }) => value)) : 0
  return {
    stock: issue.lines.flatMap((lot, index) => lotMoves(lot, index, issue, sentOn)),
    ledger: [
      { account: 'openingStock', amount: opening },
      { account: 'openingDifference', amount: negated(opening) },
    ],
  }
}

function lineMoves(line: ReceiptLine, index: number, lot: LotView): StockMove[] {
  const base = { reason: 'jobReceipt', partyId: lot.partyId } as const
  const taken = sum([line.clearedQty, line.unprocessedQty, line.writtenOffQty])
  const bearers = costBearers(line)
  const { cost, drawn, qty } = borneCost(line)
  const costs = shares(
    cost.abs(),
    bearers.map((output) => output.qty),
  )
  return [
    {
      ...base,
      itemId: lot.itemId,
      qty: line.unprocessedQty,
      pieces: line.unprocessedPieces,
      lot: { id: lot.id, qty: taken.neg() },
      ...(exact(line.unprocessedQty).gt(0) && {
        cost: 0,
        draws: { lotId: lot.id, qty: line.unprocessedQty },
      }),
      field: `lines.${index}.unprocessedQty`,
    },
    ...line.outputs.map((output, position): StockMove => {
      const { itemId, pieces } = output
      const move = {
        ...base,
        itemId,
        pieces,
        qty: output.qty,
        field: `lines.${index}.outputs.${position}.qty`,
      }
      const share = costs[bearers.indexOf(output)]
      if (share === undefined) return { ...move, cost: statedValue(output) }
      return {
        ...move,
        cost: cost.lt(0) ? negated(share) : share,
        draws: { lotId: lot.id, qty: drawn.times(output.qty).div(qty) },
      }
    }),
  ]
}

export function receiptPostings({ ownGoods, lines, lots }: JobReceipt): Postings {
  if (!ownGoods) return {}
  const charges = sum(lines.map((line) => line.charges))
  return {
    stock: lines.flatMap((line, index) =>
      lots
        .filter(({ id }) => id === line.issueLineId)
        .flatMap((lot) => lineMoves(line, index, lot)),
    ),
    ledger: [
      { account: 'jobCharges', amount: charges },
      { account: 'jobChargesAccrued', amount: charges.neg() },
    ],
  }
}
