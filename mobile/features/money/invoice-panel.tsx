import type { Invoice } from '@textile/core/invoice'
import { exact, formatRupees } from '@textile/core/money'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { useCanEnter } from '@/lib/company'
import { t } from '@/lib/i18n'
import { allocateHref, billName, newVoucherHref, useOpenItems } from './money-data'
import { SettlementRows } from './settlement-rows'

export function SettlementsPanel({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { id, partyId, balanceDue } = invoice
  const isOpen = invoice.status === 'posted' && exact(balanceDue).gt(0)
  const mayAct = useCanEnter('canAdd') && isOpen
  const open = useOpenItems(mayAct ? partyId : null).data?.rows
  if (invoice.status !== 'posted') return null
  const [isSale, isCredit] = [invoice.kind === 'sale', invoice.type === 'creditNote']
  const advance = open?.find(
    (due) => due.kind === 'credit' && due.side === (isSale ? 'receivable' : 'payable'),
  )
  return (
    <Section
      icon="wallet-outline"
      title={isCredit ? t('Against bills') : isSale ? t('Receipts') : t('Payments')}
    >
      <SettlementRows sourceId={id} undoable={isCredit} />
      {isOpen && (
        <Card>
          <Fact
            strong
            label={isCredit ? t('On account') : t('Balance due')}
            value={formatRupees(balanceDue)}
          />
          {mayAct && isCredit && (
            <Button
              look="tinted"
              label={t('Set against bills')}
              onPress={() => router.push(allocateHref(invoice))}
            />
          )}
          {mayAct && !isCredit && (
            <Button
              look="tinted"
              icon="add"
              label={isSale ? t('Record receipt') : t('Record payment')}
              onPress={() =>
                router.push(newVoucherHref(isSale ? 'receipt' : 'payment', partyId, [id]))
              }
            />
          )}
        </Card>
      )}
      {advance && !isCredit && (
        <Notice
          message={t('{{amount}} of {{number}} is on account. Set it against bills.', {
            amount: formatRupees(advance.balance),
            number: billName(advance.reference),
          })}
          onPress={() => router.push(allocateHref(advance))}
        />
      )}
    </Section>
  )
}
