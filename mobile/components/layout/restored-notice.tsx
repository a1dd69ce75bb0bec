import { formatMoment } from '@textile/core/dates'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { FormStatus } from '@/lib/form'
import { t } from '@/lib/i18n'
import { Button, ButtonRow } from '../ui/button'
import { confirm } from '../ui/confirm'
import { Notice } from '../ui/notice'

/** Says that the form holds what was typed earlier, or that such an edit is older than its record. */
export function RestoredNotice({ form }: { form: FormStatus }): ReactElement | null {
  const { keeper } = form
  const [outdated, setOutdated] = useState(keeper.outdated)
  // A new screen, so that whatever the form worked out from the old values goes too.
  function reopen(): void {
    form.discard()
    router.replace(keeper.href)
  }
  const mayLose = (title: string, yes: string): Promise<boolean> =>
    confirm({ title, message: t('What you typed here will be lost.'), yes, danger: true })
  async function startAfresh(): Promise<void> {
    if (await mayLose(t('Start afresh?'), t('Start afresh'))) reopen()
  }
  async function settle(isWanted: boolean): Promise<void> {
    if (isWanted && keeper.isKept && !(await mayLose(t('Discard what you typed?'), t('Discard'))))
      return
    keeper.settleOutdated({ isWanted })
    if (isWanted) reopen()
    else setOutdated(undefined)
  }

  if (outdated)
    return (
      <View className="gap-2">
        <Notice
          tone="warning"
          message={t(
            'Your edit of {{when}} was not saved, and this record has changed since. Bringing it back replaces the parts that you edited.',
            { when: formatMoment(outdated.at) },
          )}
        />
        <ButtonRow>
          <Button grow look="outlined" label={t('Discard my edit')} onPress={() => settle(false)} />
          <Button grow look="tinted" label={t('Bring it back')} onPress={() => settle(true)} />
        </ButtonRow>
      </View>
    )
  if (!keeper.restored) return null
  return (
    <Notice
      icon="time-outline"
      message={t('Brought back, not saved yet. Typed {{when}}.', {
        when: formatMoment(keeper.restored.at),
      })}
      action={<Button look="link" label={t('Start afresh')} onPress={startAfresh} />}
    />
  )
}
