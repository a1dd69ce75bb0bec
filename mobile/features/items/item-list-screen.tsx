import { isPieceUnit, type Item } from '@textile/core/item'
import { formatQty, formatRate } from '@textile/core/money'
import type { ReactElement } from 'react'
import { Shortcuts } from '@/components/data/shortcuts'
import { titleCell } from '@/components/data/table'
import { ListScreen } from '@/components/layout/list-screen'
import { dotted, t } from '@/lib/i18n'
import { useLinks } from '../areas'

export function ItemListScreen(): ReactElement {
  return (
    <ListScreen<Item>
      kind="tab"
      title={t('Items and stock')}
      collection="items"
      searchHint={t('Search name or HSN')}
      empty={t('No items yet. Add the fabrics and yarns that you buy and sell.')}
      add={{ label: t('Add item'), href: '/items/new' }}
      above={<Shortcuts shortcuts={useLinks('stock')} />}
      filters={[
        { value: 'all', label: t('In use'), query: {} },
        { value: 'archived', label: t('Archived'), query: { archived: 'true' } },
      ]}
      columns={[
        { title: t('Item'), share: 4, cell: titleCell },
        { title: t('HSN code'), share: 2, cell: ({ hsn }) => hsn },
        {
          title: t('GST rate'),
          share: 2,
          cell: (item) => (item.priceBand ? t('GST by price') : `${item.gstRate}%`),
        },
        {
          title: t('Selling rate'),
          share: 2,
          figure: true,
          cell: ({ rate }) => rate && formatRate(rate),
        },
        {
          title: t('In stock'),
          share: 3,
          figure: true,
          cell: (_item, row) => dotted(row.figure, row.figureNote),
        },
      ]}
      row={(item) => ({
        title: item.name,
        subtitle: dotted(
          t('HSN {{hsn}}', { hsn: item.hsn }),
          item.rate && `₹${formatRate(item.rate)}/${item.unit}`,
        ),
        figure: item.isService ? t('Service') : `${formatQty(item.stockQty)} ${item.unit}`,
        figureNote:
          item.stockPieces > 0 && !isPieceUnit(item.unit)
            ? t('{{count}} pcs', { count: item.stockPieces })
            : undefined,
        editable: true,
        removal: !item.archived && 'delete',
      })}
    />
  )
}
