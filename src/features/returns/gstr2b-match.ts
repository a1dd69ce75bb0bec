import { addMonths, daysBetween, financialYear, monthStart, type Day } from '@textile/core/dates'
import { firstDayOf, periodName, type Days } from '@textile/core/gst-return'
import type { InvoiceType } from '@textile/core/invoice'
import { TAX_HEADS } from '@textile/core/invoice-tax'
import { exact } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { billNumberKey, billNumberParts } from '@textile/core/spelling'
import { and, between, eq, sql } from 'drizzle-orm'
import type { Books } from '../../books/books'
import { derivedId } from '../../books/ledger'
import { rows, type Db } from '../../db/sql'
import type { Gstr2bFile, PortalPurchase } from './gstr2b-file'
import { groupsOf } from './portal-figures'
import { gstr2bFiles } from './returns-tables'
import { inReturn, type Figures } from './supplies'

/** Suppliers round their own way. */
const TOLERANCE = 1

interface Named {
  gstin: string
  type: InvoiceType
  number: string | null
  date: Day
}
interface Booked extends Named, Figures {
  id: string
  supplier: string
  bookedAs: string
  bookedOn: Day
}
type Listed = PortalPurchase & { month: Day }

export interface Pair {
  status: 'matched' | 'different' | 'notInBooks' | 'notOnPortal'
  portal?: Listed
  books?: Booked
}

/** Keeps a month's GSTR-2B, in place of any that was read before. */
export async function keepGstr2b(
  books: Books,
  { gstin, period, documents }: Gstr2bFile,
): Promise<{ period: string; documents: number }> {
  const { db, companyId } = books
  if (gstin !== books.company.gstin)
    throw invalid(
      'otherGstin',
      say('This file is for another GSTIN, {{gstin}}.', { gstin }),
      'data.gstin',
    )
  const month = firstDayOf(period)
  await db
    .insert(gstr2bFiles)
    .values({ companyId, month, documents })
    .onConflictDoUpdate({ target: [gstr2bFiles.companyId, gstr2bFiles.month], set: { documents } })
  const after = { period, documents: documents.length }
  const label = `GSTR-2B ${periodName({ from: month, to: month })}`
  await books.audit({
    entity: 'gstr2b',
    entityId: derivedId(companyId, 'gstr2b', period),
    action: 'create',
    label,
    after,
  })
  return after
}

/** Ways to spell a bill's number, strictest first, so that a loose match never takes an exact one's place. */
const SPELLINGS: ((number: string) => string)[] = [
  (number) => number,
  billNumberKey,
  (number) => number.replace(/[^A-Z0-9]/g, ''),
  (number) => billNumberParts(number).join(''),
]

const apart = (a: Named, b: Named): number => Math.abs(daysBetween(a.date, b.date))
/** Numbers start again each April, but a bill of March may be booked in April without its own date. */
const sameSeries = (a: Named, b: Named): boolean =>
  financialYear(a.date) === financialYear(b.date) || apart(a, b) <= 60

function pairUp(listed: Listed[], booked: Booked[]): Pair[] {
  const partners = new Map<Listed, Booked>()
  const free = new Set(booked)
  for (const spell of SPELLINGS) {
    const keyOf = ({ gstin, type, number }: Named): string =>
      `${gstin} ${type} ${spell(number?.toUpperCase() ?? '')}`
    const byKey = new Map(groupsOf([...free], keyOf).map((group) => [keyOf(group[0]), group]))
    const candidates = listed.flatMap((portal) =>
      (byKey.get(keyOf(portal)) ?? [])
        .filter((books) => sameSeries(portal, books))
        .map((books) => ({ portal, books })),
    )
    for (const { portal, books } of candidates.sort(
      (a, b) => apart(a.portal, a.books) - apart(b.portal, b.books),
    )) {
      if (!partners.has(portal) && free.delete(books)) partners.set(portal, books)
    }
  }
  const agree = (a: Figures, b: Figures): boolean =>
    (['taxable', ...TAX_HEADS] as const).every((key) =>
      exact(a[key]).minus(b[key]).abs().lte(TOLERANCE),
    )
  return [
    ...listed.map((portal): Pair => {
      const books = partners.get(portal)
      if (!books) return { status: 'notInBooks', portal }
      return { status: agree(portal, books) ? 'matched' : 'different', portal, books }
    }),
    ...[...free]
      .filter((books) => TAX_HEADS.some((head) => exact(books[head]).gt(0)))
      .map((books): Pair => ({ status: 'notOnPortal', books })),
  ]
}

/** The portal's documents, each amendment in place of what it amends. */
function asAmended(files: { month: Day; documents: PortalPurchase[] }[]): Listed[] {
  const latest = new Map<string, Listed>()
  for (const { month, documents } of files) {
    for (const document of documents) {
      const { gstin, type, number, date, replaces } = document
      const keyOf = (named: string, on: Day): string =>
        `${gstin} ${type} ${named.toUpperCase()} ${financialYear(on)}`
      if (replaces) latest.delete(keyOf(replaces.number, replaces.date ?? date))
      latest.set(keyOf(number, date), { ...document, month })
    }
  }
  return [...latest.values()]
}

/** The period's documents on either side. Each may find its partner up to a year away. */
export async function matchGstr2b(db: Db, companyId: string, { from, to }: Days): Promise<Pair[]> {
  const around = { from: addMonths(monthStart(from), -12), to: addMonths(to, 12) }
  const files = await db
    .select()
    .from(gstr2bFiles)
    .where(
      and(eq(gstr2bFiles.companyId, companyId), between(gstr2bFiles.month, around.from, around.to)),
    )
    .orderBy(gstr2bFiles.month)
  const inPeriod = (day: Day | undefined): boolean =>
    day !== undefined && day >= monthStart(from) && day <= to
  if (!files.some(({ month }) => inPeriod(month))) return []

  const booked = await rows<Booked>(
    db,
    sql`select i.id, i.party->>'gstin' as gstin, i.party->>'name' as supplier, i.type, i.supplier_no as number,
        coalesce(i.supplier_date, i.date) as date, i.number as "bookedAs", i.date as "bookedOn",
        i.taxable + i.freight as taxable, i.cgst, i.sgst, i.igst
      from invoices i where ${inReturn({ companyIds: [companyId], ...around }, 'purchase')} and i.party->>'gstin' is not null`,
  )
  return pairUp(asAmended(files), booked).filter(
    ({ portal, books }) => inPeriod(portal?.month) || inPeriod(books?.bookedOn),
  )
}
