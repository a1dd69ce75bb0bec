import clsx from 'clsx'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsDesk } from '@/lib/desk'
import { t } from '@/lib/i18n'
import { comeBack } from '@/lib/keys'
import { Button } from './button'
import { Text } from './text'
import { Toasts } from './toasts'

interface SheetProps {
  open: boolean
  title: string
  onClose(): void
  children: ReactNode
  /** For a child that scrolls by itself, such as a list. */
  tall?: boolean
  /** Pinned under the content. */
  footer?: ReactNode
}

export function Sheet({
  open,
  title,
  onClose,
  children,
  tall,
  footer,
}: SheetProps): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets()
  const isDesk = useIsDesk()
  useEffect(() => (open && isDesk ? comeBack : undefined), [open, isDesk])
  if (!open) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={clsx(
            'flex-1 items-center bg-scrim',
            isDesk ? 'justify-center pb-6' : 'justify-end',
          )}
          style={{ paddingTop: top + 24 }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0"
            style={{ outlineWidth: 0, outlineStyle: 'solid' }}
          />
          <View
            className={clsx(
              'w-full max-w-[640px] shrink rounded-t-sheet bg-page pt-2',
              tall && 'h-[640px]',
              isDesk && 'rounded-b-sheet',
            )}
            style={{ paddingBottom: bottom + 16 }}
          >
            {!isDesk && <View className="h-[5px] w-12 self-center rounded-full bg-line-strong" />}
            <View className="flex-row items-center gap-3 px-4 py-2">
              <Text role="heading" size="sheet" strong className="flex-1">
                {title}
              </Text>
              <Button look="link" label={t('Close')} onPress={onClose} />
            </View>
            {tall ? (
              <View className="flex-1 gap-3 px-4">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
                <View className="gap-3 px-4">{children}</View>
              </ScrollView>
            )}
            {footer && <View className="gap-3 px-4 pt-3">{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      <Toasts />
    </Modal>
  )
}
