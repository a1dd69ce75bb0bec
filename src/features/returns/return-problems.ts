import { label } from '@textile/core/phrase'
import { sql, type SQL } from 'drizzle-orm'
import { anyOf } from '../../db/sql'
import { hasLine, LACKING_IRN } from '../invoices/lacking-irn'
import { INPUT_ACCOUNTS } from './set-off'
import type { ReturnScope } from './supplies'

const REFUSED = label('The portal will refuse these')
const DOUBTFUL = label('Worth a second look')

const SALE = sql`i.status = 'posted' and i.kind = 'sale'`

/** Each is a test of a document `i` of the company `c`. */
const RULES: [weight: string, problem: string, test: SQL][] = [
  [
    label('Cancel these first'),
    label('Its IRN is cancelled on the portal'),
    sql`i.status = 'posted' and (i.company_id, i.id) in (select company_id, document_id from portal_states where irn_cancelled)`,
  ],
  [REFUSED, label("The buyer's GSTIN is our own"), sql`${SALE} and i.party->>'gstin' = c.gstin`],
  [
    REFUSED,
    label('An HSN code needs 6 digits or more'),
    sql`${SALE} and c.must_einvoice and ${hasLine(sql`length(l.hsn) < 6`)}`,
  ],
  [
    REFUSED,
    label('Only the code of a service starts with 99'),
    sql`${SALE} and ${hasLine(sql`l.is_service <> (l.hsn like '99%')`)}`,
  ],
  [
    REFUSED,
    label('Reverse charge needs a buyer with a GSTIN'),
    sql`${SALE} and i.reverse_charge and i.party->>'gstin' is null`,
  ],
  [
    REFUSED,
    label('Only an export is supplied to another country'),
    sql`${SALE} and i.place_of_supply = '96' and i.party->>'registration' not in ('overseas', 'sez')`,
  ],
  [
    REFUSED,
    label("The note is later than 30 November after its bill's year"),
    sql`${SALE} and i.type = 'creditNote' and i.date > (select make_date(extract(year from b.date - interval '3 months')::int + 1, 11, 30)
      from invoices b where b.company_id = i.company_id and b.id = i.against_id)`,
  ],
  [
    DOUBTFUL,
    label('It has no IRN'),
    sql`c.must_einvoice and (${sql.join(LACKING_IRN, sql` or `)})`,
  ],
  [
    DOUBTFUL,
    label('The party has another GSTIN now than the bill'),
    sql`${SALE} and i.irn is null and i.type = 'invoice' and exists (select from parties p
      where p.company_id = i.company_id and p.id = i.party_id and p.gstin is distinct from i.party->>'gstin'
        and not exists (select from portal_states s where s.company_id = i.company_id and s.document_id = i.id
          and coalesce(p.gstin, 'URP') = any(s.declined_gstins)))`,
  ],
  [DOUBTFUL, label('The portal has not answered for it'), sql`${SALE} and i.outcome_unknown`],
  [DOUBTFUL, label('It is a draft, so it is left out'), sql`i.status = 'draft'`],
  [
    DOUBTFUL,
    label('It was made under another GSTIN, or none'),
    sql`i.status = 'posted' and i.company->>'gstin' is distinct from c.gstin`,
  ],
  [
    DOUBTFUL,
    label('A supply in another state gives no credit'),
    sql`i.status = 'posted' and i.kind = 'purchase' and not i.no_credit and i.place_of_supply <> c.state_code and i.cgst + i.igst > 0`,
  ],
]

/** One row for each thing to mend before the period's returns are filed. */
export function problemsIn({ companyIds, from, to }: ReturnScope): SQL {
  const rules = RULES.map(
    ([weight, problem, test]) =>
      sql`select ${weight}::text as weight, ${problem}::text as problem where ${test}`,
  )
  return sql`select i.company_id as "companyId", '/invoices/' || i.id as href, i.number, i.date, i.party->>'name' as party, broken.*
    from companies c join invoices i on i.company_id = c.id and i.kind in ('sale', 'purchase') and i.date between ${from} and ${to},
      lateral (${sql.join(rules, sql` union all `)}) broken
    where c.id = ${anyOf(companyIds)} and c.gstin is not null
    union all select distinct l.company_id, '/open/' || l.source || '/' || l.source_id, l.reference, l.date, null, ${DOUBTFUL}::text,
      ${label('It changes input tax, but is in no return')}::text
    from accounts a join ledger_lines l on l.company_id = a.company_id and l.account_id = a.id and l.date between ${from} and ${to}
    where a.company_id = ${anyOf(companyIds)} and a.key = any(${sql.param(Object.values(INPUT_ACCOUNTS))}::text[])
      and l.source not in ('invoice', 'gstReturn', 'account')`
}
