import { isDeepStrictEqual } from 'node:util'
import type { Company } from '@textile/core/company'
import { formatDay } from '@textile/core/dates'
import { periodName, RETURN_FORMS } from '@textile/core/gst-return'
import { hasLiveEwayBill, type Invoice } from '@textile/core/invoice'
import type { Letterhead, Party } from '@textile/core/party'
import { say, type Phrase } from '@textile/core/phrase'
import { sql } from 'drizzle-orm'
import type { Access, Books } from '../../books/books'
import { companies } from '../../books/company-tables'
import { items, parties } from '../../books/master-tables'
import { readRows, referenced } from '../../books/record-store'
import { amendRecord, type Amendment } from '../../books/records'
import { atOnce, selectRows } from '../../db/sql'
import { invoiceKind } from '../invoices/invoices-service'
import { storeInvoice } from '../invoices/invoices-store'
import { filedPeriods, filingThatHolds } from '../returns/filed-periods'

/** A bill's firms as they are today. */
export async function firmsNow(
  access: Access,
  { partyId }: Invoice,
): Promise<{ company: Pick<Company, keyof Letterhead | 'lockedUntil'>; party: Party }> {
  const [[company], party] = await atOnce(
    selectRows(access.db, companies, sql`where id = ${access.companyId}`),
    referenced(access, parties, partyId, 'partyId'),
  )
  return { company: company as NonNullable<typeof company>, party }
}

/** Why the GSTINs and HSN codes of a bill, which the returns declare, can no longer change. */
export async function whyClosed(
  { db, companyId }: Access,
  invoice: Invoice,
  lockedUntil: string | null,
): Promise<Phrase | null> {
  const filing = filingThatHolds(await filedPeriods(db, companyId), invoice)
  if (filing)
    return say(
      '{{form}} for {{period}} is marked as filed, so this bill keeps its GSTIN and HSN codes. Undo that filing to mend them.',
      { form: RETURN_FORMS[filing.form], period: periodName(filing) },
    )
  return lockedUntil && invoice.date <= lockedUntil
    ? say(
        'The books are locked up to {{day}}, so this bill keeps its GSTIN and HSN codes. Unlock them to mend it.',
        { day: formatDay(lockedUntil) },
      )
    : null
}

async function hsnsNow({ db, companyId }: Access, { lines }: Invoice): Promise<string[]> {
  const ids = lines.map(({ itemId }) => itemId)
  const hsns = new Map((await readRows(db, items, companyId, ids)).map(({ id, hsn }) => [id, hsn]))
  return lines.map(({ itemId, hsn }) => hsns.get(itemId) ?? hsn)
}

/** Changes a bill's copies of its firms and its HSN codes. No figure follows from them here. */
export async function recopy(
  books: Books,
  invoice: Invoice,
  { hsns, ...firms }: Partial<Pick<Invoice, 'company' | 'party'>> & { hsns?: string[] },
  how: Pick<Amendment<Invoice>, 'action' | 'despiteLock'>,
): Promise<void> {
  const lines = invoice.lines.map((line, index) => ({ ...line, hsn: hsns?.[index] ?? line.hsn }))
  const fresh = { ...invoice, ...firms, lines }
  if (isDeepStrictEqual(fresh, invoice)) return
  await amendRecord(books, invoiceKind, invoice.id, {
    ...how,
    async apply(_before, stamp) {
      await storeInvoice(books.db, { ...fresh, ...stamp })
      return { ...fresh, ...stamp }
    },
  })
}

/** A firm that has moved to another state or GSTIN is not the one that was billed. */
function readdressed<Copy extends Letterhead>(
  copy: Copy,
  now: Letterhead & { country?: string | null },
): Copy {
  const { gstin, stateCode, name, address, city, pin, country } = now
  const abroad = 'registration' in copy && copy.registration === 'overseas'
  return gstin === copy.gstin && stateCode === copy.stateCode
    ? { ...copy, name, address, city, pin, ...(abroad && country && { country }) }
    : copy
}

/** Mending a party's PIN or an item's HSN code mends the bill. Its tax never changes here. */
export async function refreshInvoice(books: Books, invoice: Invoice): Promise<void> {
  if (invoice.status !== 'posted' || invoice.irn) return
  const { company, party } = await firmsNow(books, invoice)
  const closed = await whyClosed(books, invoice, company.lockedUntil)
  const onTheRoad = hasLiveEwayBill(invoice, books.now)
  // A live e-way bill stays true if a code only gains digits.
  const hsns = (closed ? [] : await hsnsNow(books, invoice)).map((hsn, index) => {
    const billed = invoice.lines[index]?.hsn ?? hsn
    return onTheRoad && !hsn.startsWith(billed) ? billed : hsn
  })
  const copies = {
    company: readdressed(invoice.company, company),
    party: readdressed(invoice.party, party),
    hsns,
  }
  await recopy(books, invoice, copies, { action: 'refresh', despiteLock: true })
}

/** For a refused field that its item or party has had mended: why the bill did not follow. */
export async function whyNotMended(
  access: Access,
  invoice: Invoice,
  field: string,
): Promise<Phrase | null> {
  const [part, key, column] = field.split('.')
  if (invoice.irn || (key !== 'gstin' && column !== 'hsn')) return null
  const firms = await firmsNow(access, invoice)
  const closed = await whyClosed(access, invoice, firms.company.lockedUntil)
  if (part === 'party' || part === 'company')
    return firms[part].gstin === invoice[part].gstin ? null : closed
  const [billed, now] = [
    invoice.lines[Number(key)]?.hsn,
    (await hsnsNow(access, invoice))[Number(key)],
  ]
  if (!billed || billed === now) return null
  if (closed || !hasLiveEwayBill(invoice, access.now) || now?.startsWith(billed)) return closed
  return say(
    'E-way bill {{ewbNo}} names the HSN code {{hsn}}, so the bill keeps it. Cancel that e-way bill or let it end, and then generate again.',
    { ewbNo: invoice.ewbNo ?? '', hsn: billed },
  )
}
