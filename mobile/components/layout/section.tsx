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
        {action}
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
  children: ReactNode
}

/** Rare fields stay folded away. */
export function Fold({ title, summary, open = false, children }: FoldProps): ReactElement {
  const [state, setState] = useState({ asked: open, shown: open })
  if (state.asked !== open) setState({ asked: open, shown: open || state.shown })
  const { shown } = state
  return (
    <View className="rounded-control border border-line">
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={shown}
        onPress={() => setState({ ...state, shown: !shown })}
        className="min-h-12 flex-row items-center gap-3 px-3 py-2 active:opacity-60"
      >
        <View className="flex-1">
          <Text strong>{title}</Text>
          {summary && !shown ? (
            <Text size="label" color="muted" numberOfLines={1}>
              {summary}
            </Text>
          ) : null}
        </View>
        <Icon name={shown ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Pressable>
      {shown && <View className="gap-3 px-3 pb-3">{children}</View>}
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
