import { formatDay } from '@textile/core/dates'
import { exact, formatRupees } from '@textile/core/money'
import { CATEGORY_NAMES } from '@textile/core/msme'
import { label, say, type Phrase } from '@textile/core/phrase'
import type { ReportColumn, ReportRow } from '@textile/core/report'
import { sql } from 'drizzle-orm'
import { onlyRow } from '../../db/sql'
import { filteredBy, inScope, type ReportScope } from '../reports/report-definition'
import { reckonerFor, type Bill } from './msme-store'
import type { Span } from './msme-year'

export const SUPPLIER: ReportColumn = {
  key: 'party',
  label: label('Supplier'),
  type: 'text',
  groupable: true,
}
export const DUE_DATE: ReportColumn = { key: 'dueDate', label: label('Due by law'), type: 'date' }
export const BILL_NUMBER: ReportColumn = { key: 'number', label: label('Bill'), type: 'text' }
export const money = (key: string, name: string): ReportColumn => ({
  key,
  label: name,
  type: 'amount',
})

export const BILL_COLUMNS: ReportColumn[] = [
  { key: 'acceptedOn', label: label('Accepted on'), type: 'date' },
  money('amount', label('Bill amount')),
  { key: 'disputed', label: label('Disputed'), type: 'label' },
  { key: 'date', label: label('Date'), type: 'date', optional: true },
  { key: 'category', label: label('Category'), type: 'label', optional: true, groupable: true },
  { key: 'udyamNo', label: label('Udyam number'), type: 'text', optional: true },
  { key: 'pan', label: label('PAN'), type: 'text', optional: true },
]

export function billRow(bill: Bill): ReportRow {
  const { companyId, id, partyId, party, number, date, acceptedOn, dueDate, amount, udyamNo, pan } =
    bill
  return {
    companyId,
    partyId,
    party,
    number,
    date,
    acceptedOn,
    dueDate,
    amount,
    udyamNo,
    pan,
    invoiceId: id,
    category: bill.category && CATEGORY_NAMES[bill.category],
    disputed: bill.disputed ? label('Yes') : null,
    href: `/open/${bill.source}/${id}`,
  }
}

export const WHO_IS_COVERED = say(
  'Micro and small suppliers that are not traders. A bill is due 15 days after acceptance, or after the days agreed in writing, 45 at most.',
)

export async function interestNotes(scope: ReportScope): Promise<Phrase[]> {
  const { checkedOn } = await reckonerFor(scope)
  return [
    say(
      "Interest runs from the day after the due date through the day of payment: daily balance × three times that day's bank rate ÷ 365. It is rounded and added to the balance each month from the due date, and at the end. Payments reduce the principal first.",
    ),
    say(
      'Bank rates were checked up to {{day}}. The owner can add a newer one under Statutory figures.',
      { day: formatDay(checkedOn) },
    ),
  ]
}

/** Money on account settles no bill until someone allocates it, so these reports would overstate. */
export async function onAccountNotes(scope: ReportScope): Promise<Phrase[]> {
  const { amount } = await onlyRow<{ amount: string | null }>(
    scope.db,
    sql`select sum(d.balance) as amount from dues d join parties p on p.company_id = d.company_id and p.id = d.party_id
      where ${inScope('d', scope)} and d.side = 'payable' and d.kind = 'credit' and d.balance <> 0 and d.date <= ${scope.to}
        and p.is_msme ${filteredBy('d.party_id', scope.partyId)}`,
  )
  if (exact(amount).isZero()) return []
  return [
    say(
      '{{amount}} is on account with MSME suppliers. Set it against their bills, and it counts from the day it was paid.',
      { amount: formatRupees(amount ?? 0) },
    ),
  ]
}

export function spanNote({ start, end, upTo }: Span): Phrase {
  const values = { from: formatDay(start), to: formatDay(end), day: formatDay(upTo) }
  return upTo < end
    ? say('{{from}} to {{to}}, which is still running: figures are as of {{day}}.', values)
    : say('{{from}} to {{to}}.', values)
}
