import { ROLE_NAMES } from '@textile/core/access'
import clsx from 'clsx'
import { router, useGlobalSearchParams, usePathname } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Row } from '@/components/data/row'
import type { Shortcut } from '@/components/data/shortcuts'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useCompany } from '@/lib/company'
import { useIsDesk } from '@/lib/desk'
import { t } from '@/lib/i18n'
import { useLinks } from '../areas'
import { useTabs } from './tabs-layout'

/** A link also stands for the screens under it; two links to one form differ by their `kind`. */
function useIsHere(href: string): boolean {
  const [pathname, { kind }] = [usePathname(), useGlobalSearchParams<{ kind?: string }>()]
  const [path = '', query] = href.split('?')
  if (path.endsWith('/new')) return pathname === path && (!query || query === `kind=${kind}`)
  return pathname === path || (pathname.startsWith(`${path}/`) && !pathname.endsWith('/new'))
}

function SideLink({
  title,
  icon,
  href,
  onPress,
}: Shortcut & { onPress(href: string): void }): ReactElement {
  const isHere = useIsHere(href)
  return (
    <Pressable
      role="link"
      aria-current={isHere ? 'page' : undefined}
      onPress={() => onPress(href)}
      className={clsx(
        'min-h-8 flex-row items-center gap-3 rounded-control px-3 active:bg-quiet',
        isHere ? 'bg-primary-tint' : 'hover:bg-quiet',
      )}
    >
      <Icon name={icon} size={18} color={isHere ? 'primary-deep' : 'icon'} />
      <Text
        strong={isHere}
        color={isHere ? 'primary-deep' : 'ink'}
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </Text>
    </Pressable>
  )
}

function Sidebar(): ReactElement {
  const { name, membership } = useCompany()
  const { top } = useSafeAreaInsets()
  const groups = [
    { title: t('Quick actions'), links: useLinks('create') },
    { title: t('Look up'), links: useLinks('browse') },
  ]
  return (
    <View
      role="navigation"
      className="w-64 border-r border-line bg-panel"
      style={{ paddingTop: top }}
    >
      <ScrollView>
        <View className="p-3">
          <View className="pb-2">
            <Row
              title={name}
              subtitle={t(ROLE_NAMES[membership.role])}
              onPress={() => router.push('/companies')}
            />
          </View>
          {useTabs().map((tab) => (
            <SideLink
              key={tab.href}
              {...tab}
              onPress={(href) =>
                router.canDismiss() ? router.dismissTo(href) : router.navigate(href)
              }
            />
          ))}
          {groups
            .filter(({ links }) => links.length)
            .map(({ title, links }) => (
              <View key={title} className="pt-3">
                <Text size="label" strong color="muted" className="px-3">
                  {title}
                </Text>
                {links.map((link) => (
                  <SideLink key={link.href} {...link} onPress={router.push} />
                ))}
              </View>
            ))}
        </View>
      </ScrollView>
    </View>
  )
}

/** On a desk a sidebar stands beside every screen, in place of the tab bar. */
export function DeskFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 flex-row">
      {useIsDesk() && <Sidebar />}
      <View className="flex-1">{children}</View>
    </View>
  )
}
