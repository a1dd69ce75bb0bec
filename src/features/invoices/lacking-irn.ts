import { RULES_OF_2027 } from '@textile/core/irn-rules'
import { sql, type SQL } from 'drizzle-orm'

/** A test of a document `i`, by a test of its lines `l`. */
export const hasLine = (that: SQL): SQL =>
  sql`exists (select from invoice_lines l where l.company_id = i.company_id and l.invoice_id = i.id and ${that})`

const TAXED_WITHOUT_IRN = sql`i.status = 'posted' and i.irn is null and i.company ->> 'gstin' is not null and ${hasLine(sql`l.gst_rate > 0`)}`

/** `needsIrn` as tests of a document `i` without one, in a firm that must e-invoice. Each has its own index. */
export const LACKING_IRN: SQL[] = [
  sql`i.kind = 'sale' and i.party ->> 'registration' <> 'unregistered' and ${TAXED_WITHOUT_IRN}`,
  sql`i.kind = 'purchase' and i.reverse_charge and i.date >= ${RULES_OF_2027} and i.party ->> 'gstin' is null
    and not (i.party ->> 'registration' = 'overseas' and ${hasLine(sql`not l.is_service`)}) and ${TAXED_WITHOUT_IRN}`,
]
