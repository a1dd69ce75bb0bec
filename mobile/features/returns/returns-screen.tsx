import { addMonths, formatDay, today } from '@textile/core/dates'
import {
  daysOf,
  firstDayOf,
  periodName,
  periodOn,
  quarterEnd,
  RETURN_FORMS,
  returnPeriod,
  type ReturnForm,
  type ReturnPeriod,
  type ReturnSummary,
} from '@textile/core/gst-return'
import { formatRupees } from '@textile/core/money'
import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Row } from '@/components/data/row'
import { Loaded } from '@/components/data/states'
import { Screen } from '@/components/layout/screen'
import { Section, Stacked } from '@/components/layout/section'
import { Button, ButtonRow, IconButton } from '@/components/ui/button'
import { Chips } from '@/components/ui/chips'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useCan, useCompany } from '@/lib/company'
import { useCompanyPath, useGet } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { FilingSheet } from './filing-sheet'
import { readGstr2b, saveUploadFile, saveWorkbook } from './return-files'
import { SetOffPanel } from './set-off-panel'

const MONTHS = { month: 1, quarter: 3 }

/** The month or quarter that holds a day, moved by so many periods. */
function periodAround(day: string, span: ReturnPeriod['span'], steps = 0): ReturnPeriod {
  const moved = addMonths(day, steps * MONTHS[span])
  return { span, period: periodOn(span === 'quarter' ? quarterEnd(moved) : moved) }
}

function PeriodChooser({
  period,
  onChange,
}: {
  period: ReturnPeriod
  onChange(period: ReturnPeriod): void
}): ReactElement {
  const day = firstDayOf(period.period)
  return (
    <Stacked>
      <View className="flex-row items-center rounded-control border border-line px-1">
        <IconButton
          icon="chevron-back"
          label={t('Earlier period')}
          onPress={() => onChange(periodAround(day, period.span, -1))}
        />
        <Text size="section" strong align="center" className="flex-1">
          {periodName(daysOf(period))}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('Later period')}
          onPress={() => onChange(periodAround(day, period.span, 1))}
        />
      </View>
      <Chips
        options={[
          { value: 'month', label: t('Monthly') },
          { value: 'quarter', label: t('Quarterly') },
        ]}
        value={period.span}
        onChange={(span) => onChange(periodAround(day, span))}
      />
    </Stacked>
  )
}

function Returns({
  summary,
  period,
}: {
  summary: ReturnSummary
  period: ReturnPeriod
}): ReactElement {
  const company = useCompany()
  const canAdd = useCan('canAdd')
  const [marking, setMarking] = useState<ReturnForm | null>(null)
  const { sales, problems, portalPurchases, from, to } = summary
  const open = (type: string, days = { from, to }): void =>
    router.push(`/reports/${type}?${new URLSearchParams({ ...days })}`)

  function filed(form: ReturnForm): ReactElement[] | ReactElement | false {
    const filings = summary.filings.filter((filing) => filing.form === form)
    if (!filings.length)
      return (
        canAdd &&
        to < today() && (
          <Button
            look="tinted"
            label={t('Mark {{form}} as filed', { form: RETURN_FORMS[form] })}
            onPress={() => setMarking(form)}
          />
        )
      )
    return filings.map(({ id, filedOn, reference, ...days }) => (
      <Notice
        key={id}
        tone="success"
        message={t('{{period}} was filed on {{day}} as {{reference}}.', {
          period: periodName(days),
          day: formatDay(filedOn),
          reference,
        })}
        onPress={() => router.push(`/gst-returns/${id}`)}
      />
    ))
  }
  async function match(): Promise<void> {
    const read = await readGstr2b(company)
    if (read) open('gstr2b-match', daysOf(periodAround(firstDayOf(read.period), period.span)))
  }
  const uploadFile = (form: ReturnForm): ReactElement => (
    <Button
      grow
      look="outlined"
      icon="download-outline"
      label={t('{{form}} JSON', { form: RETURN_FORMS[form] })}
      onPress={() => saveUploadFile(company, form, period)}
    />
  )

  return (
    <>
      {problems ? (
        <Notice
          tone="warning"
          message={t('To check before filing: {{problems}}', { problems })}
          onPress={() => open('gst-problems')}
        />
      ) : (
        <Notice tone="success" message={t('Nothing was found to mend before filing.')} />
      )}
      <Section title={RETURN_FORMS.gstr1} icon="trending-up-outline">
        <Row
          title={t('Sales and notes')}
          subtitle={t('Documents: {{documents}}', { documents: sales.documents })}
          figure={formatRupees(sales.taxable)}
          figureNote={t('GST {{amount}}', { amount: formatRupees(sales.tax) })}
          onPress={() => open('gstr1')}
        />
        <Row title={t('HSN summary of sales')} onPress={() => open('hsn-summary')} />
        <Row title={t('Documents issued')} onPress={() => open('gst-documents')} />
        <ButtonRow>
          {uploadFile('gstr1')}
          <Button
            grow
            look="outlined"
            icon="grid-outline"
            label={t('GSTR-1 Excel')}
            onPress={() => saveWorkbook(company, period)}
          />
        </ButtonRow>
        {filed('gstr1')}
      </Section>
      <Section title={t('GSTR-2B matching')} icon="git-compare-outline">
        {portalPurchases !== null && (
          <Row
            title={t("Purchases in the books beside the portal's")}
            subtitle={t('Documents: {{documents}}', { documents: portalPurchases })}
            onPress={() => open('gstr2b-match')}
          />
        )}
        {canAdd && (
          <Button
            look="outlined"
            icon="folder-open-outline"
            label={t('Read a GSTR-2B JSON file')}
            onPress={match}
          />
        )}
      </Section>
      <Section title={RETURN_FORMS.gstr3b} icon="calculator-outline">
        <SetOffPanel setOff={summary.setOff} />
        <Row title={t('GSTR-3B summary')} onPress={() => open('gstr3b')} />
        <ButtonRow>{uploadFile('gstr3b')}</ButtonRow>
        {filed('gstr3b')}
      </Section>
      {marking && (
        <FilingSheet returnForm={marking} period={period} onClose={() => setMarking(null)} />
      )}
    </>
  )
}

export function ReturnsScreen(): ReactElement {
  const { name, gstin } = useCompany()
  const asked = returnPeriod.safeParse(useLocalSearchParams()).data
  const [period, setPeriod] = useState(asked ?? periodAround(today(), 'month', -1))
  const summary = useGet<ReturnSummary>(useCompanyPath()('returns/summary'), period)
  return (
    <Screen title={t('GST returns')} subtitle={dotted(name, gstin)}>
      <PeriodChooser period={period} onChange={setPeriod} />
      <Loaded query={summary}>{(data) => <Returns summary={data} period={period} />}</Loaded>
    </Screen>
  )
}
