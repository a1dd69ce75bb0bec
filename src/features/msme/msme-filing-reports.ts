import { addDays, daysBetween, formatDay, monthEnd } from '@textile/core/dates'
import { exact, sum, toAmount, type Exact } from '@textile/core/money'
import { LONGEST_DAYS, unpaidOn } from '@textile/core/msme'
import { label, say } from '@textile/core/phrase'
import type { ReportColumn, ReportRow } from '@textile/core/report'
import { sql, type SQL } from 'drizzle-orm'
import type { ReportDefinition } from '../reports/report-definition'
import {
  BILL_COLUMNS,
  BILL_NUMBER,
  billRow,
  DUE_DATE,
  money,
  onAccountNotes,
  spanNote,
  SUPPLIER,
  WHO_IS_COVERED,
} from './msme-report-parts'
import { scheduleNote, taxAudit } from './msme-statements'
import { billsWithTerms, type Bill } from './msme-store'
import {
  billsOf,
  halfYearOf,
  taxTreatment,
  yearOf,
  type Span,
  type TaxTreatment,
} from './msme-year'

function stateOf({ pastDue, notYetDue, paidInTime }: TaxTreatment, year: Span): string {
  if (exact(pastDue).gt(0))
    return year.knownOn <= year.end ? label('Pay by 31 March') : label('Disallowed')
  if (exact(notYetDue).gt(0)) return label('Not yet due')
  return exact(paidInTime).gt(0) ? label('Paid in time') : label('Allowed on payment')
}

const DISALLOWED = money('disallowed', label('Disallowed'))
const NOT_YET_DUE = money('notYetDue', label('Not yet due'))

const disallowance: ReportDefinition = {
  type: 'msme-disallowance',
  title: label('MSME disallowance'),
  group: 'msme',
  about: label(
    'Income-tax section 43B(h), now 37(2)(g): what the year cannot deduct until it is paid.',
  ),
  filters: ['asOf', 'partyId'],
  columns: [
    SUPPLIER,
    BILL_NUMBER,
    DISALLOWED,
    { key: 'state', label: label('Status'), type: 'label', groupable: true },
    money('unpaid', label('Unpaid at year end')),
    money('paidInTime', label('Paid later, in time')),
    NOT_YET_DUE,
    money('pastDue', label('Not paid in time')),
    money('allowedNow', label("Earlier years', allowed now")),
    DUE_DATE,
    ...BILL_COLUMNS,
  ],
  figures: [DISALLOWED, NOT_YET_DUE],
  order: ['dueDate', 'party', 'invoiceId'],
  async rows(scope) {
    const year = yearOf(scope)
    return (await billsOf(scope, year)).flatMap((bill) => {
      const treatment = taxTreatment(bill, year)
      const matters = exact(treatment.unpaid).plus(treatment.allowedNow).gt(0)
      return matters ? { ...billRow(bill), ...treatment, state: stateOf(treatment, year) } : []
    })
  },
  notes: async (scope) => [
    spanNote(yearOf(scope)),
    say(
      'A bill unpaid on 31 March is deducted in this year only if it is paid by its due date. Payments made since then are taken into account.',
    ),
    say(
      'Disallowed and allowed amounts leave out GST that is claimed back, and fixed assets. An opening bill counts in full.',
    ),
    WHO_IS_COVERED,
    ...(await onAccountNotes(scope)),
  ],
}

const FORM_PARTS = {
  treds: [label('Paid within 45 days by TReDS: bills'), label('Paid within 45 days by TReDS')],
  inTime: [label('Paid within 45 days otherwise: bills'), label('Paid within 45 days otherwise')],
  late: [label('Paid after 45 days: bills'), label('Paid after 45 days')],
  young: [label('Outstanding up to 45 days: bills'), label('Outstanding up to 45 days')],
  old: [label('Outstanding over 45 days: bills'), label('Outstanding over 45 days')],
} as const

/** The form counts 45 days from acceptance, even where the bill was due after 15. */
function formParts(
  bill: Bill,
  { start, upTo }: Span,
): Partial<Record<keyof typeof FORM_PARTS, Exact>> {
  const limit = addDays(bill.acceptedOn, LONGEST_DAYS)
  const paid = bill.payments.filter(({ date }) => date >= start && date <= upTo)
  return {
    inTime: sum(paid.filter(({ date }) => date <= limit).map(({ money }) => money)),
    late: sum(paid.filter(({ date }) => date > limit).map(({ money }) => money)),
    [daysBetween(bill.acceptedOn, upTo) > LONGEST_DAYS ? 'old' : 'young']: unpaidOn(bill, upTo),
  }
}

