import clsx from 'clsx'
import { Children, useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import { Icon, type IconName } from '../ui/icon'
import { Text } from '../ui/text'

export function Section({
  title,
  icon,
  action,
  children,
}: {
  title: string
  icon?: IconName
  action?: ReactNode
  children?: ReactNode
}): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        {icon && <Icon name={icon} size={15} />}
        <Text role="heading" size="section" strong className="flex-1">
          {title}
        </Text>
        {/* Its target is taller than the heading, and must not push the section down. */}
        {action ? <View className="-my-3">{action}</View> : null}
      </View>
      {children}
    </View>
  )
}

interface FoldProps {
  title: string
  /** What is filled in, shown while folded. */
  summary?: string
  /** Opens it each time this becomes true, as when a field inside has an error. */
  open?: boolean
  /** On a desk it is one line without a box, so that a document's lines stay low. */
  slim?: boolean
  children: ReactNode
}

/** Rare fields stay folded away. */
export function Fold({ title, summary, open = false, slim, children }: FoldProps): ReactElement {
  const [state, setState] = useState({ asked: open, shown: open })
  if (state.asked !== open) setState({ asked: open, shown: open || state.shown })
  const { shown } = state
  const isSlim = useIsDesk() && slim
  return (
    <View className={isSlim ? '-my-2' : 'rounded-control border border-line'}>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={shown}
        hitSlop={isSlim ? 6 : 0}
        onPress={() => setState({ ...state, shown: !shown })}
        className={clsx(
          'flex-row items-center active:opacity-60',
          isSlim ? 'min-h-8 max-w-full gap-1 self-start' : 'min-h-12 gap-3 px-3 py-2',
        )}
      >
        <View className={isSlim ? 'shrink flex-row gap-2' : 'flex-1'}>
          <Text strong size={isSlim ? 'label' : 'body'} color={isSlim ? 'primary-deep' : 'ink'}>
            {title}
          </Text>
          {summary && !shown ? (
            <Text size="label" color="muted" numberOfLines={1} className="shrink">
              {summary}
            </Text>
          ) : null}
        </View>
        <Icon name={shown ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Pressable>
      {shown && <View className={clsx('gap-3 pb-3', !isSlim && 'px-3')}>{children}</View>}
    </View>
  )
}

/** Fields side by side; give each `grow`. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row gap-3">{children}</View>
}

/** Fields or rows one under another. */
export function Stacked({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3">{children}</View>
}

/** One under another on a phone, and side by side on a desk. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isDesk = useIsDesk()
  return (
    <View className={isDesk ? 'flex-row items-start gap-3' : 'gap-3'}>
      {Children.map(
        children,
        (child) => child && <View className={isDesk ? 'flex-1 gap-3' : 'gap-3'}>{child}</View>,
      )}
    </View>
  )
}

/** As wide as a phone, so that what fits there fits here. */
export const ASIDE = 'w-[360px]'

/** A page's sections. On a desk `aside` stands at their right; on a phone it follows them. */
export function Beside({
  aside,
  children,
}: {
  aside: ReactNode
  children: ReactNode
}): ReactElement {
  const isDesk = useIsDesk()
  return (
    <View className={clsx('gap-6', isDesk && 'flex-row items-start')}>
      <View className={clsx('gap-6', isDesk && 'flex-1')}>{children}</View>
      <View className={clsx('gap-6', isDesk && ASIDE)}>{aside}</View>
    </View>
  )
}

/** Rows that lead somewhere: one under another on a phone, and three across on a desk. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  if (!useIsDesk()) return <Stacked>{children}</Stacked>
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (child) => child && <View className="w-1/3 p-1.5">{child}</View>)}
    </View>
  )
}
