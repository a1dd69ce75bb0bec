import {
  IMPORT_KIND_NAMES,
  MAX_IMPORT_MEGABYTES,
  type ImportKind,
  type ImportPreview,
  type ImportRequest,
  type RowRemark,
} from '@textile/core/import'
import { PARTY_TYPE_NAMES } from '@textile/core/party'
import { label, say } from '@textile/core/phrase'
import { invalid, Refusal } from '@textile/core/refusal'
import { STATES, stateName } from '@textile/core/states'
import { useState, type ReactElement } from 'react'
import { optionsOf } from '@/components/form/fields'
import { Screen } from '@/components/layout/screen'
import { Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { Notice } from '@/components/ui/notice'
import { Picker } from '@/components/ui/picker'
import { Text } from '@/components/ui/text'
import { send, useCompanyPath } from '@/lib/data'
import { pickFile, shareFile } from '@/lib/files'
import { t } from '@/lib/i18n'
import { newId } from '@/lib/new-id'
import { api } from '@/lib/session'
import { useAction } from '@/lib/use-action'
import { Preview, Remarks } from './import-preview'

const ABOUT: Record<ImportKind, string> = {
  parties: label(
    'One row for each party, with its name, type, GSTIN or state, and opening balance.',
  ),
  items: label(
    'One row for each item, with its name, HSN code, unit, GST rate, and opening stock at cost.',
  ),
  openingBills: label(
    'One row for each bill that was unpaid when the books began. Import the parties first.',
  ),
}

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'
/** Phones give a CSV file several types, and a forwarded one often none. */
const ANY_FILE = ['*/*']
/** A large file takes minutes. */
const timeoutMs = 20 * 60_000
const STATE_OPTIONS = Object.keys(STATES).map((value) => ({ value, label: stateName(value) }))

function toBase64(bytes: Uint8Array): string {
  let text = ''
  for (let at = 0; at < bytes.length; at += 8192)
    text += String.fromCharCode(...bytes.subarray(at, at + 8192))
  return btoa(text)
}

interface Examined {
  fileName: string
  request: ImportRequest
  preview: ImportPreview
  key: string
}

function Defaults({
  examined,
  change,
}: {
  examined: Examined
  change(to: Partial<ImportRequest>): void
}): ReactElement | null {
  const { request, preview } = examined
  const lacks = (key: string): boolean =>
    preview.faults.some((fault) => fault.key === key && !fault.value)
  const asksType = request.partyType ?? lacks('type')
  const asksState = request.stateCode ?? lacks('stateCode')
  if (preview.sheets.length < 2 && !asksType && !asksState) return null
  return (
    <Stacked>
      {preview.sheets.length > 1 && (
        <Picker
          label={t('Sheet')}
          options={preview.sheets.map((value) => ({ value, label: value }))}
          value={preview.sheet}
          onChange={(sheet) => change({ sheet, columns: {} })}
        />
      )}
      {asksType && (
        <Picker
          label={t('Type, for rows without one')}
          options={optionsOf(PARTY_TYPE_NAMES)}
          value={request.partyType ?? ''}
          onChange={(type) => change({ partyType: type || null })}
        />
      )}
      {asksState && (
        <Picker
          label={t('State, for rows without one')}
          options={STATE_OPTIONS}
          value={request.stateCode ?? ''}
          onChange={(stateCode) => change({ stateCode })}
        />
      )}
    </Stacked>
  )
}

export function ImportScreen(): ReactElement {
  const inCompany = useCompanyPath()
  const [kind, setKind] = useState<ImportKind>('parties')
  const [examined, setExamined] = useState<Examined | null>(null)
  const [added, setAdded] = useState<number | null>(null)
  const [lateFaults, setLateFaults] = useState<RowRemark[]>([])
  const [busy, run] = useAction()

  function show(next: Examined | null): void {
    setExamined(next)
    setAdded(null)
    setLateFaults([])
  }
  async function examine(fileName: string, request: ImportRequest): Promise<void> {
    const preview = await api<ImportPreview>({
      method: 'POST',
      path: inCompany('imports/preview'),
      body: request,
      timeoutMs,
    })
    show({ fileName, request, preview, key: newId() })
  }
  async function choose(): Promise<void> {
    const file = await pickFile(ANY_FILE)
    if (!file) return
    if (file.size > MAX_IMPORT_MEGABYTES * 1024 * 1024)
      throw invalid(
        'tooLarge',
        say('A file can be {{megabytes}} MB at most.', { megabytes: MAX_IMPORT_MEGABYTES }),
      )
    // The last file's preview must not be worked on, or imported, while this one is read.
    show(null)
    await examine(file.name, {
      kind,
      file: toBase64(await file.bytes()),
      sheet: null,
      columns: {},
      partyType: null,
      stateCode: null,
    })
  }
  async function enter({ request, key }: Examined): Promise<void> {
    try {
      const done = await send<ImportPreview>({
        method: 'POST',
        path: inCompany('imports'),
        body: request,
        key,
        timeoutMs,
      })
      show(null)
      setAdded(done.toAdd)
    } catch (error) {
      if (error instanceof Refusal && error.code === 'importFaults')
        setLateFaults(error.extra.details as RowRemark[])
      throw error
    }
  }
  async function template(): Promise<void> {
    const data = await api<ArrayBuffer>({
      method: 'GET',
      path: inCompany('imports/template'),
      query: { kind },
      responseType: 'arraybuffer',
    })
    await shareFile({
      name: `${IMPORT_KIND_NAMES[kind]}.xlsx`,
      mimeType: XLSX_TYPE,
      data: new Uint8Array(data),
    })
  }

  if (!examined) {
    return (
      <Screen
        title={t('Import from Excel or CSV')}
        footer={
          <Button
            busy={busy}
            icon="folder-open-outline"
            label={t('Choose a file')}
            onPress={() => run(choose)}
          />
        }
      >
        {added !== null && (
          <Notice
            tone="success"
            message={t('Imported. Records added: {{count}}.', { count: added })}
          />
        )}
        <Stacked>
          <Chips<ImportKind>
            options={optionsOf(IMPORT_KIND_NAMES)}
            value={kind}
            onChange={setKind}
          />
          <Text>{t(ABOUT[kind])}</Text>
          <Text color="muted">
            {t('Your own headings will do. Nothing is saved until you have seen the preview.')}
          </Text>
          <Button
            look="outlined"
            icon="download-outline"
            label={t('Get the template')}
            onPress={template}
          />
        </Stacked>
      </Screen>
    )
  }

  const { fileName, request, preview } = examined
  const change = (to: Partial<ImportRequest>): void =>
    run(() => examine(fileName, { ...request, ...to }))
  const isReady = preview.toAdd > 0 && !preview.faultCount
  const footer = isReady ? (
    <Button
      busy={busy}
      label={t('Import {{count}} now', { count: preview.toAdd })}
      onPress={() => enter(examined)}
    />
  ) : (
    <>
      <Text color="muted" align="center">
        {preview.faultCount
          ? t('Nothing is imported while the file has faults.')
          : t('This file has nothing new.')}
      </Text>
      <Button
        busy={busy}
        look="outlined"
        icon="folder-open-outline"
        label={t('Choose a file')}
        onPress={() => run(choose)}
      />
    </>
  )
  return (
    <Screen
      title={t(IMPORT_KIND_NAMES[kind])}
      subtitle={fileName}
      onBack={() => show(null)}
      footer={footer}
    >
      <Remarks remarks={lateFaults} />
      <Defaults examined={examined} change={change} />
      <Preview
        preview={preview}
        onColumns={(columns) => change({ columns: { ...request.columns, ...columns } })}
      />
    </Screen>
  )
}
