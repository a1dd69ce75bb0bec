import { addDays, today } from '@textile/core/dates'
import { lineValue } from '@textile/core/invoice-tax'
import type { Item } from '@textile/core/item'
import { sum, toAmount } from '@textile/core/money'
import type { Order, OrderInput, OrderLine } from '@textile/core/order'
import { letterheadOf, type Party } from '@textile/core/party'
import { NOT_OFFERED } from '@/components/document/offered'
import { draftOf, withoutBlankEnd } from '@/lib/form'
import { newId } from '@/lib/new-id'

export const USUAL_DAYS_TO_DELIVER = 15

const BLANK_LINE = {
  id: '',
  itemId: '',
  qty: '',
  rate: '',
  discountPct: '',
  design: '',
  shade: '',
  offered: NOT_OFFERED,
}
type LineDraft = typeof BLANK_LINE

const BLANK = {
  kind: 'sale',
  partyId: '',
  brokerId: '',
  date: '',
  dueDate: '',
  reference: '',
  remarks: '',
  lines: [] as LineDraft[],
}
export type OrderDraft = typeof BLANK

/** The id is made here, so that an order still waiting to be sent can be billed. */
export function lineDraft(values: object = {}): LineDraft {
  const line = draftOf(BLANK_LINE, values)
  return {
    ...line,
    id: line.id || newId(),
    discountPct: line.discountPct.replace(/^0\.0+$/, ''),
    offered: { ...NOT_OFFERED, itemId: line.itemId },
  }
}

export function orderDraft(values: object): OrderDraft {
  const draft = draftOf(BLANK, {
    date: today(),
    dueDate: addDays(today(), USUAL_DAYS_TO_DELIVER),
    ...values,
  })
  return { ...draft, lines: (draft.lines.length ? draft.lines : [{}]).map(lineDraft) }
}

export const toOrderInput = (draft: OrderDraft): OrderDraft => withoutBlankEnd(draft, BLANK_LINE)

export type ShownOrder = Omit<Order, 'id' | 'companyId' | 'version' | 'enteredAt'>

/** The order as it will look once saved: for its review, and while it waits for a connection. */
export function previewOf(
  input: OrderInput,
  before: Order | null,
  parties: Party[],
  items: Item[],
): ShownOrder | null {
  const party = parties.find(({ id }) => id === input.partyId)
  const lines = input.lines.flatMap((line): OrderLine[] => {
    const item = items.find(({ id }) => id === line.itemId)
    if (!item) return []
    const { billedQty = '0', pendingQty = line.qty } =
      before?.lines.find(({ id }) => id === line.id) ?? {}
    return [
      {
        ...line,
        id: line.id ?? '',
        itemName: item.name,
        hsn: item.hsn,
        unit: item.unit,
        amount: lineValue(line),
        billedQty,
        pendingQty,
      },
    ]
  })
  if (!party || lines.length < input.lines.length) return null
  return {
    ...{ number: '', status: 'open', closedShortOn: null, endReason: null, bills: [] },
    ...before,
    ...input,
    brokerId: input.brokerId ?? null,
    brokerName: parties.find(({ id }) => id === input.brokerId)?.name ?? null,
    party: letterheadOf(party),
    total: toAmount(sum(lines.map((line) => line.amount))),
    lines,
  }
}
