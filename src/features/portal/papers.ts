import { isDeepStrictEqual } from 'node:util'
import type { Carried, Consignment } from '@textile/core/consignment'
import { say, type Phrase } from '@textile/core/phrase'
import type { Doubt } from '@textile/core/portal'
import { invalid } from '@textile/core/refusal'
import { and, eq } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import type { Access, Books } from '../../books/books'
import { withIds } from '../../books/record-store'
import { readRecord, type RecordKind } from '../../books/records'
import { portalStates } from './portal-tables'

/** A kind of document that goods travel on. */
export interface Consignor<Doc extends Carried = Carried> {
  kind: RecordKind<unknown, Doc>
  consignment(access: Access, document: Doc): Consignment | null | Promise<Consignment | null>
  /** Brings the document's copy of addresses and HSN codes up to date. */
  refresh?(books: Books, document: Doc): Promise<void>
  /** Why a refused field did not take what was mended on its item or party. */
  whyNotMended?(access: Access, document: Doc, field: string): Promise<Phrase | null>
  /** Whether its e-way bill has to wait for an IRN. */
  awaitsIrn?(books: Books, document: Doc): boolean
}

/** Home judges many challans at once, so their consignments are drawn up together. */
export interface ChallanConsignor<Doc extends Carried = Carried> extends Consignor<Doc> {
  consignments(access: Access, documents: Doc[]): Promise<(Consignment | null)[]>
}

export function challanConsignor<Doc extends Carried>(
  kind: Consignor<Doc>['kind'],
  consignments: ChallanConsignor<Doc>['consignments'],
): ChallanConsignor<Doc> {
  return {
    kind,
    consignments,
    consignment: async (access, document) => (await consignments(access, [document]))[0] ?? null,
  }
}

export type PortalState = typeof portalStates.$inferSelect

/** A document and how it stands with the portal. */
export interface Papers<Doc extends Carried = Carried> {
  document: Doc
  state: PortalState
}

export async function readState(
  { db, companyId }: Access,
  documentId: string,
): Promise<PortalState | undefined> {
  const [state] = await db
    .select()
    .from(portalStates)
    .where(and(eq(portalStates.companyId, companyId), eq(portalStates.documentId, documentId)))
  return state
}

export async function readPapers<Doc extends Carried>(
  access: Access,
  kind: RecordKind<unknown, Doc>,
  id: string,
): Promise<Papers<Doc>> {
  const document = await readRecord(access, kind, id)
  const state = (await readState(access, id)) ?? {
    ...{ companyId: access.companyId, path: kind.path, documentId: id },
    ...{ busyUntil: null, doubts: [], sent: [], otherIrn: null, otherEway: null },
    ...{ signedInvoice: null, irnCancelled: false, declinedGstins: [] },
  }
  return { document, state }
}

export function assertIdle(state: PortalState | undefined, now: Date): void {
  if (state?.busyUntil && new Date(state.busyUntil) > now)
    throw invalid(
      'portalBusy',
      say('This document is with the portal right now. Try again in a few seconds.'),
    )
}

export function assertIrnUsable({ state }: Papers): void {
  if (state.irnCancelled)
    throw invalid(
      'irnCancelled',
      say(
        'The IRN of this number is cancelled on the portal, and a number is never used again. Cancel this bill and make a new one.',
      ),
    )
}

export function settle(state: PortalState, about: Doubt['about']): void {
  state.doubts = state.doubts.filter((doubt) => doubt.about !== about)
}

/** Changes the papers in place. It may name what happened, for the audit trail. */
export type Amend<Doc extends Carried> = (
  papers: Papers<Doc>,
  books: Books,
) => Promise<Entry | undefined> | Entry | undefined

interface Entry {
  action: string
  reason?: string
}

/**
 * Stores what an exchange with the portal changed. None of it alters a posting, so the period lock
 * does not apply. The flag alone leaves the version as it is: an edit made meanwhile still fits.
 */
export async function amendPapers<Doc extends Carried>(
  books: Books,
  kind: RecordKind<unknown, Doc>,
  id: string,
  amend: Amend<Doc>,
): Promise<Papers<Doc>> {
  const { document: before, state } = await readPapers(books, kind, id)
  const papers = { document: { ...before }, state }
  const entry = await amend(papers, books)
  const after = papers.document
  const keys = (): (keyof Doc)[] =>
    (Object.keys(after) as (keyof Doc)[]).filter(
      (key) => !isDeepStrictEqual(after[key], before[key]),
    )
  if (keys().length) after.version += 1
  after.outcomeUnknown = state.doubts.length > 0

  await books.db
    .insert(portalStates)
    .values(state)
    .onConflictDoUpdate({ target: [portalStates.companyId, portalStates.documentId], set: state })
  const changed = keys()
  if (changed.length) {
    const table = kind.table as PgTable & Record<'companyId' | 'id', PgColumn>
    await books.db
      .update(table)
      .set(Object.fromEntries(changed.map((key) => [key, after[key]])))
      .where(withIds(table, books.companyId, [id]))
  }
  // An invoice shows this, but has no column for it.
  if ('irnCancelled' in after) after.irnCancelled = state.irnCancelled
  if (entry || changed.length) {
    const about = { entity: kind.entity, entityId: id, before, after, ...kind.describe(after) }
    await books.audit({ ...about, action: 'portalCheck', ...entry })
  }
  return papers
}
