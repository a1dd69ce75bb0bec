import { formatDay, formatMoment } from '@textile/core/dates'
import { formatRupees } from '@textile/core/money'
import { label } from '@textile/core/phrase'
import {
  DESK_LISTS,
  type Desk,
  type DeskList,
  type DeskRow,
  type Outcome,
  type PortalStatus,
  type Upload,
} from '@textile/core/portal'
import { Refusal } from '@textile/core/refusal'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Row } from '@/components/data/row'
import { EmptyBox, Waiting } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { Section, Stacked } from '@/components/layout/section'
import { Button, IconButton } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { Text } from '@/components/ui/text'
import { Toggle } from '@/components/ui/toggle'
import { useCan } from '@/lib/company'
import { useCompanyPath, useGet } from '@/lib/data'
import { dotted, spoken, t } from '@/lib/i18n'
import { irnDeadline } from './invoice-portal-panel'
import { ask, usePortalLink } from './portal-link'
import { pickResult } from './result-screen'
import { UnknownKeyChoice } from './unknown-key'
import { UploadSheet, type UploadFile } from './upload-sheet'

const LISTS: Record<DeskList, { name: string; empty: string }> = {
  cancelled: {
    name: label('IRN cancelled'),
    empty: label('Every bill whose IRN is cancelled is cancelled here too.'),
  },
  unknown: {
    name: label('No answer yet'),
    empty: label('Nothing waits for an answer from the portal.'),
  },
  irn: {
    name: label('Need an IRN'),
    empty: label('No bill of the last 90 days lacks an IRN that it must have.'),
  },
  eway: {
    name: label('Need an e-way bill'),
    empty: label('No document of the last 30 days lacks an e-way bill.'),
  },
  expiring: { name: label('Expiring'), empty: label('No e-way bill ends within a day.') },
}

/** A hundred documents take a write each. */
const BULK_MS = 120_000
/** After one of these, the documents that follow would fare no better. */
const stopsAll = ({ status, extra }: Refusal): boolean =>
  status !== 422 || !!extra.field?.startsWith('credentials')

const UPLOADS = [
  { about: 'irn', route: 'einvoice/upload', name: 'e-invoices' },
  { about: 'eway', route: 'ewaybill/upload', name: 'e-way bills' },
] as const

type Result = Outcome & { path: string }

function Results({ results, onClear }: { results: Result[]; onClear(): void }): ReactElement {
  const done = results.filter(({ refusal }) => !refusal).length
  return (
    <Section
      title={t('Done: {{done}} of {{all}}', { done, all: results.length })}
      action={<Button look="link" label={t('Clear')} onPress={onClear} />}
    >
      {results.map(({ path, id, number, refusal }, index) => (
        <Row
          key={index}
          title={number || t('Unreadable QR')}
          subtitle={refusal ? spoken(refusal.phrase) : undefined}
          badges={[
            refusal
              ? { label: t('Not done'), tone: 'danger' }
              : { label: t('Done'), tone: 'success' },
          ]}
          onPress={id ? () => router.push(`/${path}/${id}`) : undefined}
        />
      ))}
    </Section>
  )
}

