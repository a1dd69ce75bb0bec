import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import type { Color } from '@/theme/tokens'
import { Text } from '../ui/text'

export function Card({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 rounded-control border border-line p-4">{children}</View>
}

interface FactProps {
  label: string
  /** A fact with no value is left out. */
  value: string | number | null | undefined | false
  strong?: boolean
  color?: Color
  onPress?(): void
}

/** A grey label, and its value at the right. */
export function Fact({ label, value, strong, color, onPress }: FactProps): ReactElement | null {
  if (!value && value !== 0) return null
  const content = (
    <>
      <Text color="muted" className="max-w-[60%]">
        {label}
      </Text>
      <Text
        selectable={!onPress}
        strong={strong || Boolean(onPress)}
        color={onPress ? 'primary-deep' : color}
        align="right"
        className="min-w-0 flex-1"
      >
        {value}
      </Text>
    </>
  )
  if (!onPress) return <View className="flex-row gap-4">{content}</View>
  return (
    <Pressable
      role="link"
      hitSlop={12}
      onPress={onPress}
      className="flex-row gap-4 active:opacity-60"
    >
      {content}
    </Pressable>
  )
}

/** The pale panel of facts that ends in a blue total. */
export function TotalsPanel({
  label,
  total,
  children,
}: {
  label: string
  total: string
  children?: ReactNode
}): ReactElement {
  return (
    <View className="gap-2 rounded-control bg-panel p-4">
      {children}
      {children ? <View className="my-1 h-px bg-line" /> : null}
      <View className="flex-row items-center justify-between gap-4">
        <Text size="section" strong color="primary-deep" className="shrink">
          {label}
        </Text>
        <Text size="total" strong color="primary-deep">
          {total}
        </Text>
      </View>
    </View>
  )
}

/** A few figures side by side: live totals in a form's footer, or a summary at the top of a screen. */
export function FigureStrip({
  figures,
}: {
  figures: { label: string; value: string; color?: Color }[]
}): ReactElement {
  return (
    <View className="flex-row justify-between gap-3 rounded-control bg-panel px-3 py-2">
      {figures.map(({ label, value, color }, index) => {
        const align = index === 0 ? 'left' : index === figures.length - 1 ? 'right' : 'center'
        return (
          <View key={label} className="shrink">
            <Text size="caption" color="muted" align={align}>
              {label}
            </Text>
            <Text strong color={color} align={align}>
              {value}
            </Text>
          </View>
        )
      })}
    </View>
  )
}
