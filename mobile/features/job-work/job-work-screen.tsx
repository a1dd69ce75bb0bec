import { financialYear, formatDay, today, yearLabel } from '@textile/core/dates'
import type { JobParty } from '@textile/core/job-work'
import { exact, formatRupees } from '@textile/core/money'
import { label } from '@textile/core/phrase'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Row } from '@/components/data/row'
import { Shortcuts, type Shortcut } from '@/components/data/shortcuts'
import { EmptyBox, Loaded } from '@/components/data/states'
import { saveOrShare } from '@/components/document/save-or-share'
import { Screen } from '@/components/layout/screen'
import { Grid, Section } from '@/components/layout/section'
import { Chips } from '@/components/ui/chips'
import { Picker } from '@/components/ui/picker'
import { useCan, useCompany } from '@/lib/company'
import { send, useCompanyPath, useGet } from '@/lib/data'
import { dotted, t } from '@/lib/i18n'
import { useAction } from '@/lib/use-action'
import { billTitle, issueTitle, measured, receiptTitle, sideOf, useOwnGoods } from './challan-parts'

const OWN_REPORTS = {
  'mill-stock': label('Stock by mill'),
  'job-shrinkage': label('Shrinkage by mill'),
  'job-lot-cost': label('Lot cost'),
  'job-unbilled': label('Unbilled job work'),
  'mill-statement': label('Mill statement'),
  'itc-04': label('ITC-04'),
}
const CUSTOMER_REPORTS = {
  'job-goods-held': label("Customers' goods held"),
  'job-unbilled?goods=customers': label('Unbilled job work'),
  'mill-statement?goods=customers': label('Mill statement'),
}

export function JobPartyRow({
  party,
  ownGoods,
}: {
  party: JobParty
  ownGoods: boolean
}): ReactElement {
  const { partyId, lots, since, unbilled } = party
  const canAdd = useCan('canAdd')
  return (
    <Row
      title={party.name}
      subtitle={
        since
          ? dotted(t('Lots: {{lots}}', { lots }), t('Since {{day}}', { day: formatDay(since) }))
          : t('No lots are pending.')
      }
      figure={dotted(...party.pending.map(({ qty, unit }) => measured(qty, unit)))}
      badges={
        exact(unbilled).gt(0)
          ? [
              {
                label: t('{{amount}} not billed', { amount: formatRupees(unbilled) }),
                tone: 'warning',
              },
            ]
          : []
      }
      onPress={() =>
        router.push(
          `${lots || !canAdd ? '/job-lots' : '/job-bills/new'}?${sideOf(ownGoods)}&partyId=${partyId}`,
        )
      }
    />
  )
}

function Itc04File(): ReactElement {
  const [{ fyStart }, inCompany, [, run]] = [useCompany(), useCompanyPath(), useAction()]
  const years = [financialYear(today()), financialYear(today()) - 1].filter(
    (year) => year >= financialYear(fyStart),
  )
  const options = years.flatMap((start) => {
    const year = yearLabel(start)
    return [
      { value: `17${start}`, label: t('April to September, {{year}}', { year }) },
      { value: `18${start}`, label: t('October to March, {{year}}', { year }) },
      { value: `19${start}`, label: t('The whole of {{year}}', { year }) },
    ]
  })
  async function download(period: string): Promise<void> {
    const upload = await send({
      method: 'GET',
      path: inCompany('returns/itc04'),
      query: { period },
    })
    await saveOrShare({
      name: `ITC-04 ${period}.json`,
      mimeType: 'application/json',
      data: JSON.stringify(upload),
    })
  }
  return (
    <Picker
      label={t('ITC-04 upload file')}
      placeholder={t('Choose the period')}
      hint={t('Half-yearly above ₹5 crore of turnover, else yearly.')}
      options={options}
      value=""
      onChange={(period) => period && run(() => download(period))}
    />
  )
}

export function JobWorkScreen(): ReactElement {
  const ownGoods = useOwnGoods()
  const side = sideOf(ownGoods)
  const parties = useGet<JobParty[]>(useCompanyPath()('job-parties'), {
    ownGoods: String(ownGoods),
  })
  const entries: Shortcut[] = [
    { title: issueTitle(ownGoods), icon: 'arrow-redo-outline', href: `/job-issues/new?${side}` },
    {
      title: receiptTitle(ownGoods),
      icon: 'arrow-undo-outline',
      href: `/job-receipts/new?${side}`,
    },
    { title: billTitle(ownGoods), icon: 'document-text-outline', href: `/job-bills/new?${side}` },
    { title: t('Opening lots'), icon: 'flag-outline', href: `/job-issues/new?${side}&opening=1` },
  ]
  const lists: Shortcut[] = [
    { title: t('Pending lots'), icon: 'layers-outline', href: `/job-lots?${side}` },
    {
      title: ownGoods ? t('Job work challans') : t("Customers' goods received"),
      icon: 'reader-outline',
      href: `/job-issues?${side}`,
    },
    {
      title: ownGoods ? t('Job work receipts') : t('Dispatch challans'),
      icon: 'file-tray-full-outline',
      href: `/job-receipts?${side}`,
    },
  ]
  const [canAdd, canViewReports] = [useCan('canAdd'), useCan('canViewReports')]
  return (
    <Screen wide title={t('Job work')}>
      <Chips
        options={[
          { value: 'own', label: t('Our goods') },
          { value: 'customers', label: t("Customers' goods") },
        ]}
        value={ownGoods ? 'own' : 'customers'}
        onChange={(value) => router.setParams({ side: value })}
      />
      <Shortcuts shortcuts={[...(canAdd ? entries : []), ...lists]} />
      <Section
        icon="business-outline"
        title={ownGoods ? t('At the mills') : t("Customers' goods held")}
      >
        <Loaded query={parties}>
          {(all) =>
            all.length ? (
              all.map((party) => (
                <JobPartyRow key={party.partyId} party={party} ownGoods={ownGoods} />
              ))
            ) : (
              <EmptyBox message={t('No lots are pending.')} />
            )
          }
        </Loaded>
      </Section>
      {canViewReports && (
        <Section icon="bar-chart-outline" title={t('Reports')}>
          <Grid>
            {Object.entries(ownGoods ? OWN_REPORTS : CUSTOMER_REPORTS).map(([type, title]) => (
              <Row
                grow
                key={type}
                title={t(title)}
                onPress={() => router.push(`/reports/${type}`)}
              />
            ))}
          </Grid>
          {ownGoods && <Itc04File />}
        </Section>
      )}
    </Screen>
  )
}
