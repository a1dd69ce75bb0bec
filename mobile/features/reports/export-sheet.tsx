import { formatQty } from '@textile/core/money'
import { reportHtml } from '@textile/core/print/report-html'
import type { Report } from '@textile/core/report'
import { shownColumns, tableLines, totalLine, type ReportSheet } from '@textile/core/report-table'
import { reportWorkbook, WORKBOOK_TYPE } from '@textile/core/report-workbook'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { saveToDevice } from '@/components/document/save-or-share'
import { Button, ButtonRow } from '@/components/ui/button'
import { Labelled } from '@/components/ui/input'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { requireConnection, useParties } from '@/lib/data'
import type { OutgoingFile } from '@/lib/file-types'
import { pdfFile, shareFile } from '@/lib/files'
import { dotted, spoken, t } from '@/lib/i18n'
import { api } from '@/lib/session'
import { assertFits, readWholeReport, type Format, type Progress } from './report-export'
import { filterTexts, periodAsked, type Settings } from './report-filters'
import type { Params } from './report-params'

interface ExportSheetProps extends Omit<Settings, 'change'> {
  report: Report
  query: Params
  onClose(): void
}

function sheetOf(
  { listing, params, query, report: shown }: ExportSheetProps,
  pages: Report[],
): ReportSheet {
  const [report = shown] = pages
  const columns = shownColumns(report.columns, params.columns?.split(',') ?? null)
  const total = totalLine(report, columns, t)
  const isAll = params.companyId === 'all'
  const firms = report.asked.companies.join(', ')
  return {
    title: t(report.title),
    firm: isAll ? t('All companies') : firms,
    subtitle: dotted(periodAsked(listing, report), ...filterTexts({ listing, params }, report)),
    figures: (listing.figures ?? []).map((column) => ({
      column,
      value: report.totals[column.key],
    })),
    notes: [
      ...report.notes.map(spoken),
      ...(isAll ? [t('Companies: {{names}}', { names: firms })] : []),
    ],
    columns,
    lines: [...tableLines(pages, query.groupBy ?? null, t), ...(total ? [total] : [])],
    translate: t,
  }
}

async function fileOf(sheet: ReportSheet, format: Format, name: string): Promise<OutgoingFile> {
  if (format === 'pdf') return pdfFile(reportHtml(sheet), name)
  return { name: `${name}.xlsx`, mimeType: WORKBOOK_TYPE, data: reportWorkbook(sheet) }
}

const nextPaint = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 100))

function ProgressBar({ read, of }: Progress): ReactElement {
  return (
    <View role="progressbar" className="gap-1.5">
      <View className="h-1.5 overflow-hidden rounded-full bg-quiet">
        <View className="h-1.5 bg-primary" style={{ width: `${of ? (100 * read) / of : 0}%` }} />
      </View>
      <Text size="label" color="muted">
        {of && read === of
          ? t('Writing the file…')
          : t('Rows read: {{read}}', { read: formatQty(read) })}
      </Text>
    </View>
  )
}

export function ExportSheet(props: ExportSheetProps): ReactElement {
  const { listing, report, query, onClose } = props
  const [progress, setProgress] = useState<Progress | null>(null)
  const { data: parties } = useParties()
  const isOpen = useRef(true)
  useEffect(() => {
    isOpen.current = true
    return () => void (isOpen.current = false)
  }, [])

  async function deliver(format: Format, how: 'save' | 'share'): Promise<void> {
    assertFits(report.rowCount, format)
    setProgress({ read: 0, of: report.rowCount })
    try {
      await requireConnection()
      const pages = await readWholeReport(api, { type: listing.type, query, format }, (now) => {
        setProgress(now)
        return isOpen.current
      })
      if (!pages) return
      await nextPaint()
      const sheet = sheetOf(props, pages)
      const file = await fileOf(
        sheet,
        format,
        [sheet.title, report.asked.to, report.asked.names.partyId ?? sheet.firm].join(' '),
      )
      if (!isOpen.current) return
      // iOS shows one sheet at a time, and a question about file access may follow.
      onClose()
      await nextPaint()
      const phone = parties?.find(({ id }) => id === query.partyId)?.phone
      await (how === 'save'
        ? saveToDevice(file)
        : shareFile(file, { phone, detail: sheet.subtitle }))
    } finally {
      setProgress(null)
    }
  }

  const busy = progress !== null
  return (
    <Sheet open title={t('Export or share')} onClose={onClose}>
      <Text color="muted">{t('The file holds every row, in the columns that you see.')}</Text>
      <Labelled label={t('Save on this device')}>
        <ButtonRow>
          <Button
            grow
            look="outlined"
            icon="grid-outline"
            label={t('Excel')}
            disabled={busy}
            onPress={() => deliver('excel', 'save')}
          />
          <Button
            grow
            look="outlined"
            icon="document-text-outline"
            label={t('PDF')}
            disabled={busy}
            onPress={() => deliver('pdf', 'save')}
          />
        </ButtonRow>
      </Labelled>
      <Labelled label={t('Send by WhatsApp or another app')}>
        <ButtonRow>
          <Button
            grow
            look="tinted"
            icon="share-social-outline"
            label={t('Share Excel')}
            disabled={busy}
            onPress={() => deliver('excel', 'share')}
          />
          <Button
            grow
            icon="logo-whatsapp"
            label={t('Share PDF')}
            disabled={busy}
            onPress={() => deliver('pdf', 'share')}
          />
        </ButtonRow>
      </Labelled>
      {progress && <ProgressBar {...progress} />}
    </Sheet>
  )
}
