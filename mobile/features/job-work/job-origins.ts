import type { Invoice } from '@textile/core/invoice'
import { isPieceUnit } from '@textile/core/item'
import type { JobReceipt, LotStory } from '@textile/core/job-work'
import { exact, sum } from '@textile/core/money'

export type Origin = 'purchase' | 'receipt' | 'transfer' | 'reprocess'

function fromPurchase({ id, date, party, lines }: Invoice): object {
  const goods = lines.filter(({ isService }) => !isService)
  return {
    purchaseId: id,
    date,
    weaver: party.name,
    lines: goods.map((line) => ({ ...line, id: '', rate: '' })),
  }
}

function fromReceipt({ date, lines, lots }: JobReceipt): object {
  const sentOn = lines.flatMap(({ id, issueLineId, outputs }) => {
    const { design, shade } = lots.find((lot) => lot.id === issueLineId) ?? {}
    return outputs
      .filter(({ grade }) => grade === 'fresh')
      .map((output) => ({ ...output, rate: '', design, shade, fromReceiptLineId: id }))
  })
  return { date, lines: sentOn }
}

function transferOf({ lot }: LotStory): object {
  const { id, itemId, design, shade, process, pendingQty } = lot
  const open = lot.takas.filter((_, index) => !lot.closedTakaNos.includes(index + 1))
  const takas = exact(pendingQty).eq(isPieceUnit(lot.unit) ? open.length : sum(open)) ? open : []
  return {
    process,
    lines: [
      { fromLotId: id, itemId, design, shade, qty: pendingQty, takas, pieces: takas.length || '' },
    ],
  }
}

function reprocessOf({ lot, events }: LotStory): object {
  const { id, partyId, process, ownGoods, design, shade } = lot
  const itemId = events.flatMap(({ line }) => line?.outputs ?? [])[0]?.itemId
  return {
    partyId,
    process,
    ownGoods,
    lines: [{ reprocessOfLotId: id, itemId, design, shade, jobRate: '0' }],
  }
}

/** A new challan's fields, from the record that its goods come from. */
export function carriedLots(origin: Origin, source: Invoice | JobReceipt | LotStory): object {
  if ('lot' in source) return origin === 'transfer' ? transferOf(source) : reprocessOf(source)
  return 'lots' in source ? fromReceipt(source) : fromPurchase(source)
}
