import { periodName, RETURN_FORMS, type Filing } from '@textile/core/gst-return'
import type { Invoice } from '@textile/core/invoice'
import { exact } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { sql } from 'drizzle-orm'
import type { Watcher } from '../../books/books'
import { selectRows, type Db } from '../../db/sql'
import { gstReturns } from './returns-tables'

/** The company's filed returns, oldest first. */
export function filedPeriods(db: Db, companyId: string): Promise<Filing[]> {
  return selectRows(db, gstReturns, sql`where company_id = ${companyId} order by "to", form`)
}

/** The filed return that holds a bill or note. GSTR-1 holds sales; GSTR-3B, purchases too. */
export function filingThatHolds(
  filed: Filing[],
  { kind, date }: Pick<Invoice, 'kind' | 'date'>,
): Filing | undefined {
  return filed.find(
    ({ form, from, to }) => from <= date && date <= to && (kind === 'sale' || form === 'gstr3b'),
  )
}

/** What a return says of a document. Transport, the IRN and the like can still change. */
function declared(invoice: Invoice | null): string | null {
  if (invoice?.status !== 'posted') return null
  const {
    date,
    partyId,
    party,
    company,
    placeOfSupply,
    withoutPayment,
    reverseCharge,
    noCredit,
    goodsReturned,
  } = invoice
  const lines = invoice.lines.map(
    ({ itemId, hsn, qty, gstRate, taxable, freight, cgst, sgst, igst }) => [
      itemId,
      hsn,
      ...[qty, gstRate, taxable, freight, cgst, sgst, igst].map(exact),
    ],
  )
  return JSON.stringify([
    date,
    partyId,
    party.gstin,
    party.registration,
    company.gstin,
    placeOfSupply,
    withoutPayment,
    reverseCharge,
    noCredit,
    goodsReturned,
    lines,
  ])
}

export const filedPeriodGuard: Watcher<Invoice> = {
  entity: 'invoice',
  async changed({ db, companyId }, before, after) {
    const filed = await filedPeriods(db, companyId)
    const [filing] = [before, after].flatMap(
      (invoice) => (invoice?.status === 'posted' && filingThatHolds(filed, invoice)) || [],
    )
    if (!filing || declared(before) === declared(after)) return
    const phrase = say(
      '{{form}} for {{period}} is filed, so its bills cannot change. Use a later date, or make a note.',
      {
        form: RETURN_FORMS[filing.form],
        period: periodName(filing),
      },
    )
    throw invalid('returnFiled', phrase, 'date')
  },
}
