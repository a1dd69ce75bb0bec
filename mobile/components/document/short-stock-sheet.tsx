import { formatDay } from '@textile/core/dates'
import { exact, formatQty, most, plain } from '@textile/core/money'
import { Refusal } from '@textile/core/refusal'
import { shortagePhrase, type Shortage } from '@textile/core/shortage'
import { useIsFocused } from 'expo-router'
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'
import { useCan, useCanEnter, useCompany } from '@/lib/company'
import { send, useItems } from '@/lib/data'
import type { Fault } from '@/lib/form'
import { dotted, spoken, t } from '@/lib/i18n'
import { addAndReturn } from '@/lib/navigation'
import { newId } from '@/lib/new-id'
import { queryClient } from '@/lib/query-client'
import type { RecordForm } from '@/lib/record-form'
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

interface ShortStockProps<Draft extends FieldValues, Input> {
  form: RecordForm<Draft, Input>
  /** One more way on. */
  children?: ReactNode
}

function WaysOn<Draft extends FieldValues, Input>({
  form,
  shortages,
  onClose,
  children,
}: ShortStockProps<Draft, Input> & { shortages: Shortage[]; onClose(): void }): ReactElement {
  const [company, { data: items }] = [useCompany(), useItems()]
  const canOpen = useCanEnter('canEdit') && !company.lockedUntil
  const [canBuy, isOwner] = [useCanEnter('canAdd'), useCan('owner')]
  const [hasLeft, setLeft] = useState(false)

  // Stock that was entered from here counts at once. The server has the last word on saving.
  const left = useMemo(
    () =>
      shortages.flatMap((shortage) => {
        const now = hasLeft ? items?.find(({ id }) => id === shortage.itemId)?.stockQty : null
        const added = most(exact(now ?? shortage.stockQty).minus(shortage.stockQty), 0)
        const qty = exact(shortage.qty).minus(added)
        return qty.gt(0) && !company.allowNegativeStock ? [{ ...shortage, qty: plain(qty) }] : []
      }),
    [shortages, hasLeft, items, company.allowNegativeStock],
  )
  const { setError, clearErrors } = form
  useEffect(() => {
    clearErrors()
    for (const shortage of left)
      for (const field of shortage.fields)
        setError(field as FieldPath<Draft>, { message: spoken(shortagePhrase([shortage])) })
  }, [left, setError, clearErrors])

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

  const isMended = !left.length
  return (
    <Sheet
      open={useIsFocused()}
      title={isMended ? t('Ready to save') : t('Not enough stock')}
      onClose={onClose}
    >
      {isMended ? (
        <>
          <Notice tone="success" message={t('Nothing is in the way now.')} />
          <Button label={t('Save')} onPress={() => form.save()} />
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

/** When a save is refused for want of stock, marks every short line and offers the ways on. */
export function ShortStockSheet<Draft extends FieldValues, Input>(
  props: ShortStockProps<Draft, Input>,
): ReactElement | null {
  const { fault } = props.form
  const [closed, setClosed] = useState<Fault | null>(null)
  const shortages = shortagesIn(fault)
  if (!shortages || closed === fault) return null
  return <WaysOn {...props} shortages={shortages} onClose={() => setClosed(fault)} />
}
