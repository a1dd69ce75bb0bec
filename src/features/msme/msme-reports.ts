import { addDays, daysBetween, type Day } from '@textile/core/dates'
import * as field from '@textile/core/fields'
import { exact, toAmount } from '@textile/core/money'
import { LONGEST_DAYS, unpaidOn } from '@textile/core/msme'
import { label, say } from '@textile/core/phrase'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { parsed } from '../../http/errors'
import type { ReportDefinition } from '../reports/report-definition'
import {
  BILL_COLUMNS,
  BILL_NUMBER,
  billRow,
  DUE_DATE,
  interestNotes,
  money,
  onAccountNotes,
  SUPPLIER,
  WHO_IS_COVERED,
} from './msme-report-parts'
import { unpaidBills } from './msme-service'
import { billsWithTerms, readBills, reckonerFor } from './msme-store'

const UNPAID = money('unpaid', label('Unpaid'))
const INTEREST = money('interest', label('Interest'))
const DAILY_COST = money('dailyCost', label("A day's delay costs"))

const over45Days: ReportDefinition = {
  type: 'msme',
  title: label('MSME payables over 45 days'),
  group: 'msme',
  about: label('Bills of MSME suppliers that are unpaid for more than 45 days.'),
  filters: ['asOf', 'partyId'],
  columns: [
    SUPPLIER,
    BILL_NUMBER,
    UNPAID,
    { key: 'days', label: label('Days'), type: 'count' },
    ...BILL_COLUMNS,
  ],
  figures: [UNPAID],
  order: ['-days', 'party', 'invoiceId'],
  async rows(scope) {
    const acceptedBefore = addDays(scope.to, -LONGEST_DAYS)
    const bills = await readBills({ ...scope, openAfter: scope.to, acceptedBefore, anyMsme: true })
    return bills.map((bill) => ({
      ...billRow(bill),
      days: daysBetween(bill.acceptedOn, scope.to),
      unpaid: toAmount(unpaidOn(bill, scope.to)),
    }))
  },
  notes: async (scope) => [
    say(
      'Every supplier marked MSME, with medium enterprises and traders. Days count from acceptance.',
    ),
    ...(await onAccountNotes(scope)),
  ],
}

function isShown(show: string | undefined, dueDate: Day, day: Day): boolean {
  if (show === 'all') return true
  return show === 'overdue'
    ? dueDate < day
    : dueDate >= day && dueDate <= addDays(day, Number(show))
}

const byDueDate: ReportDefinition = {
  type: 'msme-due',
  title: label('MSME bills by due date'),
  group: 'msme',
  about: label('What the law says is due and when, and what a delay costs.'),
  filters: ['asOf', 'partyId'],
  choices: [
    {
      key: 'show',
      label: label('Show'),
      options: [
        { value: 'all', label: label('All unpaid') },
        { value: 'overdue', label: label('Overdue') },
        { value: '7', label: label('Due within 7 days') },
        { value: '30', label: label('Due within 30 days') },
      ],
    },
  ],
  columns: [
    SUPPLIER,
    BILL_NUMBER,
    DUE_DATE,
    UNPAID,
    { key: 'daysLate', label: label('Days late'), type: 'count' },
    { key: 'daysLeft', label: label('Days left'), type: 'count' },
    DAILY_COST,
    INTEREST,
    ...BILL_COLUMNS,
  ],
  figures: [UNPAID, DAILY_COST],
  order: ['dueDate', 'party', 'invoiceId'],
  async rows(scope) {
    const bills = await unpaidBills(scope)
    return bills
      .filter(({ dueDate }) => isShown(scope.choices.show, dueDate, scope.to))
      .map((bill) => {
        const { unpaid, interest, dailyCost } = bill
        const left = daysBetween(scope.to, bill.dueDate)
        return {
          ...billRow(bill),
          unpaid,
          interest,
          dailyCost,
          daysLate: left < 0 ? -left : null,
          daysLeft: left < 0 ? null : left,
        }
      })
  },
  notes: async (scope) => [
    WHO_IS_COVERED,
    ...(await interestNotes(scope)),
    ...(await onAccountNotes(scope)),
  ],
}

