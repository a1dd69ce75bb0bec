import { positiveQty } from '@textile/core/fields'
import { exact, plain } from '@textile/core/money'
import { billFor, type Order, type OrderLine } from '@textile/core/order'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { NumberInput } from '@/components/form/fields'
import { Button, ButtonRow } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Sheet } from '@/components/ui/sheet'
import { dotted, t } from '@/lib/i18n'
import { prefilled } from '@/lib/navigation'
import { withUnit } from './order-view'

function openBill(order: Order, lines?: OrderLine[]): void {
  router.push(prefilled(`/invoices/new?kind=${order.kind}`, billFor(order, lines)))
}

function PartSheet({ order, onClose }: { order: Order; onClose(): void }): ReactElement {
  const pending = order.lines.filter((line) => exact(line.pendingQty).gt(0))
  const [typed, setTyped] = useState<Record<string, string>>({})
  const [tried, setTried] = useState(false)
  const chosen = pending.filter(({ id }) => !/^0*$/.test(typed[id] ?? ''))
  const wrong = chosen.filter(({ id }) => !positiveQty.safeParse(typed[id]).success)

  function go(): void {
    setTried(true)
    if (!chosen.length || wrong.length) return
    onClose()
    openBill(
      order,
      chosen.map((line) => ({ ...line, pendingQty: typed[line.id] ?? '0' })),
    )
  }
  const footer = (
    <>
      {tried && !chosen.length && (
        <Notice tone="danger" message={t('Enter a quantity for at least one line.')} />
      )}
      <Button label={t('Go on to the bill')} onPress={go} />
    </>
  )
  return (
    <Sheet open title={t('How much is billed now?')} onClose={onClose} footer={footer}>
      {pending.map((line) => (
        <NumberInput
          key={line.id}
          label={dotted(line.itemName, line.design, line.shade)}
          hint={t('{{qty}} pending', { qty: withUnit(line.pendingQty, line) })}
          error={
            tried && wrong.includes(line)
              ? t('Enter a quantity, like {{qty}}.', { qty: plain(line.pendingQty) })
              : undefined
          }
          suffix={line.unit}
          value={typed[line.id]}
          onChangeText={(qty) => setTyped({ ...typed, [line.id]: qty })}
        />
      ))}
    </Sheet>
  )
}

/** Turns all that is pending, or a part of it, into an invoice. */
export function BillOrder({ order }: { order: Order }): ReactElement {
  const [choosing, setChoosing] = useState(false)
  return (
    <>
      <ButtonRow>
        <Button look="outlined" label={t('Bill a part')} onPress={() => setChoosing(true)} />
        <Button
          grow
          icon="document-text-outline"
          label={order.status === 'open' ? t('Convert to invoice') : t('Bill the rest')}
          onPress={() => openBill(order)}
        />
      </ButtonRow>
      {choosing && <PartSheet order={order} onClose={() => setChoosing(false)} />}
    </>
  )
}
