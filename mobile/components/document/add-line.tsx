import { useIsFocused } from 'expo-router'
import type { ReactElement } from 'react'
import { useIsDesk } from '@/lib/desk'
import { t } from '@/lib/i18n'
import { moveOn, useShortcut } from '@/lib/keys'
import { Button } from '../ui/button'

interface AddLineProps {
  label?: string
  /** The title that the new line's card will have, so that the keyboard can go on there. */
  next: string
  onPress(): void
}

export function AddLine({ label = t('Add line'), next, onPress }: AddLineProps): ReactElement {
  const isDesk = useIsDesk()
  const add = (): void => {
    onPress()
    if (isDesk) moveOn(next)
  }
  useShortcut('addLine', useIsFocused() ? add : null)
  return <Button look="tinted" icon="add" label={label} keys="Alt+N" onPress={add} />
}
