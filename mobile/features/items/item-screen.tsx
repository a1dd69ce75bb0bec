import { isPieceUnit, UNIT_NAMES, type Item } from '@textile/core/item'
import { exact, formatQty, formatRate } from '@textile/core/money'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { DetailScreen } from '@/components/layout/detail-screen'
import { WithRecord } from '@/components/layout/with-record'
import { dotted, t } from '@/lib/i18n'
import { AREAS } from '../areas'

function ItemDetail({ item }: { item: Item }): ReactElement {
  const { unit } = item
  const pieces =
    item.stockPieces > 0 && !isPieceUnit(unit) && t('{{count}} pcs', { count: item.stockPieces })
  return (
    <DetailScreen
      collection="items"
      record={item}
      editable
      removal={!item.archived && 'delete'}
      title={item.name}
      subtitle={dotted(
        item.isService ? t('Service') : t(UNIT_NAMES[unit]),
        item.archived && t('Archived'),
      )}
    >
      <Card>
        <Fact
          strong
          label={t('In stock')}
          value={!item.isService && dotted(`${formatQty(item.stockQty)} ${unit}`, pieces)}
          color={exact(item.stockQty).lt(0) ? 'danger' : undefined}
        />
        <Fact label={t('HSN code')} value={item.hsn} />
        <Fact
          label={t('GST rate')}
          value={item.priceBand ? t('GST by price') : `${item.gstRate}%`}
        />
        <Fact label={t('Selling rate')} value={item.rate && `₹${formatRate(item.rate)}/${unit}`} />
        <Fact
          label={t('Opening stock')}
          value={
            exact(item.openingQty).gt(0) &&
            `${formatQty(item.openingQty)} ${unit} × ₹${formatRate(item.openingRate)}`
          }
        />
      </Card>
      {AREAS.flatMap((area) => area.itemPanels ?? []).map((Panel, index) => (
        <Panel key={index} item={item} />
      ))}
    </DetailScreen>
  )
}

export const ItemScreen = (): ReactElement => (
  <WithRecord<Item> collection="items" title={t('Item')}>
    {(item) => <ItemDetail item={item} />}
  </WithRecord>
)
