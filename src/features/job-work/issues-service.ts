import type { Stored } from '@textile/core/fields'
import { assertLotCounts } from '@textile/core/job-counts'
import {
  jobIssueInput,
  type JobIssue,
  type JobIssueInput,
  type Lot,
  type lotNoteInput,
} from '@textile/core/job-work'
import { exact, toAmount, toQty } from '@textile/core/money'
import { sql } from 'drizzle-orm'
import type { z } from 'zod'
import { assertUnlocked, openingDay, type Books } from '../../books/books'
import type { Source } from '../../books/ledger'
import { numberFor } from '../../books/numbers'
import { post, unpost } from '../../books/post'
import { notInBooks, withIds } from '../../books/record-store'
import { amendRecord, readRecord, type RecordKind } from '../../books/records'
import { lotRate, refreshStockValues } from '../../books/stock-value'
import {
  assertLive,
  assertNotHeld,
  goodsOf,
  headingOf,
  inTheWay,
  lineIds,
  transportChange,
} from './challan-rules'
import { listChallans, readIssues, storeIssue } from './challans-store'
import {
  assertHeading,
  assertSourcesFit,
  assertUsesStillFit,
  challanFrom,
  continuedLot,
  sourcesOf,
  type Sources,
} from './issue-rules'
import { issuePostings } from './job-postings'
import { jobIssues, jobLots } from './job-work-tables'
import { syncPending, usesOf } from './lots-store'

const sourceOf = ({ company }: Books, { id, number, date, isOpening }: JobIssue): Source => ({
  id,
  entity: 'jobIssue',
  reference: number,
  date: isOpening ? openingDay(company) : date,
})

const touchedLots = (issue: JobIssue | null): (string | null)[] =>
  issue?.lines.flatMap(({ id, fromLotId }) => [id, fromLotId]) ?? []

export async function patchIssue(
  books: Books,
  before: JobIssue,
  change: Partial<JobIssue> & Stored,
): Promise<JobIssue> {
  await books.db
    .update(jobIssues)
    .set(change)
    .where(withIds(jobIssues, books.companyId, [before.id]))
  return { ...before, ...change }
}

async function drawUpLots(
  books: Books,
  input: JobIssueInput,
  before: JobIssue | null,
  sources: Sources,
): Promise<Lot[]> {
  const copyOf = await goodsOf(
    books,
    input.lines.map(({ itemId }) => itemId),
  )
  const idFor = lineIds(before)
  return input.lines.map((line, index) => {
    const id = idFor(line.id)
    const continued = continuedLot(line, sources)
    return {
      ...line,
      ...copyOf(line.itemId, `lines.${index}.itemId`),
      id,
      pieces: line.takas.length || line.pieces,
      value: toAmount(exact(line.qty).times(line.rate ?? 0)),
      firstLotId: continued?.firstLotId ?? id,
      firstDate: continued?.firstDate ?? input.date,
      stage: before?.lines.find((lot) => lot.id === id)?.stage ?? 'waiting',
      pendingQty: toQty(0),
    }
  })
}

/** A lot with no stated value is declared at its cost as that stands now. The printed figure then stays. */
async function declareAtCost({ db, companyId }: Books, issueId: string): Promise<void> {
  await refreshStockValues(db, companyId)
  await db.execute(sql`update job_lots lot set value = round(lot.qty * ${lotRate(sql`lot.company_id`, sql`lot.id`)}, 2)
    where lot.company_id = ${companyId} and lot.issue_id = ${issueId} and lot.rate is null`)
}

async function save(
  books: Books,
  input: JobIssueInput,
  stamp: Stored,
  before: JobIssue | null,
): Promise<JobIssue> {
  if (before) {
    const transport = transportChange(jobIssueInput, input, before)
    if (transport) return patchIssue(books, before, { ...transport, ...stamp })
    assertNotHeld(before, books.now)
  }
  await assertHeading(books, input, before)
  const sources = await sourcesOf(books, input)
  const issue: JobIssue = {
    ...input,
    ...(await headingOf(books, input.partyId, stamp, before)),
    number: input.challanNo ?? '',
    lines: await drawUpLots(books, input, before, sources),
  }
  assertLotCounts(
    input,
    (itemId) => issue.lines.find((lot) => lot.itemId === itemId),
    sources.lots,
    before,
  )
  if (before) await assertUsesStillFit(books, issue, before)
  await assertSourcesFit(books, issue, before, sources)
  if (!issue.isOpening)
    issue.number = await numberFor(books, issue.ownGoods ? 'jobIssue' : 'jobInward', issue, before)

  await storeIssue(books.db, issue)
  await syncPending(books.db, books.companyId, [...touchedLots(issue), ...touchedLots(before)])
  await post(books, sourceOf(books, issue), issuePostings(issue, sources.sentOn), {
    replacing: before !== null,
  })
  if (issue.ownGoods && issue.lines.some(({ rate }) => rate === null))
    await declareAtCost(books, issue.id)
  return readRecord(books, issueKind, issue.id)
}

async function remove(
  books: Books,
  before: JobIssue,
  stamp: Stored,
  reason: string | null,
): Promise<JobIssue> {
  const { db, companyId } = books
  assertNotHeld(before, books.now)
  assertUnlocked(books, sourceOf(books, before).date)
  const ids = before.lines.map(({ id }) => id)
  const blocking = (await usesOf(db, companyId, ids)).at(-1) ?? (await challanFrom(books, ids))
  if (blocking) throw inTheWay(blocking.number)
  await patchIssue(books, before, { ...stamp, status: 'cancelled', cancelReason: reason })
  await syncPending(db, companyId, touchedLots(before))
  await unpost(books, sourceOf(books, before))
  return readRecord(books, issueKind, before.id)
}

export const issueKind: RecordKind<JobIssueInput, JobIssue> = {
  entity: 'jobIssue',
  path: 'job-issues',
  table: jobIssues,
  input: jobIssueInput,
  derived: ['pendingQty'],
  read: readIssues,
  list: (access, query) => listChallans('issues', access, query),
  describe: ({ number, partyId, date, isOpening }) => ({
    label: number,
    partyId,
    date: isOpening ? null : date,
  }),
  save,
  remove,
}

/** The mill's lot number and the stage come later, and change no figure. */
export function noteLot(
  books: Books,
  issueId: string,
  { lotId, ...note }: z.output<typeof lotNoteInput>,
): Promise<JobIssue | null> {
  return amendRecord(books, issueKind, issueId, {
    action: 'edit',
    despiteLock: true,
    async apply(before, stamp) {
      assertLive(before)
      if (!before.lines.some(({ id }) => id === lotId)) throw notInBooks('lotId')
      await books.db
        .update(jobLots)
        .set(note)
        .where(withIds(jobLots, books.companyId, [lotId]))
      await patchIssue(books, before, stamp)
      return readRecord(books, issueKind, issueId)
    },
  })
}
