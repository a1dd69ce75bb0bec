import clsx from 'clsx'
import { router, useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useContext, type ReactElement, type ReactNode } from 'react'
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsDesk } from '@/lib/desk'
import { t } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import { Button, IconButton } from '../ui/button'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { BannerSlot } from './banner-slot'
import { ASIDE } from './section'

export interface ScreenProps {
  title: string
  subtitle?: string
  /** A tab has a large title and no way back; `entry` is the blue header of a stepped form. */
  kind?: 'stack' | 'tab' | 'entry'
  /** In place of the title. */
  heading?: ReactNode
  /** At the right of the header. */
  actions?: ReactNode
  /** Inside the header, under the title. */
  underTitle?: ReactNode
  /** Pinned above the keyboard. */
  footer?: ReactNode
  /** On a desk the footer runs across the page, and does not keep to its right. */
  wideFooter?: boolean
  /** It lays things side by side on a desk, and so takes a table's width. */
  wide?: boolean
  /** The round button; on a desk, where it would hide a table's figures, a button in the header. */
  add?: { label: string; href: string } | false
  /** The child scrolls by itself, and takes the whole width. */
  fixed?: boolean
  /** The page returns to its top when this changes. */
  page?: string | number
  /** For a screen with a tab's header but no tab bar under it. */
  clearsHomeBar?: boolean
  onBack?(): void
  children: ReactNode
}

/** Keeps a line readable on a tablet or a desk. */
export const COLUMN = 'w-full max-w-[1040px] self-center'

/** A single column is narrower, so that the eye gets from a label to its figure. */
const columnOf = ({ wide, fixed }: Pick<ScreenProps, 'wide' | 'fixed'>): string =>
  wide || fixed ? COLUMN : 'w-full max-w-[720px] self-center'

/** In characters: what fits one line of a phone's header. */
const TITLE_ROOM = { alone: 26, besideActions: 19 }

function Header({
  title,
  subtitle,
  kind,
  heading,
  actions,
  underTitle,
  add,
  onBack = goBack,
  ...width
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets()
  const isDesk = useIsDesk()
  const isLong = !isDesk && title.length > (actions ? TITLE_ROOM.besideActions : TITLE_ROOM.alone)
  const blue = kind === 'entry'
  return (
    <View
      className={blue ? 'bg-primary' : 'bg-page'}
      style={{ paddingTop: top + (kind === 'tab' || isDesk ? 12 : 4) }}
    >
      <View
        className={clsx(
          columnOf(width),
          'min-h-14 flex-row items-center gap-1 pb-1 pr-2',
          kind === 'tab' ? 'pl-4' : 'pl-1',
        )}
      >
        {kind !== 'tab' && (
          <IconButton
            icon="chevron-back"
            label={t('Go back')}
            color={blue ? 'page' : 'ink'}
            onPress={onBack}
          />
        )}
        <View className="flex-1">
          {heading ?? (
            <Text
              role="heading"
              strong
              size={kind === 'tab' ? 'tab' : isLong ? 'section' : 'title'}
              color={blue ? 'page' : 'ink'}
              numberOfLines={2}
            >
              {title}
            </Text>
          )}
          {subtitle ? (
            <Text size="label" color={blue ? 'page' : 'muted'} numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
        {add && isDesk && (
          <View className="px-2">
            <Button icon="add" label={add.label} onPress={() => router.push(add.href)} />
          </View>
        )}
      </View>
      {underTitle && <View className={columnOf(width)}>{underTitle}</View>}
    </View>
  )
}

/** The one page frame: safe areas, header, scrolling, keyboard, footer and add button. */
export function Screen(props: ScreenProps): ReactElement {
  const { kind = 'stack', footer, fixed, page, children } = props
  const isDesk = useIsDesk()
  const add = !isDesk && props.add
  const insets = useSafeAreaInsets()
  const focused = useIsFocused()
  const banner = useContext(BannerSlot)
  // Under a tab it is the tab bar that clears the home bar.
  const bottom = kind === 'tab' && !props.clearsHomeBar ? 0 : insets.bottom
  return (
    <KeyboardAvoidingView behavior="padding" aria-hidden={!focused} style={{ flex: 1 }}>
      <View
        className="flex-1 bg-page"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {focused && <StatusBar style={kind === 'entry' ? 'light' : 'dark'} />}
        <Header {...props} />
        {focused && banner}
        {fixed ? (
          <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottom }}>
            {children}
          </View>
        ) : (
          <ScrollView key={page} keyboardShouldPersistTaps="handled">
            <View
              className={clsx(columnOf(props), 'gap-6 px-4 pt-4')}
              style={{ paddingBottom: (footer ? 0 : bottom) + (add ? 88 : 24) }}
            >
              {children}
            </View>
          </ScrollView>
        )}
        {footer && (
          <View className="border-t border-line" style={{ paddingBottom: bottom + 12 }}>
            <View className={clsx(columnOf(props), 'px-4 pt-2')}>
              <View className={clsx('gap-2', isDesk && !props.wideFooter && `${ASIDE} self-end`)}>
                {footer}
              </View>
            </View>
          </View>
        )}
        {add && (
          <Pressable
            role="button"
            aria-label={add.label}
            onPress={() => router.push(add.href)}
            className="absolute right-4 size-14 items-center justify-center rounded-full bg-primary active:bg-primary-deep"
            style={{ bottom: bottom + 16 }}
          >
            <Icon name="add" size={28} color="page" />
          </Pressable>
        )}
      </View>
    </KeyboardAvoidingView>
  )
}
