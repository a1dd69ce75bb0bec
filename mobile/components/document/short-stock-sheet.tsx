import { formatDay } from '@textile/core/dates'
import { exact, formatQty, least, plain } from '@textile/core/money'
import { Refusal } from '@textile/core/refusal'
import { shortagePhrase, type Shortage } from '@textile/core/shortage'
import { useIsFocused } from 'expo-router'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'
import { useCan, useCanEnter, useCompany } from '@/lib/company'
import { send, useItems } from '@/lib/data'
import type { Fault, RecordForm } from '@/lib/form'
import { dotted, spoken, t } from '@/lib/i18n'
import { addAndReturn } from '@/lib/navigation'
import { newId } from '@/lib/new-id'
import { queryClient } from '@/lib/query-client'
import { Row } from '../data/row'
import { Button } from '../ui/button'
import { Notice } from '../ui/notice'
import { Sheet } from '../ui/sheet'
import { Text } from '../ui/text'

function shortagesIn(fault: Fault | null): Shortage[] | undefined {
  const error = fault?.error
  if (!(error instanceof Refusal) || error.code !== 'shortStock') return undefined
  return (error.extra.details as { short?: Shortage[] } | undefined)?.short
}

function describe({ date, fields }: Shortage): string {
  const numbers = fields.flatMap((field) => /^lines\.(\d+)/.exec(field)?.[1] ?? [])
  return dotted(
    ...numbers.map((at) => t('Line {{number}}', { number: Number(at) + 1 })),
    formatDay(date),
  )
}

interface WaysOnProps {
  shortages: Shortage[]
  onSave(): unknown
  onClose(): void
  children?: ReactNode
}

function WaysOn({ shortages, onSave, onClose, children }: WaysOnProps): ReactElement {
  const [company, { data: items }] = [useCompany(), useItems()]
  const canOpen = useCanEnter('canEdit') && !company.lockedUntil
  const [canBuy, isOwner] = [useCanEnter('canAdd'), useCan('owner')]
  const [hasLeft, setLeft] = useState(false)

  // Stock that was entered from here counts at once. The server has the last word on saving.
  const left = shortages.flatMap((shortage) => {
    const now = hasLeft && items?.find(({ id }) => id === shortage.itemId)?.stockQty
    const qty = least(
      shortage.qty,
      exact(shortage.qty)
        .minus(now || shortage.stockQty)
        .plus(shortage.stockQty),
    )
    return qty.gt(0) ? [{ ...shortage, qty: plain(qty) }] : []
  })
  function leaveFor(href: string, fields: object): void {
    setLeft(true)
    addAndReturn(href, fields, () => undefined)
  }
  const buy = (): void =>
    leaveFor('/invoices/new?kind=purchase', {
      date: left.map(({ date }) => date).sort()[0],
      lines: left.map(({ itemId }) => ({ itemId })),
    })
  async function allowNegative(): Promise<void> {
    const body = { ...company, allowNegativeStock: true }
    await send({ method: 'PUT', path: `/companies/${company.id}`, key: newId(), body })
    await queryClient.refetchQueries({ queryKey: ['/companies'] })
  }

  const isMended = !left.length || company.allowNegativeStock
  return (
    <Sheet open={useIsFocused()} title={t('Not enough stock')} onClose={onClose}>
      {isMended ? (
        <>
          <Notice tone="success" message={t('Nothing is in the way now.')} />
          <Button label={t('Save')} onPress={onSave} />
        </>
      ) : (
        <>
          <Text color="muted">
            {t('Nothing is saved yet. What you typed stays here while you mend this.')}
          </Text>
          {left.map((shortage) => (
            <Row
              key={shortage.itemId}
              title={shortage.name}
              subtitle={describe(shortage)}
              figure={t('{{qty}} {{unit}} short', {
                qty: formatQty(shortage.qty),
                unit: shortage.unit,
              })}
            >
              {canOpen && (
                <Button
                  look="tinted"
                  label={t('Enter its opening stock')}
                  onPress={() => leaveFor(`/items/${shortage.itemId}/edit?only=opening`, {})}
                />
              )}
            </Row>
          ))}
          {canBuy && (
            <Button
              look="outlined"
              icon="cart-outline"
              label={t('Enter the purchase')}
              onPress={buy}
            />
          )}
          {isOwner ? (
            <Button
              look="outlined"
              icon="options-outline"
              label={t('Allow negative stock from now on')}
              onPress={allowNegative}
            />
          ) : (
            <Notice message={t('The owner can allow negative stock in Billing settings.')} />
          )}
          {children}
        </>
      )}
    </Sheet>
  )
}

/** When a save is refused for want of stock, marks every short line and offers the ways on. `children` adds one. */
export function ShortStockSheet<Draft extends FieldValues, Input>({
  form,
  children,
}: {
  form: RecordForm<Draft, Input>
  children?: ReactNode
}): ReactElement | null {
  const { fault, setError } = form
  const [closed, setClosed] = useState<Fault | null>(null)
  const shortages = shortagesIn(fault)
  useEffect(() => {
    for (const shortage of shortages ?? [])
      for (const field of shortage.fields)
        setError(field as FieldPath<Draft>, { message: spoken(shortagePhrase([shortage])) })
  }, [shortages, setError])
  if (!shortages || closed === fault) return null
  return (
    <WaysOn shortages={shortages} onSave={() => form.save()} onClose={() => setClosed(fault)}>
      {children}
    </WaysOn>
  )
}
