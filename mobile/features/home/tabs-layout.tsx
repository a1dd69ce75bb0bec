import { label } from '@textile/core/phrase'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Shortcut } from '@/components/data/shortcuts'
import { Icon } from '@/components/ui/icon'
import { textStyle } from '@/components/ui/text'
import { useCompany } from '@/lib/company'
import { useIsDesk } from '@/lib/desk'
import { t } from '@/lib/i18n'
import { colors } from '@/theme/tokens'

const TABS = [
  { name: 'index', href: '/', title: label('Home'), icon: 'home', brokers: true },
  { name: 'sales', href: '/sales', title: label('Sales'), icon: 'document-text', brokers: true },
  {
    name: 'purchases',
    href: '/purchases',
    title: label('Purchases'),
    icon: 'cart',
    brokers: false,
  },
  { name: 'stock', href: '/stock', title: label('Items'), icon: 'cube', brokers: false },
  { name: 'more', href: '/more', title: label('More'), icon: 'grid', brokers: true },
] as const

export function useTabs(): Shortcut[] {
  const isBroker = useCompany().membership.role === 'broker'
  return TABS.filter(({ brokers }) => brokers || !isBroker).map(({ href, title, icon }) => ({
    href,
    title: t(title),
    icon: `${icon}-outline`,
  }))
}

export function TabsLayout(): ReactElement {
  const { bottom } = useSafeAreaInsets()
  const offered = useTabs().map(({ href }) => href)
  const { fontFamily, fontSize } = textStyle({ size: 'caption' })
  return (
    <Tabs
      tabBar={useIsDesk() ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontFamily, fontSize, lineHeight: 17 },
        tabBarStyle: { height: 56 + bottom, borderTopColor: colors.line, elevation: 0 },
      }}
    >
      {TABS.map(({ name, href, title, icon }) => (
        <Tabs.Protected key={name} guard={offered.includes(href)}>
          <Tabs.Screen
            name={name}
            options={{
              title: t(title),
              tabBarAccessibilityLabel: t(title),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={22}
                  color={focused ? 'primary' : 'muted'}
                />
              ),
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  )
}
