import type { AuditFacets } from '@textile/core/audit'
import {
  runVerification,
  verifyQuery,
  type Verification,
  type VerifyStep,
} from '@textile/core/audit-verification'
import { formatMoment } from '@textile/core/dates'
import { formatQty } from '@textile/core/money'
import {
  spacedHash,
  verificationHtml,
  type Certificate,
} from '@textile/core/print/verification-html'
import { router } from 'expo-router'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Fact } from '@/components/data/facts'
import { PrintActions } from '@/components/document/print-actions'
import { saveOrShare } from '@/components/document/save-or-share'
import { TextField } from '@/components/form/fields'
import { FormFault } from '@/components/layout/form-screen'
import { Screen } from '@/components/layout/screen'
import { Section, Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useCompany } from '@/lib/company'
import { useCompanyPath, useGet } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { spoken, t } from '@/lib/i18n'
import { api, session } from '@/lib/session'

function Progress({ progress, entries, records }: Verification): ReactElement {
  const percent = Math.floor(progress * 100)
  return (
    <Stacked>
      <View
        role="progressbar"
        aria-label={t('Verifying')}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-quiet"
      >
        <View className="h-2 bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <Text color="muted">
        {t('Entries: {{entries}} · Records: {{records}}', {
          entries: formatQty(entries),
          records: formatQty(records),
        })}
      </Text>
    </Stacked>
  )
}

function Outcome({ result }: { result: Certificate }): ReactElement {
  const company = useCompany()
  const { problems, problemCount, earlier, askedHash, last } = result
  return (
    <Section icon="ribbon-outline" title={t('Result')}>
      {problemCount ? (
        <Notice
          tone="danger"
          message={t('Verification failed. Problems found: {{problems}}.', {
            problems: problemCount,
          })}
        />
      ) : (
        <Notice
          tone="success"
          message={t('The trail is whole, and every record matches its last entry.')}
        />
      )}
      {earlier && (
        <Notice
          tone={problemCount ? 'info' : 'success'}
          message={t('The earlier hash is that of entry {{seq}}, made {{at}}.', {
            seq: earlier.seq,
            at: formatMoment(earlier.at),
          })}
        />
      )}
      {askedHash && !earlier && (
        <Notice
          tone="danger"
          message={t(
            'The earlier hash is not in this trail. It is mistyped, or the trail was rewritten.',
          )}
        />
      )}
      {problems.map(({ phrase, entityId }, index) => (
        <Notice
          key={index}
          tone="warning"
          message={spoken(phrase)}
          onPress={entityId ? () => router.push(`/history/${entityId}`) : undefined}
        />
      ))}
      <Card>
        <Fact label={t('Entries in the chain')} value={formatQty(result.entries)} />
        <Fact label={t('Records compared')} value={formatQty(result.records)} />
        <Fact label={t('Verified at')} value={formatMoment(result.at)} />
        <Fact label={t('Last hash')} value={last && spacedHash(last.hash)} />
      </Card>
      <PrintActions
        html={() => verificationHtml(company, result)}
        fileName={`Audit verification ${company.name}`}
      />
    </Section>
  )
}

/** A phone holds a file in memory while it saves it, so a long trail comes in parts. */
const ENTRIES_PER_FILE = 10_000

function Downloads(): ReactElement {
  const { id, name } = useCompany()
  const path = useCompanyPath()('audit/download')
  const entries = useGet<AuditFacets>('/audit/facets', { companyId: id }).data?.entries ?? 0
  const parts = Array.from({ length: Math.ceil(entries / ENTRIES_PER_FILE) }, (_, index) => ({
    first: index * ENTRIES_PER_FILE + 1,
    last: Math.min((index + 1) * ENTRIES_PER_FILE, entries),
  }))
  async function download(part: { first: number; last: number }): Promise<void> {
    const bytes = await api<ArrayBuffer>({
      method: 'GET',
      path,
      query: part,
      responseType: 'arraybuffer',
      timeoutMs: 300_000,
    })
    await saveOrShare({
      name: `Audit trail ${part.first}-${part.last} ${name}.jsonl`,
      mimeType: 'application/octet-stream',
      data: new Uint8Array(bytes),
    })
  }
  return (
    <Section icon="download-outline" title={t('Download the whole trail')}>
      <Text color="muted">{t('Every entry with its hash, one a line, for the audit file.')}</Text>
      {parts.map((part) => (
        <Button
          key={part.first}
          look="outlined"
          icon="download-outline"
          label={t('Entries {{first}} to {{last}}', part)}
          onPress={() => download(part)}
        />
      ))}
    </Section>
  )
}

export function VerifyScreen(): ReactElement {
  const company = useCompany()
  const path = useCompanyPath()('audit/verify')
  const form = useEntryForm({ schema: verifyQuery, initial: { hash: '' } })
  const [soFar, setSoFar] = useState<Verification | null>(null)
  const [result, setResult] = useState<Certificate | null>(null)
  const hasLeft = useRef(false)
  useEffect(() => {
    hasLeft.current = false
    return () => void (hasLeft.current = true)
  }, [])

  const verify = (): Promise<void> =>
    form.submit(async ({ hash }) => {
      setResult(null)
      const ask = (cursor: string | null): Promise<VerifyStep> =>
        hasLeft.current
          ? Promise.reject(new Error('The screen was left'))
          : api({ method: 'GET', path, query: { cursor, hash } })
      const done = await runVerification(ask, setSoFar).finally(() => setSoFar(null))
      setResult({ ...done, askedHash: hash, by: session.get()?.user.email ?? '' })
    })

  return (
    <Screen title={t('Verify the trail')} subtitle={company.name}>
      <Stacked>
        <Text color="muted">
          {t(
            'This checks that no entry was altered or removed, and that no record was changed directly in the database.',
          )}
        </Text>
        <TextField
          form={form}
          name="hash"
          label={t('Hash from an earlier page')}
          hint={t('Optional. Its first 16 characters are enough.')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormFault form={form} />
        <Button
          icon="shield-checkmark-outline"
          look={result ? 'tinted' : 'filled'}
          label={t('Verify')}
          onPress={verify}
        />
        {soFar && <Progress {...soFar} />}
      </Stacked>
      {result && <Outcome result={result} />}
      <Downloads />
    </Screen>
  )
}
