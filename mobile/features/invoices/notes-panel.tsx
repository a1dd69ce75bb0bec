import { positionOf } from '@textile/core/bill-position'
import type { Invoice, InvoiceSummary } from '@textile/core/invoice'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { Row } from '@/components/data/row'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useCanEnter } from '@/lib/company'
import { useList } from '@/lib/data'
import { t } from '@/lib/i18n'
import { describeKept, lineName } from './bill-view'
import { isKept, type NoteReason } from './invoice-draft'
import { invoiceRow } from './invoice-row'
import { useBillNotes } from './use-bill-notes'

/** A bill's credit and debit notes, and the way to start one. */
export function NotesPanel({ bill }: { bill: Invoice }): ReactElement | null {
  const notes = useList<InvoiceSummary>('invoices', { againstId: bill.id }).data ?? []
  const canAdd = useCanEnter('canAdd')
  // Read here, so that a note can still be made if the connection goes.
  const position = positionOf(bill, useBillNotes(canAdd ? bill.id : null) ?? [])
  const changed = bill.lines.filter((line) => describeKept(line, position))
  const [choosing, setChoosing] = useState(false)
  const start = (reason: NoteReason) => (): void => {
    setChoosing(false)
    router.push(`/invoices/new?against=${bill.id}&reason=${reason}`)
  }
  if (!notes.length && !canAdd) return null
  return (
    <Section icon="return-down-back-outline" title={t('Returns and notes')}>
      {notes.map((note) => (
        <Row
          key={note.id}
          {...invoiceRow(note)}
          onPress={() => router.push(`/invoices/${note.id}`)}
        />
      ))}
      {changed.length > 0 && (
        <Card>
          <Text strong>{t('Left after the notes')}</Text>
          {changed.map((line) => (
            <Fact key={line.id} label={lineName(line)} value={describeKept(line, position)} />
          ))}
        </Card>
      )}
      {canAdd && bill.lines.some((line) => isKept(line, position)) && (
        <Button
          look="outlined"
          icon="add"
          label={t('Return or rate difference')}
          onPress={() => setChoosing(true)}
        />
      )}
      <Sheet open={choosing} title={t('What has changed?')} onClose={() => setChoosing(false)}>
        <Row
          icon="return-down-back-outline"
          title={t('Goods returned')}
          subtitle={t('Lowers the bill, and moves the stock back.')}
          onPress={start('return')}
        />
        <Row
          icon="trending-down-outline"
          title={t('Rate lowered')}
          subtitle={t('Lowers the bill. No stock moves.')}
          onPress={start('lower')}
        />
        <Row
          icon="trending-up-outline"
          title={t('Rate raised')}
          subtitle={t('Adds to what is owed. No stock moves.')}
          onPress={start('higher')}
        />
      </Sheet>
    </Section>
  )
}
