import { addDays } from '@textile/core/dates'
import { exact, sum, toAmount, type Exact } from '@textile/core/money'
import { unpaidOn } from '@textile/core/msme'
import { label, say, type Phrase } from '@textile/core/phrase'
import { atOnce } from '../../db/sql'
import type { ReportDefinition, ReportScope } from '../reports/report-definition'
import { interestNotes, spanNote, WHO_IS_COVERED } from './msme-report-parts'
import { readBills, reckonerFor } from './msme-store'
import { billsOf, paidLate, taxTreatment, yearOf } from './msme-year'

type Disclosure = Record<
  | 'yearInterest'
  | 'payable'
  | 'inTime'
  | 'lateInYear'
  | 'notYetDue'
  | 'pastDue'
  | 'disallowed'
  | 'principal'
  | 'interestOnUnpaid'
  | 'paidLate'
  | 'interestOnPaid'
  | 'accrued'
  | 'earlier',
  Exact
>

/** Each bill's share of the year's disclosures: the year's bills give principal, and all late ones interest. */
async function disclosures(
  scope: ReportScope,
): Promise<({ companyId: string } & Partial<Disclosure>)[]> {
  const year = yearOf(scope)
  const { working } = await reckonerFor(scope)
  const [ofYear, late] = await atOnce(
    billsOf(scope, year),
    readBills({ ...scope, to: year.upTo, knownOn: year.knownOn, lateOnly: true }),
  )
  const ofPrincipal = ofYear.map((bill) => {
    const common = {
      companyId: bill.companyId,
      principal: unpaidOn(bill, year.upTo),
      paidLate: paidLate(bill, year),
    }
    if (bill.date < year.start) return common
    const { notYetDue, pastDue, disallowed } = taxTreatment(bill, year)
    const inTime = sum(
      bill.payments.filter(({ date }) => date <= bill.dueDate).map(({ money }) => money),
    )
    return {
      ...common,
      payable: sum([inTime, common.paidLate, notYetDue, pastDue]),
      inTime,
      lateInYear: common.paidLate,
      notYetDue: exact(notYetDue),
      pastDue: exact(pastDue),
      disallowed: exact(disallowed),
    }
  })
  const ofInterest = late.map((bill) => {
    const accrued = exact(working(bill, year.upTo).interest)
    const earlier = exact(working(bill, addDays(year.start, -1)).interest)
    const which = unpaidOn(bill, year.upTo).isZero() ? 'interestOnPaid' : 'interestOnUnpaid'
    return {
      companyId: bill.companyId,
      accrued,
      earlier,
      yearInterest: accrued.minus(earlier),
      [which]: accrued,
    }
  })
  return [...ofPrincipal, ...ofInterest]
}

function statement(
  listing: Pick<ReportDefinition, 'type' | 'title' | 'about'>,
  lines: [clause: string, key: keyof Disclosure, text: string, behind: string][],
  note: Phrase,
): ReportDefinition {
  return {
    ...listing,
    group: 'msme',
    filters: ['asOf'],
    columns: [
      { key: 'particulars', label: label('Particulars'), type: 'label' },
      { key: 'amount', label: label('Amount'), type: 'amount', total: false },
      { key: 'clause', label: label('Clause'), type: 'text' },
    ],
    order: ['place'],
    fixedOrder: true,
    async rows(scope) {
      const shares = await disclosures(scope)
      return scope.companyIds.flatMap((companyId) =>
        lines.map(([clause, key, particulars, behind], place) => ({
          ...{ companyId, place, clause, key, particulars },
          amount: toAmount(
            sum(shares.filter((share) => share.companyId === companyId).map((share) => share[key])),
          ),
          href: `/reports/${behind}?companyId=${companyId}&to=${yearOf(scope).upTo}`,
        })),
      )
    },
    notes: async (scope) => [
      spanNote(yearOf(scope)),
      note,
      WHO_IS_COVERED,
      ...(await interestNotes(scope)),
    ],
  }
}

export const taxAudit = statement(
  {
    type: 'msme-tax-audit',
    title: label('MSME tax-audit clause'),
    about: label('The figures for clause 22 of Form 3CD, and its successor in Form 26.'),
  },
  [
    ['22(i)', 'yearInterest', label('Interest inadmissible under section 23'), 'msme-interest'],
    ['22(ii)', 'payable', label('Payable under section 15 during the year'), 'msme-form-1'],
    ['22(iii)(a)', 'inTime', label('Paid within the time allowed'), 'msme-form-1'],
    ['', 'lateInYear', label('Paid late, but within the year'), 'msme-interest'],
    ['', 'notYetDue', label('Not yet due'), 'msme-disallowance'],
    ['', 'pastDue', label('Unpaid at year end, and not paid in time'), 'msme-disallowance'],
    ['22(iii)(b)', 'disallowed', label('Of that, inadmissible for the year'), 'msme-disallowance'],
  ],
  say(
    'The amount payable is after returns and discounts, and with GST. The inadmissible amount leaves out GST that is claimed back, and fixed assets.',
  ),
)

export const scheduleNote = statement(
  {
    type: 'msme-note',
    title: label('MSME note to the accounts'),
    about: label('The disclosure under section 22 and Schedule III.'),
  },
  [
    ['(a)', 'principal', label('Principal unpaid at year end'), 'msme-due'],
    ['(a)', 'interestOnUnpaid', label('Interest due on that principal'), 'msme-due'],
    ['(b)', 'paidLate', label('Principal paid after the due date in the year'), 'msme-interest'],
    ['(c)', 'interestOnPaid', label('Interest due on bills that were paid late'), 'msme-interest'],
    ['(d)', 'accrued', label('Interest accrued at year end'), 'msme-interest'],
    ['(e)', 'earlier', label('Interest from earlier years that remains due'), 'msme-interest'],
  ],
  say(
    'The books do not tie a payment of interest to a bill. Report any interest that was paid under (b), and take it off the interest shown here.',
  ),
)
