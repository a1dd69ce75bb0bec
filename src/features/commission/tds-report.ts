import { PAN_IN_GSTIN } from '@textile/core/gstin'
import { label } from '@textile/core/phrase'
import { sql } from 'drizzle-orm'
import { filteredBy, inScope, type ReportDefinition } from '../reports/report-definition'
import { ofBroker } from './brokers'

export const tdsReport: ReportDefinition = {
  type: 'tds',
  title: label('TDS deducted'),
  group: 'commission',
  about: label('On brokerage, job work and payments, with PAN and section'),
  filters: ['period', 'partyId', 'brokerId'],
  brokers: true,
  columns: [
    { key: 'party', label: label('Party'), type: 'text', groupable: true },
    { key: 'tds', label: label('TDS'), type: 'amount' },
    { key: 'date', label: label('Date'), type: 'date' },
    { key: 'section', label: label('Section'), type: 'text', groupable: true },
    { key: 'pan', label: label('PAN'), type: 'text', groupable: true },
    { key: 'reference', label: label('Document'), type: 'text' },
    { key: 'amount', label: label('Bill without GST'), type: 'amount' },
    { key: 'base', label: label('Deducted on'), type: 'amount' },
    { key: 'pct', label: label('Rate %'), type: 'percent' },
    { key: 'month', label: label('Month'), type: 'month', groupable: true, optional: true },
  ],
  order: ['date', 'reference', 'id'],
  // TDS typed on a payment has no section, but it must be deposited all the same.
  rows: (
    scope,
  ) => sql`select t.company_id as "companyId", t.id, t.party_id as "partyId", p.name as party, t.tds, t.date, t.section,
      coalesce(t.pan, p.pan, substring(p.gstin from ${PAN_IN_GSTIN}::text)) as pan, t.reference, t.amount, t.base, t.pct, t.href,
      date_trunc('month', t.date::timestamp)::date as month
    from (
      select company_id, id, party_id, party_id as broker_id, tds, date, section, pan, reference, amount, base, pct, '/invoices/' || invoice_id as href
      from tds_deductions
      union all
      select s.company_id, s.id, c.party_id, c.party_id, s.tds, s.date, null, null, c.reference, null, null, null, '/open/' || c.source || '/' || c.source_id
      from settlements s join dues c on c.company_id = s.company_id and c.id = s.credit_id and c.side = 'payable'
    ) t join parties p on p.company_id = t.company_id and p.id = t.party_id
    where ${inScope('t', scope)} and t.tds <> 0 and t.date between ${scope.from} and ${scope.to}
      ${filteredBy('t.party_id', scope.partyId)} ${ofBroker('t', scope)}`,
}
