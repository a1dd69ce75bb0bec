import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import type { Stored } from '@textile/core/fields'
import { hasLiveEwayBill, transportInput } from '@textile/core/invoice'
import type { EwayFacts } from '@textile/core/consignment'
import type { Challan, GoodsCopy } from '@textile/core/job-work'
import { letterheadOf } from '@textile/core/party'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import type { z } from 'zod'
import type { Books } from '../../books/books'
import { items, parties } from '../../books/master-tables'
import { notInBooks, readRows, referenced } from '../../books/record-store'

export function assertLive({ status }: Pick<Challan, 'status'>): void {
  if (status === 'cancelled') throw invalid('cancelled', say('This document is cancelled.'))
}

export function inTheWay(number: string | null, field?: string): Error {
  const phrase = say('{{number}} depends on this. Change or cancel it first.', {
    number: number ?? '',
  })
  return invalid('documentInTheWay', phrase, field)
}

export function assertNotHeld(challan: Challan, now: Date): void {
  assertLive(challan)
  if (hasLiveEwayBill(challan, now) || challan.outcomeUnknown) {
    throw invalid(
      'heldByPortal',
      say(
        'This challan has an e-way bill, or may have one, so only its transport details can change. Cancel the e-way bill first.',
      ),
    )
  }
}

/** The new transport details, if an edit changes nothing else. */
export function transportChange<Input extends object>(
  schema: z.ZodType<Input>,
  input: Input,
  before: Challan,
): z.output<typeof transportInput> | null {
  assertLive(before)
  const [was, transport] = [schema.parse(before), transportInput.parse(input)]
  const isOnlyChange =
    !isDeepStrictEqual(input, was) && isDeepStrictEqual(input, { ...was, ...transport })
  return isOnlyChange ? transport : null
}

type Heading = Pick<Challan, 'status' | 'party' | 'company' | 'cancelReason' | 'enteredAt'> &
  EwayFacts &
  Stored

export async function headingOf(
  books: Books,
  partyId: string,
  stamp: Stored,
  before: Challan | null,
): Promise<Heading> {
  return {
    ...stamp,
    status: 'posted',
    party: letterheadOf(await referenced(books, parties, partyId, 'partyId')),
    company: letterheadOf(books.company),
    cancelReason: null,
    enteredAt: before?.enteredAt ?? books.now.toISOString(),
    ewbNo: before?.ewbNo ?? null,
    ewbDate: before?.ewbDate ?? null,
    ewbValidUntil: before?.ewbValidUntil ?? null,
    portalTest: before?.portalTest ?? false,
    outcomeUnknown: false,
  }
}

/** Gives each item as a challan prints it, or refuses its field. */
export async function goodsOf(
  books: Books,
  itemIds: string[],
): Promise<(itemId: string, field: string) => GoodsCopy> {
  const found = await readRows(books.db, items, books.companyId, itemIds)
  return (itemId, field) => {
    const item = found.find(({ id }) => id === itemId)
    if (!item) throw notInBooks(field)
    if (item.isService) throw invalid('notGoods', say('Choose goods, not a service.'), field)
    return { itemName: item.name, hsn: item.hsn, unit: item.unit, gstRate: item.gstRate }
  }
}

/** A line keeps its id through an edit. Any other id is the server's to give. */
export function lineIds(
  before: { lines: { id: string }[] } | null,
): (asked: string | null) => string {
  const free = new Set(before?.lines.map(({ id }) => id))
  return (asked) => (asked && free.delete(asked) ? asked : randomUUID())
}
