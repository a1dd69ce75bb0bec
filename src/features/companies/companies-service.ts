import type { Membership } from '@textile/core/access'
import type { Company, CompanyInput, MyCompany } from '@textile/core/company'
import { financialYear } from '@textile/core/dates'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { and, eq, sql } from 'drizzle-orm'
import type { Actor, Books } from '../../books/books'
import { companies, memberships } from '../../books/company-tables'
import { openingChart } from '../../books/ledger'
import { idTaken } from '../../books/records'
import { splitCompany, StaleWrite } from '../../books/write'
import { firstRow, together, type Db } from '../../db/sql'

const OWNER: Membership = {
  role: 'owner',
  canAdd: true,
  canEdit: true,
  canDelete: true,
  canViewReports: true,
  brokerPartyId: null,
}

export async function myCompanies(
  db: Db,
  userId: string,
  companyId?: string,
): Promise<MyCompany[]> {
  const found = await db
    .select()
    .from(companies)
    .innerJoin(memberships, eq(memberships.companyId, companies.id))
    .where(and(eq(memberships.userId, userId), companyId ? eq(companies.id, companyId) : undefined))
    .orderBy(sql`lower(${companies.name})`)
  return found.map((row) => {
    const { role, canAdd, canEdit, canDelete, canViewReports, brokerPartyId } = row.memberships
    return {
      ...splitCompany(row.companies).company,
      membership: { role, canAdd, canEdit, canDelete, canViewReports, brokerPartyId },
    }
  })
}

/** Makes the row that the write path then locks. A repeat finds it there, and gets its stored reply. */
export async function foundCompany(
  tx: Db,
  id: string,
  input: CompanyInput,
  owner: Actor,
): Promise<void> {
  const made = await tx
    .insert(companies)
    .values({ ...input, id, version: 1, ownerId: owner.id })
    .onConflictDoNothing()
    .returning({ id: companies.id })
  if (made.length) {
    await tx.insert(memberships).values({ ...OWNER, companyId: id, userId: owner.id })
    await together(tx, openingChart(id))
  } else if (!(await myCompanies(tx, owner.id, id)).length) throw idTaken()
}

const about = (company: Company): { entity: string; entityId: string; label: string } => ({
  entity: 'company',
  entityId: company.id,
  label: company.name,
})

export async function recordFounding(books: Books): Promise<MyCompany> {
  const { db, company, membership } = books
  if (await firstRow(db, sql`select from audit_entries where company_id = ${company.id} limit 1`))
    throw idTaken()
  await books.audit({ ...about(company), action: 'create', after: company })
  return { ...company, membership }
}

async function assertChangeable({ db, company }: Books, input: CompanyInput): Promise<void> {
  const ours = sql`where company_id = ${company.id}`
  if (input.fyStart !== company.fyStart) {
    const posted = sql`select from ledger_lines ${ours} union all select from stock_moves ${ours} union all select from document_numbers ${ours} limit 1`
    if (await firstRow(db, posted)) {
      throw invalid(
        'booksBegun',
        say('The first day cannot change once the books have entries or opening balances.'),
        'fyStart',
      )
    }
  }
  if (input.firstInvoiceNo !== company.firstInvoiceNo) {
    const billed = sql`select from document_numbers ${ours} and series = 'saleInvoice' and year = ${financialYear(input.fyStart)} limit 1`
    if (await firstRow(db, billed)) {
      throw invalid(
        'seriesBegun',
        say("The first number cannot change after the year's first bill."),
        'firstInvoiceNo',
      )
    }
  }
}

export async function updateCompany(
  books: Books,
  input: CompanyInput,
  version: number,
): Promise<MyCompany> {
  const { db, company: before, membership } = books
  if (version !== before.version) {
    throw new StaleWrite(
      { ...about(before), action: 'conflict', before, after: input },
      { ...before, membership },
    )
  }
  await assertChangeable(books, input)
  const change = { ...input, version: version + 1 }
  await db.update(companies).set(change).where(eq(companies.id, before.id))
  const after = { ...before, ...change }
  const lock = (after.lockedUntil ?? '') > (before.lockedUntil ?? '') ? 'lock' : 'unlock'
  await books.audit({
    ...about(after),
    action: after.lockedUntil === before.lockedUntil ? 'edit' : lock,
    before,
    after,
  })
  return { ...after, membership }
}