const interestByBill: ReportDefinition = {
  type: 'msme-interest',
  title: label('MSME interest by bill'),
  group: 'msme',
  about: label('Section 16 interest on bills that were paid late or are overdue.'),
  filters: ['asOf', 'partyId'],
  columns: [
    SUPPLIER,
    BILL_NUMBER,
    INTEREST,
    { key: 'daysLate', label: label('Days late'), type: 'count' },
    DUE_DATE,
    { key: 'paidOn', label: label('Paid on'), type: 'date' },
    UNPAID,
    ...BILL_COLUMNS,
  ],
  figures: [INTEREST, UNPAID],
  order: ['dueDate', 'party', 'invoiceId'],
  async rows(scope) {
    const { working } = await reckonerFor(scope)
    return (await readBills({ ...scope, lateOnly: true })).map((bill) => {
      const { interest, stretches } = working(bill, scope.to)
      const [unpaid, last] = [unpaidOn(bill, scope.to), stretches.at(-1)?.to ?? scope.to]
      return {
        ...billRow(bill),
        interest,
        unpaid: toAmount(unpaid),
        paidOn: unpaid.isZero() ? last : null,
        daysLate: daysBetween(bill.dueDate, last),
        href: `/reports/msme-working?companyId=${bill.companyId}&billId=${bill.id}&to=${scope.to}`,
      }
    })
  },
  notes: async (scope) => [
    WHO_IS_COVERED,
    ...(await interestNotes(scope)),
    ...(await onAccountNotes(scope)),
  ],
}

const interestWorking: ReportDefinition = {
  type: 'msme-working',
  title: label('MSME interest working'),
  group: 'msme',
  about: label('The working behind the interest: each balance, rate and monthly rest.'),
  filters: ['asOf', 'partyId'],
  columns: [
    { key: 'upTo', label: label('Up to'), type: 'date' },
    { key: 'days', label: label('Days'), type: 'count' },
    INTEREST,
    { key: 'balance', label: label('Balance'), type: 'amount', total: false },
    { key: 'pct', label: label('Rate'), type: 'percent' },
    money('paid', label('Paid')),
    { key: 'since', label: label('From'), type: 'date' },
    { ...BILL_NUMBER, key: 'bill', groupable: true },
  ],
  figures: [INTEREST],
  groupedBy: 'bill',
  order: ['bill', 'invoiceId', 'upTo'],
  async rows(scope) {
    const { billId } = parsed(z.object({ billId: field.optional(field.id) }), scope.query)
    const { working } = await reckonerFor(scope)
    return (await readBills({ ...scope, billId, lateOnly: true })).flatMap((bill) => {
      const { companyId, invoiceId, href } = billRow(bill)
      return working(bill, scope.to).stretches.map(({ from, to, added, ...stretch }) => ({
        ...{ companyId, invoiceId, href, ...stretch },
        bill: `${bill.party} · ${bill.number}`,
        since: from,
        upTo: to,
        interest: exact(added).isZero() ? null : added,
      }))
    })
  },
  notes: interestNotes,
}

const missingStatus: ReportDefinition = {
  type: 'msme-missing',
  title: label('Suppliers with MSME status missing'),
  group: 'msme',
  about: label('Whom to ask for a Udyam certificate before the audit.'),
  filters: ['period'],
  columns: [
    { ...SUPPLIER, groupable: false },
    { key: 'missing', label: label('What is missing'), type: 'label', groupable: true },
    money('billed', label('Billed')),
    { key: 'bills', label: label('Bills'), type: 'count', total: true },
    { key: 'phone', label: label('Phone'), type: 'text' },
  ],
  order: ['-billed', 'party', 'partyId'],
  rows: (scope) => sql`select * from (
      select p.company_id as "companyId", p.id as "partyId", p.name as party, p.phone, b.billed, b.bills, '/parties/' || p.id as href,
        case when not p.is_msme then case when p.msme_from is null then ${label('MSME or not')} end
          when p.udyam_no is null then ${label('Udyam number')}
          when p.msme_category is null then ${label('Category')}
          when p.pan is null and p.gstin is null then ${label('PAN')}
          when b.predates then ${label('Status before registration')} end as missing
      from (
        select company_id, party_id, sum(amount) as billed, count(*) as bills, bool_or(not is_msme) as predates
        from (${billsWithTerms(scope.companyIds)}) b
        where date <= ${scope.to} and (date >= ${scope.from} or balance <> 0)
        group by company_id, party_id
      ) b join parties p on p.id = b.party_id
      where p.registration <> 'overseas'
    ) suppliers where missing is not null`,
  notes: async () => [
    say(
      'Suppliers who billed in the period or are still owed. Open one to enter its details, or to confirm that it is no MSME.',
    ),
    say(
      'Bills accepted before a supplier registered are left out of the other MSME reports. That point is disputed in the courts.',
    ),
  ],
}

export const msmeReports = [over45Days, byDueDate, interestByBill, interestWorking, missingStatus]
