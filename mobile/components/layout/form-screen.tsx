import { useIsFocused, useNavigation, usePathname } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import type { FormStatus } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { goToFault, startAtFirstField, useEnterMovesOn, useShortcut } from '@/lib/keys'
import { isAddressOf, useWarnOnClose } from '@/lib/warn-on-close'
import { Button } from '../ui/button'
import { confirm } from '../ui/confirm'
import { Notice } from '../ui/notice'
import { Text } from '../ui/text'
import { RestoredNotice } from './restored-notice'
import { Screen, type ScreenProps } from './screen'

/** Leaving a half-filled form asks first. Where no question can be put, the form is kept. */
export function useLeaveGuard(
  form: FormStatus,
  { title, subtitle }: Pick<ScreenProps, 'title' | 'subtitle'>,
): void {
  const navigation = useNavigation()
  const pathname = usePathname()
  const [isDirty, setDirty] = useState(Boolean(form.keeper.restored))
  const { watchDirty, keeper, startKeeping } = form
  useEffect(() => keeper.name(dotted(title, subtitle)), [keeper, title, subtitle])
  useEffect(startKeeping, [startKeeping])
  useEffect(() => watchDirty(setDirty), [watchDirty])
  useWarnOnClose(() => isDirty && form.hasUnsavedWork())
  usePreventRemove(isDirty, ({ data }) => {
    if (!form.hasUnsavedWork()) return navigation.dispatch(data.action)
    // A slow browser reports the return to this form late, and the router takes that for leaving it.
    if (data.action.type === 'RESET' && isAddressOf(pathname)) return
    void confirm({
      title: t('Leave without saving?'),
      message: t('What you typed here will be lost.'),
      yes: t('Leave'),
      no: t('Keep editing'),
      danger: true,
    }).then((leave) => {
      if (!leave) return
      form.discard()
      navigation.dispatch(data.action)
    })
  })
}

/** A form is filled and saved from the keyboard alone. */
function useFormKeys(onSave: () => unknown): void {
  const inFront = useIsFocused()
  const isDesk = useIsDesk()
  useEffect(() => {
    if (isDesk) startAtFirstField()
  }, [isDesk])
  useEnterMovesOn(inFront && isDesk)
  useShortcut('save', inFront ? onSave : null)
}

/** Says that a save failed. The reason is given here only if no field on screen gives it. */
export function FormFault({ form }: { form: FormStatus }): ReactElement | null {
  const { fault, reveal } = form
  const [message, setMessage] = useState<string | null>(null)
  useEffect(() => {
    // A moment later: the fault may still be opening the step or the fold that holds its field.
    const timer = setTimeout(() => {
      if (!fault) return setMessage(null)
      const isMarked = reveal(fault.field)
      if (isMarked) goToFault()
      setMessage(isMarked ? t('Mend the marked field to go on.') : fault.message)
    }, 30)
    return () => clearTimeout(timer)
  }, [fault, reveal])
  return fault && message ? <Notice tone="danger" message={message} /> : null
}

interface FormScreenProps extends ScreenProps {
  form: FormStatus
  onSave(): unknown
  saveLabel?: string
  /** Above the button, such as live totals. */
  summary?: ReactNode
  /** On a desk, a second way to finish, next to the button. */
  beside?: ReactNode
  /** Saving cancels or destroys something. */
  danger?: boolean
}

export function FormScreen({
  form,
  onSave,
  saveLabel,
  summary,
  beside,
  danger,
  children,
  ...screen
}: FormScreenProps): ReactElement {
  useLeaveGuard(form, screen)
  useFormKeys(onSave)
  const save = (
    <Button
      label={saveLabel ?? t('Save')}
      look={danger ? 'danger' : 'filled'}
      keys="Ctrl+S"
      busy={form.busy}
      onPress={() => onSave()}
    />
  )
  const actions = useIsDesk() ? (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        {summary ?? (
          <Text size="label" color="muted">
            {t('Enter moves on. Space ticks. Type to search a list.')}
          </Text>
        )}
      </View>
      {beside}
      <View className="min-w-48">{save}</View>
    </View>
  ) : (
    <>
      {summary}
      {save}
    </>
  )
  const footer = (
    <>
      <FormFault form={form} />
      {actions}
    </>
  )
  return (
    <Screen {...screen} wideFooter footer={footer}>
      <RestoredNotice form={form} />
      {children}
    </Screen>
  )
}
