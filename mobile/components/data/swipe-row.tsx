import clsx from 'clsx'
import { useRef, type ReactElement, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useAction } from '@/lib/use-action'
import { Icon, type IconName } from '../ui/icon'
import { Text } from '../ui/text'
import { TONES } from '../ui/tone'
import { Row, type RowProps } from './row'

export interface SwipeAction {
  label: string
  icon: IconName
  danger?: boolean
  onPress(): unknown
}

/** A row with shortcuts behind it. Each is also on the record's own screen. */
export function SwipeRow({
  actions,
  onPress,
  ...row
}: RowProps & { actions: SwipeAction[] }): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null)
  // In a browser the release that ends a swipe also arrives as a press.
  const swiped = useRef(false)
  const [, run] = useAction()
  if (!actions.length) return <Row {...row} onPress={onPress} />

  const behind = (): ReactNode => (
    <View aria-hidden className="flex-row gap-2 pl-2">
      {actions.map((action) => {
        const { box, color } = TONES[action.danger ? 'danger' : 'info']
        const press = (): void => {
          swipeable.current?.close()
          run(action.onPress)
        }
        return (
          <Pressable
            key={action.label}
            tabIndex={-1}
            onPress={press}
            className={clsx(
              'w-20 items-center justify-center gap-1 rounded-control border active:opacity-70',
              box,
            )}
          >
            <Icon name={action.icon} color={color} />
            <Text size="caption" strong color={color} align="center">
              {action.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={behind}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
    >
      <Row {...row} onPress={onPress && (() => swiped.current || onPress())} />
    </Swipeable>
  )
}
