import { runVerification } from '@textile/core/audit-verification'
import { inEnglish } from '@textile/core/phrase'
import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { auditPages, linkHash } from '../../books/audit-chain'
import { enterDemo } from '../../demo/demo'
import { openBooks, withLine } from '../../testing/test-books'
import { useServer } from '../../testing/test-server'
import { verifyCommand } from './audit-command'

const server = useServer()

async function verify({ user, at }, hash = '') {
  const ask = (cursor) =>
    user.get(at(`audit/verify?${new URLSearchParams({ cursor: cursor ?? '', hash })}`))
  const progress = []
  const result = await runVerification(ask, (soFar) => progress.push(soFar.progress))
  return { ...result, progress, said: result.problems.map(({ phrase }) => inEnglish(phrase)) }
}

/** As the database's administrator could. */
const unguarded = (...statements) =>
  server.db.transaction(async (tx) => {
    await tx.execute(sql`alter table audit_entries disable trigger audit_entries_append_only`)
    for (const statement of statements) await tx.execute(statement)
    await tx.execute(sql`alter table audit_entries enable trigger audit_entries_append_only`)
  })

/** Five entries: the company, a party, an item, an invoice and its edit. */
async function booksWithInvoice() {
  const books = await openBooks(server)
  const invoice = await books.sell(await books.party(), [[await books.item(), '100', '200']])
  await books.user.put(`/invoices/${invoice.id}`, withLine(invoice, { rate: '210' }))
  return { ...books, invoice, ours: sql`company_id = ${books.company.id}` }
}

test('the sample business, with every kind of record, verifies from the command line', async () => {
  await enterDemo(server.url)
  const lines = []
  const isWhole = await verifyCommand(server.services, [], (line) => lines.push(line))
  expect(lines.filter((line) => /^ {2}(?!Entries|Last hash)/.test(line))).toEqual([])
  expect(isWhole).toBe(true)
  const hash = /[0-9a-f]{64}/.exec(lines.join())[0]
  expect(await verifyCommand(server.services, [hash], () => null)).toBe(true)
  expect(await verifyCommand(server.services, ['0'.repeat(16)], () => null)).toBe(false)
}, 240_000)

test.each([
  "update audit_entries set reason = 'x'",
  'delete from audit_entries',
  'truncate audit_entries',
])('the database refuses: %s', async (statement) => {
  await openBooks(server)
  await expect(server.db.execute(sql.raw(statement))).rejects.toMatchObject({
    cause: { message: 'Audit entries cannot be changed or removed' },
  })
})

test('an altered entry is named', async () => {
  const books = await booksWithInvoice()
  expect(await verify(books)).toMatchObject({ said: [], entries: 5, records: 4 })
  await unguarded(
    sql`update audit_entries set user_email = 'other@example.com' where ${books.ours} and seq = 4`,
  )
  expect((await verify(books)).said).toEqual(['Audit entry 4 was altered.'])
})

test('a removed entry is named, in the middle or at the end', async () => {
  const books = await booksWithInvoice()
  await unguarded(sql`delete from audit_entries where ${books.ours} and seq = 4`)
  expect((await verify(books)).said).toEqual(['Audit entry 4 is missing.'])
  await unguarded(sql`delete from audit_entries where ${books.ours} and seq = 5`)
  expect((await verify(books)).said).toEqual([
    'The audit trail ends at entry 3, not 5.',
    'Invoice INV/26-27/1 was put in the database outside the app.',
  ])
})

test('an invoice changed or removed by SQL is named', async () => {
  const books = await booksWithInvoice()
  await server.db.execute(sql`update invoice_lines set rate = 150 where ${books.ours}`)
  expect((await verify(books)).said).toEqual([
    'Invoice INV/26-27/1 was changed outside the app after entry 5. Rate on line 1: 210.00 → 150.00',
  ])
  await server.db.execute(sql`delete from invoices where ${books.ours}`)
  expect((await verify(books)).said).toEqual([
    'Invoice INV/26-27/1 was removed from the database outside the app.',
  ])
})

test('a lock or rights changed by SQL are named', async () => {
  const books = await openBooks(server, { name: 'Tapi', lockedUntil: '2026-04-30' })
  const stranger = await books.member({ canDelete: true })
  await server.db.execute(
    sql`update companies set locked_until = null where id = ${books.company.id}`,
  )
  expect((await verify(books)).said).toEqual([
    'Company Tapi was changed outside the app after entry 1. Locked up to: 30 Apr 2026 → none',
    `The rights of ${stranger.email} were changed outside the app.`,
  ])
})

test('only an earlier hash shows a trail that was rewritten from end to end', async () => {
  const books = await booksWithInvoice()
  const { last } = await verify(books)
  await books.party()
  expect((await verify(books, last.hash.slice(0, 16).toUpperCase())).earlier).toEqual(last)

  const { value: entries } = await auditPages(server.db, books.company.id).next()
  let hash = ''
  const forged = entries.map((entry) => {
    hash = linkHash(hash, { ...entry, reason: 'forged' })
    return sql`update audit_entries set reason = 'forged', hash = ${hash} where ${books.ours} and seq = ${entry.seq}`
  })
  await unguarded(
    ...forged,
    sql`update companies set audit_hash = ${hash} where id = ${books.company.id}`,
  )
  expect(await verify(books, last.hash)).toMatchObject({ said: [], earlier: undefined })
})

test('a long trail takes several steps, and each record is compared once', async () => {
  const books = await openBooks(server)
  for (let batch = 0; batch < 52; batch++)
    await Promise.all(Array.from({ length: 10 }, () => books.party()))
  const { said, entries, records, progress } = await verify(books)
  expect({ said, entries, records }).toEqual({ said: [], entries: 521, records: 521 })
  expect(progress.length).toBeGreaterThan(4)
  expect(progress).toEqual([...progress].sort())
  expect(progress.at(-1)).toBe(1)
}, 240_000)
