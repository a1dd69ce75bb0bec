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
  /** A journal's second kind of line, which has a key of its own. */
  ofParty?: boolean
  grow?: boolean
  onPress(): void
}

export function AddLine({
  label = t('Add line'),
  next,
  ofParty,
  grow,
  onPress,
}: AddLineProps): ReactElement {
  const isDesk = useIsDesk()
  const add = (): void => {
    onPress()
    if (isDesk) moveOn(next)
  }
  useShortcut(ofParty ? 'addPartyLine' : 'addLine', useIsFocused() ? add : null)
  const keys = ofParty ? 'Alt+P' : 'Alt+N'
  return <Button grow={grow} look="tinted" icon="add" label={label} keys={keys} onPress={add} />
}
