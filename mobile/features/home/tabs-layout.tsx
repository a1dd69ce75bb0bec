import { Tabs } from 'expo-router/js-tabs'
import type { ComponentProps, ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon, type IconName } from '@/components/ui/icon'
import { useCompany } from '@/lib/company'
import { t } from '@/lib/i18n'
import { colors, fonts, textSizes } from '@/theme/tokens'

function tab(
  title: string,
  filled: IconName,
  outline: IconName,
): ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? filled : outline} size={22} color={focused ? 'primary' : 'muted'} />
    ),
  }
}

export function TabsLayout(): ReactElement {
  const { bottom } = useSafeAreaInsets()
  const isBroker = useCompany().membership.role === 'broker'
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: {
          fontFamily: fonts.regular,
          fontSize: textSizes.caption,
          lineHeight: 16,
        },
        tabBarStyle: { height: 56 + bottom, borderTopColor: colors.line, elevation: 0 },
      }}
    >
      <Tabs.Screen name="index" options={tab(t('Home'), 'home', 'home-outline')} />
      <Tabs.Screen
        name="sales"
        options={tab(t('Sales'), 'document-text', 'document-text-outline')}
      />
      <Tabs.Protected guard={!isBroker}>
        <Tabs.Screen name="purchases" options={tab(t('Purchases'), 'cart', 'cart-outline')} />
        <Tabs.Screen name="stock" options={tab(t('Items'), 'cube', 'cube-outline')} />
      </Tabs.Protected>
      <Tabs.Screen name="more" options={tab(t('More'), 'grid', 'grid-outline')} />
    </Tabs>
  )
}