function DeskView({ desk }: { desk: Desk }): ReactElement {
  const inCompany = useCompanyPath()
  const { direct, call } = usePortalLink(desk.portal)
  const canAdd = useCan('canAdd')
  const [list, setList] = useState<DeskList>(
    () => DESK_LISTS.find((each) => desk[each].count) ?? 'eway',
  )
  const [ticked, setTicked] = useState<string[]>([])
  const [results, setResults] = useState<Result[]>([])
  const [progress, setProgress] = useState<string | null>(null)
  const [files, setFiles] = useState<UploadFile[]>([])
  const [takenIn, setTakenIn] = useState('')
  const { rows, count } = desk[list]
  const chosen = rows.filter(({ id }) => ticked.includes(id))
  const inBulk = canAdd && list !== 'expiring' && list !== 'cancelled'

  async function step({ path, id }: DeskRow): Promise<unknown> {
    const address = `/${path}/${id}`
    if (list !== 'eway') return call(`${address}/${list === 'irn' ? 'einvoice' : 'portal/check'}`)
    return call(
      `${address}/ewaybill`,
      (await ask<PortalStatus>(`${address}/portal`, undefined, 'GET')).dispatch,
    )
  }
  async function sendEach(): Promise<void> {
    const done: Result[] = []
    try {
      for (const row of chosen) {
        setProgress(t('Sending {{at}} of {{all}}', { at: done.length + 1, all: chosen.length }))
        const refusal = await step(row).then(
          () => null,
          (error: unknown) => (error instanceof Refusal ? error : Promise.reject(error)),
        )
        done.push({ ...row, refusal: refusal && refusal.body })
        setResults([...done])
        if (refusal && stopsAll(refusal)) break
      }
    } finally {
      setProgress(null)
    }
  }
  /** Of those with no answer yet, some may wait for an IRN and others for an e-way bill. */
  async function makeFiles(): Promise<void> {
    const [made, done] = [[] as UploadFile[], [] as Result[]]
    for (const { about, route, name } of UPLOADS) {
      const documents = chosen.filter((row) => (list === 'unknown' ? row.awaits : list) === about)
      if (!documents.length) continue
      const { file, outcomes } = await ask<Upload>(inCompany(route), { documents }, 'POST', BULK_MS)
      const pathOf = (id: string | null): string => chosen.find((row) => row.id === id)?.path ?? ''
      done.push(...outcomes.map((outcome) => ({ ...outcome, path: pathOf(outcome.id) })))
      if (file) made.push({ about, name, content: file })
    }
    setResults(done)
    setFiles(made)
  }
  async function takeIn(text: string | null, acceptUnchecked = false): Promise<void> {
    if (text === null) return
    setResults([])
    setTakenIn(text)
    const { outcomes } = await ask<Pick<Upload, 'outcomes'>>(
      inCompany('einvoice/results'),
      { text, acceptUnchecked },
      'POST',
      BULK_MS,
    )
    setResults(outcomes.map((outcome) => ({ ...outcome, path: 'invoices' })))
  }

  const values = { count: chosen.length }
  const action = !direct
    ? t(
        list === 'unknown' ? 'Upload file again for {{count}}' : 'Upload file for {{count}}',
        values,
      )
    : list === 'unknown'
      ? t('Check {{count}} with the portal', values)
      : t('Generate for {{count}}', values)
  const footer = inBulk && (rows.length > 0 || progress) && (
    <Button
      label={progress ?? (chosen.length ? action : t('Tick the documents first'))}
      busy={progress !== null}
      disabled={!chosen.length}
      onPress={direct ? sendEach : makeFiles}
    />
  )
  const about = ({ number, date, validUntil }: DeskRow): string =>
    dotted(
      number,
      validUntil ? t('Ends {{moment}}', { moment: formatMoment(validUntil) }) : formatDay(date),
      list === 'irn' && irnDeadline(date),
    )
  const open =
    ({ path, id }: DeskRow) =>
    (): void =>
      router.push(`/${path}/${id}`)

  return (
    <Screen
      title={t('E-invoice and e-way bill')}
      footer={footer}
      actions={
        canAdd && (
          <IconButton
            icon="key-outline"
            label={t('Portal login')}
            onPress={() => router.push('/portal/login')}
          />
        )
      }
    >
      <Chips<DeskList>
        value={list}
        onChange={setList}
        options={DESK_LISTS.filter(
          (each) => each !== 'cancelled' || each === list || desk[each].count,
        ).map((value) => ({
          value,
          label: dotted(t(LISTS[value].name), desk[value].count),
        }))}
      />
      {results.some(({ refusal }) => refusal?.code === 'unknownKey') && (
        <Stacked>
          <UnknownKeyChoice onAccept={() => takeIn(takenIn, true)} />
        </Stacked>
      )}
      {results.length > 0 && <Results results={results} onClear={() => setResults([])} />}
      <Stacked>
        {list === 'cancelled' && rows.length > 0 && (
          <Text color="muted">{t('These are void. Open each and cancel it here too.')}</Text>
        )}
        {!rows.length && <EmptyBox message={t(LISTS[list].empty)} />}
        {inBulk && rows.length > 1 && (
          <Toggle
            tick
            label={t('Select all')}
            value={chosen.length === rows.length}
            onChange={(all) => setTicked(all ? rows.map(({ id }) => id) : [])}
          />
        )}
        {rows.map((row) =>
          inBulk ? (
            <View
              key={row.id}
              className="flex-row items-center rounded-control border border-line py-2 pl-3"
            >
              <View className="flex-1">
                <Toggle
                  tick
                  label={row.partyName}
                  hint={about(row)}
                  figure={formatRupees(row.total)}
                  value={ticked.includes(row.id)}
                  onChange={(on) =>
                    setTicked(on ? [...ticked, row.id] : ticked.filter((id) => id !== row.id))
                  }
                />
              </View>
              <IconButton
                icon="chevron-forward"
                label={t('Open {{number}}', { number: row.number })}
                onPress={open(row)}
              />
            </View>
          ) : (
            <Row
              key={row.id}
              title={row.partyName}
              subtitle={about(row)}
              figure={formatRupees(row.total)}
              onPress={open(row)}
            />
          ),
        )}
        {count > rows.length && (
          <Text color="muted">
            {t('{{count}} more follow when these are done.', { count: count - rows.length })}
          </Text>
        )}
        {canAdd && (list === 'irn' || list === 'unknown') && (
          <Button
            look="outlined"
            icon="folder-open-outline"
            label={t('Take in a file of signed results')}
            onPress={async () => takeIn(await pickResult())}
          />
        )}
      </Stacked>
      <UploadSheet file={files[0] ?? null} onClose={() => setFiles(files.slice(1))} />
    </Screen>
  )
}

export function DeskScreen(): ReactElement {
  const query = useGet<Desk>(useCompanyPath()('portal'))
  if (query.data) return <DeskView desk={query.data} />
  return (
    <Screen title={t('E-invoice and e-way bill')}>
      <Waiting query={query} />
    </Screen>
  )
}
