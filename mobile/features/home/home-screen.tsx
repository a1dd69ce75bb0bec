import type { Home } from '@textile/core/company'
import { formatDay, today } from '@textile/core/dates'
import { formatRupees } from '@textile/core/money'
import clsx from 'clsx'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Shortcuts } from '@/components/data/shortcuts'
import { Loaded } from '@/components/data/states'
import { Tiles, type Tile } from '@/components/data/tiles'
import { Screen } from '@/components/layout/screen'
import { Section } from '@/components/layout/section'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useCan, useCompany } from '@/lib/company'
import { useCompanyPath, useGet } from '@/lib/data'
import { spoken, t } from '@/lib/i18n'
import { AREAS, useLinks } from '../areas'

function tilesOf(home: Home): Tile[] {
  return [
    {
      title: t("Today's sales"),
      figure: formatRupees(home.todaySales),
      hint: t('Billed today'),
      icon: 'trending-up-outline',
      tone: 'info',
      href: '/sales',
    },
    {
      title: t('Stock value'),
      figure: formatRupees(home.stockValue),
      hint: t('At average cost'),
      icon: 'cube-outline',
      tone: 'stock',
      href: '/reports/stock',
    },
    {
      title: t('Receivables'),
      figure: formatRupees(home.receivables),
      hint: t('To collect'),
      icon: 'download-outline',
      tone: 'success',
      href: '/reports/outstanding',
    },
    {
      title: t('Payables'),
      figure: formatRupees(home.payables),
      hint: t('To pay'),
      icon: 'wallet-outline',
      tone: 'danger',
      href: '/reports/outstanding?side=payable',
    },
  ]
}

/** One quiet list, since a stack of amber boxes stops being read. */
function Alerts({ home }: { home: Home }): ReactElement {
  const alerts = [
    {
      message: t('Pending e-way bills: {{count}}', { count: home.pendingEwayBills }),
      href: '/portal',
      isClear: !home.pendingEwayBills,
    },
    ...home.alerts.map(({ phrase, href }) => ({ message: spoken(phrase), href, isClear: false })),
  ]
  return (
    <View className="overflow-hidden rounded-control border border-line">
      {alerts.map(({ message, href, isClear }, index) => (
        <Pressable
          key={message}
          role="button"
          onPress={() => router.push(href)}
          className={clsx(
            'min-h-12 flex-row items-center gap-3 px-3 py-2 active:bg-quiet',
            index > 0 && 'border-t border-line',
          )}
        >
          <Icon
            name={isClear ? 'checkmark-circle-outline' : 'warning-outline'}
            size={18}
            color={isClear ? 'success' : 'warning'}
          />
          <Text className="flex-1">{message}</Text>
          <Icon name="chevron-forward" size={16} color="chevron" />
        </Pressable>
      ))}
    </View>
  )
}

export function HomeScreen(): ReactElement {
  const company = useCompany()
  const seesFigures = useCan('canViewReports') && company.membership.role !== 'broker'
  const path = useCompanyPath()('home')
  const figures = useGet<Home>(seesFigures ? path : null)
  const [create, browse] = [useLinks('create'), useLinks('browse')]
  const heading = (
    <Pressable
      role="button"
      aria-label={t('Change company')}
      onPress={() => router.push('/companies')}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className="flex-row items-center gap-1">
        <Text size="total" strong numberOfLines={1} className="shrink">
          {company.name}
        </Text>
        <Icon name="chevron-down" size={18} color="primary" />
      </View>
      <Text size="label" color="muted">
        {company.gstin ?? t('Not registered for GST')}
      </Text>
    </Pressable>
  )
  return (
    <Screen
      wide
      kind="tab"
      title={company.name}
      heading={heading}
      actions={
        <Text size="label" color="muted" className="px-2">
          {formatDay(today())}
        </Text>
      }
    >
      {seesFigures && <Loaded query={figures}>{(home) => <Tiles tiles={tilesOf(home)} />}</Loaded>}
      {AREAS.flatMap((area) => area.homePanels ?? []).map((Panel, index) => (
        <Panel key={index} />
      ))}
      {create.length > 0 && (
        <Section icon="flash-outline" title={t('Quick actions')}>
          <Shortcuts shortcuts={create} />
        </Section>
      )}
      {figures.data && <Alerts home={figures.data} />}
      <Section icon="eye-outline" title={t('Look up')}>
        <Shortcuts shortcuts={browse} />
      </Section>
    </Screen>
  )
}
