import { formatDay } from '@textile/core/dates'
import { exact, formatRupees } from '@textile/core/money'
import type { LedgerEntry } from '@textile/core/print/statement-html'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { Waiting } from '@/components/data/states'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { useCan, useCompany } from '@/lib/company'
import { useGet } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'

const LATEST = 5

export function drCr(balance: string): string {
  const amount = formatRupees(exact(balance).abs())
  if (exact(balance).isZero()) return amount
  return exact(balance).gt(0) ? t('{{amount}} Dr', { amount }) : t('{{amount}} Cr', { amount })
}

export function useSeesLedgers(): boolean {
  const isBroker = useCompany().membership.role === 'broker'
  return useCan('canViewReports') && !isBroker
}

function EntryRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const { number, document, particulars, debit, credit, balance, href } = entry
  if (!number)
    return (
      <Row title={t('Opening balance')} subtitle={formatDay(entry.date)} figure={drCr(balance)} />
    )
  return (
    <Row
      title={t(document ?? particulars ?? number)}
      subtitle={dotted(number, formatDay(entry.date))}
      figure={drCr(exact(debit).minus(exact(credit)).toFixed())}
      figureNote={t('Balance {{amount}}', { amount: drCr(balance) })}
      onPress={href ? () => router.push(href) : undefined}
    />
  )
}

/** The last entries of a party's or an account's ledger, each with the balance after it. */
export function LedgerPanel({
  of,
}: {
  of: { partyId: string } | { accountId: string }
}): ReactElement | null {
  const query = { ...of, companyId: useCompany().id }
  const path = useSeesLedgers() ? '/reports/ledger' : null
  const size = useGet<{ rowCount: number }>(path, { ...query, limit: 1 })
  const cursor = Math.max((size.data?.rowCount ?? 0) - LATEST, 0)
  const latest = useGet<{ rows: LedgerEntry[] }>(size.data ? path : null, {
    ...query,
    cursor,
    limit: LATEST,
  })
  if (!path) return null
  const whole = (
    <Button
      look="link"
      label={t('Whole ledger')}
      onPress={() => router.push({ pathname: path, params: of })}
    />
  )
  return (
    <Section icon="book-outline" title={t('Ledger')} action={whole}>
      {latest.data ? (
        latest.data.rows.map((entry, index) => <EntryRow key={index} entry={entry} />)
      ) : (
        <Waiting query={size.data ? latest : size} />
      )}
    </Section>
  )
}
