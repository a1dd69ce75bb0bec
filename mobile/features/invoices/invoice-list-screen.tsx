import type { InvoiceKind, InvoiceSummary } from '@textile/core/invoice'
import type { ReactElement } from 'react'
import { Shortcuts } from '@/components/data/shortcuts'
import {
  badgesCell,
  dateColumn,
  figureColumn,
  numberColumn,
  titleCell,
  type Column,
} from '@/components/data/table'
import { ListScreen, type ListRow } from '@/components/layout/list-screen'
import { t } from '@/lib/i18n'
import { useLinks } from '../areas'
import { invoiceRow } from './invoice-row'

function listRow(invoice: InvoiceSummary): ListRow {
  const isFree =
    invoice.status !== 'cancelled' && !invoice.irn && !invoice.ewbNo && !invoice.outcomeUnknown
  return {
    ...invoiceRow(invoice),
    name: invoice.number ?? t('this draft'),
    editable: isFree,
    removal: isFree && (invoice.status === 'draft' ? 'delete' : 'cancel'),
  }
}

function InvoiceList({ kind }: { kind: InvoiceKind }): ReactElement {
  const isSale = kind === 'sale'
  const shown = {
    unpaid: t('Unpaid'),
    drafts: t('Drafts'),
    notes: t('Returns and notes'),
    cancelled: t('Cancelled'),
  }
  const supplierNumber: Column<InvoiceSummary> = {
    title: t("Supplier's bill"),
    share: 2.4,
    cell: ({ supplierNo }) => supplierNo,
  }
  return (
    <ListScreen<InvoiceSummary>
      kind="tab"
      title={isSale ? t('Sales') : t('Purchases')}
      collection="invoices"
      query={{ kind }}
      searchHint={t('Search party or number')}
      empty={isSale ? t('No invoices yet.') : t('No purchase bills yet.')}
      add={{
        label: isSale ? t('New Invoice') : t('New Purchase'),
        href: `/invoices/new?kind=${kind}`,
      }}
      above={<Shortcuts shortcuts={useLinks(isSale ? 'sales' : 'purchases')} />}
      filters={[
        { value: 'all', label: t('All'), query: {} },
        ...Object.entries(shown).map(([show, label]) => ({ value: show, label, query: { show } })),
      ]}
      row={listRow}
      columns={[
        dateColumn(),
        numberColumn(),
        ...(isSale ? [] : [supplierNumber]),
        { title: t('Party'), share: 4, cell: titleCell },
        { title: t('Status'), share: 4.6, cell: badgesCell },
        figureColumn(t('Total')),
      ]}
    />
  )
}

export const SalesScreen = (): ReactElement => <InvoiceList kind="sale" />
export const PurchasesScreen = (): ReactElement => <InvoiceList kind="purchase" />
