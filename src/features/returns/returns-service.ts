import { dayOf } from '@textile/core/dates'
import type { Stored } from '@textile/core/fields'
import {
  daysOf,
  filingInput,
  periodName,
  RETURN_FORMS,
  type Days,
  type Filing,
  type FilingInput,
  type ReturnSummary,
} from '@textile/core/gst-return'
import { toAmount } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import { assertOpenDay, assertRight, assertUnlocked, type Books } from '../../books/books'
import type { Source } from '../../books/ledger'
import { post, unpost } from '../../books/post'
import { readRows, withIds } from '../../books/record-store'
import type { RecordKind } from '../../books/records'
import { firstRow, onlyRow, type Db } from '../../db/sql'
import { SIGN } from '../reports/trade-reports'
import { filedPeriods } from './filed-periods'
import { problemsIn } from './return-problems'
import { gstReturns } from './returns-tables'
import { setOffFor, setOffLines } from './set-off'
import { inReturn } from './supplies'
import { voidSales } from './void-sales'

export async function gstinOf(db: Db, companyId: string): Promise<string> {
  const { gstin } = await onlyRow<{ gstin: string | null }>(
    db,
    sql`select gstin from companies where id = ${companyId}`,
  )
  if (!gstin)
    throw invalid('unregistered', say('This company has no GSTIN, so it files no returns.'))
  return gstin
}

const overlap = (a: Days, b: Days): boolean => a.from <= b.to && b.from <= a.to
const nameOf = (filing: Filing): string => `${RETURN_FORMS[filing.form]} ${periodName(filing)}`
const sourceOf = (filing: Filing): Source => ({
  id: filing.id,
  entity: 'gstReturn',
  reference: nameOf(filing),
  date: filing.filedOn,
})

async function save(
  books: Books,
  input: FilingInput,
  stamp: Stored,
  before: Filing | null,
): Promise<Filing> {
  const { db, companyId } = books
  assertRight(books.membership, 'canViewReports')
  if (before)
    throw invalid('returnFiled', say('Undo this filing, and mark the return as filed again.'))
  await gstinOf(db, companyId)
  const days = daysOf(input)
  if (days.to < books.company.fyStart)
    throw invalid('beforeBooks', say('This period is before the books begin.'), 'period')
  if (input.filedOn <= days.to)
    throw invalid('tooEarly', say('A return is filed after its period has ended.'), 'filedOn')
  if (input.filedOn > dayOf(books.now))
    throw invalid('future', say('This day has not come yet.'), 'filedOn')
  const twin = (await filedPeriods(db, companyId)).find(
    (other) => other.form === input.form && overlap(other, days),
  )
  if (twin)
    throw invalid(
      'filedAlready',
      say('{{name}} is marked as filed already.', { name: nameOf(twin) }),
      'period',
    )

  // Filing would shut it in: left out of the return, and no longer open to cancelling.
  const cancelledIrn = await firstRow<{ number: string }>(
    db,
    sql`select number from (${voidSales([companyId])}) void where date between ${days.from} and ${days.to} limit 1`,
  )
  if (cancelledIrn)
    throw invalid(
      'irnCancelled',
      say(
        'The IRN of {{number}} is cancelled on the portal. Cancel that bill first.',
        cancelledIrn,
      ),
      'period',
    )

  const setOff = input.form === 'gstr3b' ? await setOffFor(db, companyId, days) : null
  const filing = { ...stamp, ...input, ...days, setOff }
  await db.insert(gstReturns).values(filing)
  if (setOff) {
    assertOpenDay(books, filing.filedOn, 'filedOn')
    await post(books, sourceOf(filing), { ledger: setOffLines(setOff) }, { replacing: false })
  }
  await books.audit({
    entity: 'gstReturn',
    entityId: filing.id,
    action: 'file',
    label: nameOf(filing),
    date: days.to,
  })
  return filing
}

/** For a return marked by mistake. Nothing is undone on the portal. */
async function remove(books: Books, filing: Filing): Promise<null> {
  const { db, companyId } = books
  assertRight(books.membership, 'canViewReports')
  if (filing.setOff) {
    const later = (await filedPeriods(db, companyId))
      .filter(({ setOff, from }) => setOff && from > filing.to)
      .at(-1)
    if (later)
      throw invalid(
        'laterReturn',
        say('{{name}} carries on from this one. Undo it first.', { name: nameOf(later) }),
      )
    assertUnlocked(books, filing.filedOn, 'filedOn')
    await unpost(books, sourceOf(filing))
  }
  await db.delete(gstReturns).where(withIds(gstReturns, companyId, [filing.id]))
  return null
}

export const filingKind: RecordKind<FilingInput, Filing> = {
  entity: 'gstReturn',
  path: 'gst-returns',
  table: gstReturns,
  input: filingInput,
  read: (db, companyId, ids) => readRows(db, gstReturns, companyId, ids),
  async list({ db, companyId, membership }) {
    assertRight(membership, 'canViewReports')
    return { rows: await filedPeriods(db, companyId), next: null }
  },
  describe: (filing) => ({ label: nameOf(filing) }),
  save,
  remove,
}

export async function returnSummary(db: Db, companyId: string, days: Days): Promise<ReturnSummary> {
  const scope = { db, companyIds: [companyId], ...days }
  const { documents, taxable, tax, problems, portalPurchases } = await onlyRow<
    ReturnSummary['sales'] & Pick<ReturnSummary, 'problems' | 'portalPurchases'>
  >(
    db,
    sql`select count(*)::int as documents, coalesce(sum(${SIGN} * (i.taxable + i.freight)), 0) as taxable,
        coalesce(sum(${SIGN} * (i.cgst + i.sgst + i.igst)), 0) as tax,
        (select count(*)::int from (${problemsIn(scope)}) found) as problems,
        (select sum(json_array_length(documents))::int from gstr2b_files
          where company_id = ${companyId} and month between ${days.from} and ${days.to}) as "portalPurchases"
      from invoices i where ${inReturn(scope, 'sale')}`,
  )
  return {
    ...days,
    sales: { documents, taxable: toAmount(taxable), tax: toAmount(tax) },
    problems,
    portalPurchases,
    setOff: await setOffFor(db, companyId, days),
    filings: (await filedPeriods(db, companyId)).filter((filing) => overlap(filing, days)),
  }
}
