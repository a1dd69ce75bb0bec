import { routeOf, type Carried, type Consignment } from '@textile/core/consignment'
import { say } from '@textile/core/phrase'
import type { Dispatch, EwayBill, Leg, PortalStatus } from '@textile/core/portal'
import { invalid } from '@textile/core/refusal'
import { and, desc, eq, isNotNull, isNull, type SQL } from 'drizzle-orm'
import type { Access, Books } from '../../books/books'
import type { Permit } from './nic/nic-replies'
import { settle, type Papers } from './papers'
import { ewayBills } from './portal-tables'

const numbered = (companyId: string, ewbNo: string | null): SQL | undefined =>
  and(eq(ewayBills.companyId, companyId), eq(ewayBills.ewbNo, ewbNo ?? ''))

export async function readEwayBill(
  { db, companyId }: Access,
  ewbNo: string | null,
): Promise<typeof ewayBills.$inferSelect | null> {
  const [bill] = await db.select().from(ewayBills).where(numbered(companyId, ewbNo))
  return bill ?? null
}

export async function lastCancelledEway(
  { db, companyId }: Access,
  { id, ewbNo }: Carried,
): Promise<PortalStatus['cancelledEway']> {
  if (ewbNo) return null
  const [last] = await db
    .select({ ewbNo: ewayBills.ewbNo, cancelledAt: ewayBills.cancelledAt })
    .from(ewayBills)
    .where(
      and(
        eq(ewayBills.companyId, companyId),
        eq(ewayBills.documentId, id),
        isNotNull(ewayBills.cancelledAt),
      ),
    )
    .orderBy(desc(ewayBills.cancelledAt))
    .limit(1)
  return (last as PortalStatus['cancelledEway'] | undefined) ?? null
}

/** How goods last travelled between these two PIN codes for this party. */
export async function lastDispatch(
  { db, companyId }: Access,
  partyId: string,
  consignment: Consignment,
): Promise<Dispatch | undefined> {
  const pins = (each: Consignment): string => {
    const { start, end } = routeOf(each)
    return [start.pin, end.pin].sort().join()
  }
  const recent = await db
    .select({ dispatch: ewayBills.dispatch, consignment: ewayBills.consignment })
    .from(ewayBills)
    .where(
      and(
        eq(ewayBills.companyId, companyId),
        eq(ewayBills.partyId, partyId),
        isNull(ewayBills.cancelledAt),
      ),
    )
    .orderBy(desc(ewayBills.madeAt))
    .limit(10)
  return recent.find(
    (bill) => bill.dispatch.distanceKm && pins(bill.consignment) === pins(consignment),
  )?.dispatch
}

export function takeTransport(
  document: Carried,
  { mode: _mode, partAOnly: _partA, ...transport }: Dispatch,
): void {
  Object.assign(document, transport)
}

export async function bindEway(
  books: Books,
  { document, state }: Papers,
  { ewbNo, madeAt, validUntil }: Permit,
  made: Pick<EwayBill, 'consignment' | 'dispatch' | 'test' | 'typed'>,
): Promise<void> {
  if (await readEwayBill(books, ewbNo))
    throw invalid('ewayTaken', say('This e-way bill number is in the books already.'), 'ewbNo')
  const { mode, vehicleNo, lrNo, lrDate } = made.dispatch
  const place = routeOf(made.consignment).start.city ?? ''
  await books.db.insert(ewayBills).values({
    ...made,
    ...{ companyId: books.companyId, path: state.path, documentId: document.id },
    ...{ partyId: document.partyId, ewbNo, madeAt, validUntil },
    legs: validUntil ? [{ mode, vehicleNo, lrNo, lrDate, place, at: madeAt }] : [],
  })
  takeTransport(document, made.dispatch)
  Object.assign(document, { ewbNo, ewbDate: madeAt, ewbValidUntil: validUntil })
  document.portalTest ||= made.test
  state.otherEway = null
  settle(state, 'eway')
}

/** A new end of validity, and a new vehicle if there is one. */
export async function moveEway(
  books: Books,
  { document, state }: Papers,
  validUntil: string | null,
  leg?: Leg & { place: string },
): Promise<void> {
  const { legs = [] } = (await readEwayBill(books, document.ewbNo)) ?? {}
  if (leg) {
    const { mode, vehicleNo, lrNo, lrDate, place } = leg
    legs.push({ mode, vehicleNo, lrNo, lrDate, place, at: books.now.toISOString() })
    Object.assign(
      document,
      { vehicleNo: mode === 'road' ? vehicleNo : null },
      lrNo && { lrNo, lrDate },
    )
  }
  document.ewbValidUntil = validUntil ?? document.ewbValidUntil
  settle(state, 'vehicle')
  await books.db
    .update(ewayBills)
    .set({ validUntil: document.ewbValidUntil, legs })
    .where(numbered(books.companyId, document.ewbNo))
}

/** The document is free for a new e-way bill. A `mistyped` number never was one, and is not kept. */
export async function releaseEway(
  books: Books,
  { document, state }: Papers,
  mistyped = false,
): Promise<void> {
  const where = numbered(books.companyId, document.ewbNo)
  if (mistyped) await books.db.delete(ewayBills).where(where)
  else await books.db.update(ewayBills).set({ cancelledAt: books.now.toISOString() }).where(where)
  Object.assign(document, { ewbNo: null, ewbDate: null, ewbValidUntil: null })
  document.portalTest &&= !!document.irn
  state.otherEway = null
  settle(state, 'eway')
  settle(state, 'vehicle')
}