const formMsme1: ReportDefinition = {
  type: 'msme-form-1',
  title: label('Form MSME-1'),
  group: 'msme',
  about: label("A company's half-yearly return of dues to micro and small suppliers."),
  filters: ['asOf'],
  columns: [
    { ...SUPPLIER, groupable: false },
    { key: 'pan', label: label('PAN'), type: 'text' },
    ...Object.entries(FORM_PARTS).flatMap(([key, [bills, amount]]): ReportColumn[] => [
      { key: `${key}Bills`, label: bills, type: 'count', total: true },
      money(key, amount),
    ]),
    { key: 'reason', label: label('Reason for delay'), type: 'label' },
  ],
  figures: [money('old', FORM_PARTS.old[1]), money('late', FORM_PARTS.late[1])],
  order: ['party', 'partyId'],
  async rows(scope) {
    const half = halfYearOf(scope)
    const suppliers = new Map<string, ReportRow>()
    for (const bill of await billsOf(scope, half)) {
      const { companyId, partyId, party, pan } = bill
      const href = `/reports/msme-due?companyId=${companyId}&partyId=${partyId}&to=${half.upTo}`
      const nothing = Object.keys(FORM_PARTS).flatMap((key) => [
        [key, '0'],
        [`${key}Bills`, 0],
      ])
      const row: ReportRow = suppliers.get(partyId) ?? {
        companyId,
        partyId,
        party,
        pan,
        href,
        ...Object.fromEntries(nothing),
      }
      for (const [key, amount] of Object.entries(formParts(bill, half))) {
        if (amount.isZero()) continue
        row[key] = toAmount(amount.plus(row[key] as string))
        row[`${key}Bills`] = Number(row[`${key}Bills`]) + 1
        if (bill.disputed && (key === 'late' || key === 'old')) row.reason = label('Disputed')
        suppliers.set(partyId, row)
      }
    }
    return [...suppliers.values()]
  },
  notes: async (scope) => [
    spanNote(halfYearOf(scope)),
    say('File it by {{day}} if any amount was outstanding for more than 45 days.', {
      day: formatDay(monthEnd(addDays(halfYearOf(scope).end, 1))),
    }),
    say('The books do not know which payments went through TReDS, so all stand under other modes.'),
    ...(await onAccountNotes(scope)),
  ],
}

const AGES = [
  ['notDue', label('Not due'), sql`years < 0`],
  ['under1', label('Under 1 year'), sql`years = 0`],
  ['under2', label('1 to 2 years'), sql`years = 1`],
  ['under3', label('2 to 3 years'), sql`years = 2`],
  ['older', label('Over 3 years'), sql`years >= 3`],
] as const

const ageing: ReportDefinition = {
  type: 'msme-ageing',
  title: label('Trade payables ageing'),
  group: 'msme',
  about: label('The Schedule III table: MSME and other suppliers, aged from the due date.'),
  filters: ['asOf'],
  columns: [
    { key: 'particulars', label: label('Particulars'), type: 'label' },
    money('unpaid', label('Total')),
    ...AGES.map(([key, name]) => money(key, name)),
  ],
  order: ['place'],
  rows(scope): SQL {
    const ages = AGES.map(
      ([key, , test]) =>
        sql`coalesce(sum(unpaid) filter (where ${test}), 0) as ${sql.identifier(key)}`,
    )
    const names = [
      label('MSME'),
      label('Others'),
      label('Disputed: MSME'),
      label('Disputed: others'),
    ]
    return sql`select company_id as "companyId", place, (${sql.param(names)}::text[])[place] as particulars,
        sum(unpaid) as unpaid, ${sql.join(ages, sql`, `)}
      from (
        select company_id, 1 + (not covered)::int + 2 * disputed::int as place,
          case when due >= ${scope.to} then -1 else extract(year from age(${scope.to}::date::timestamp, due::timestamp)) end as years,
          balance_then as unpaid
        from (select *, case when covered then legal_due else due_date end as due from (${billsWithTerms(scope.companyIds, scope.to)}) every) b
        where date <= ${scope.to}
      ) bills where unpaid <> 0 group by company_id, place`
  },
  notes: async () => [
    WHO_IS_COVERED,
    say("Suppliers' bills only: journals, money on account and unbilled job charges are left out."),
  ],
}

export const msmeFilingReports = [disallowance, formMsme1, taxAudit, scheduleNote, ageing]
