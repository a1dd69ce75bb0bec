import { isLive, type Entry } from '@textile/client/entry'
import { formatMoment } from '@textile/core/dates'
import clsx from 'clsx'
import { router, usePathname } from 'expo-router'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { COLUMN } from '@/components/layout/screen'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { TONES } from '@/components/ui/tone'
import { dotted, t } from '@/lib/i18n'
import { copyTimes, oldestCopy } from '@/lib/kept'
import { online } from '@/lib/line'
import { outbox } from '@/lib/outbox'
import { useStore } from '@/lib/store'

function counts(entries: Entry[]): string {
  const pending = entries.filter(({ setback }) => !setback).length
  const refused = entries.filter((entry) => entry.setback && isLive(entry)).length
  const lost = entries.length - pending - refused
  return dotted(
    pending > 0 && t('{{count}} pending', { count: pending }),
    refused > 0 && t('{{count}} to correct', { count: refused }),
    lost > 0 && t('{{count}} not saved', { count: lost }),
  )
}

/** Under every header: that there is no connection, how old the figures are, and what waits. */
export function PendingBanner(): ReactElement | null {
  const [entries, isOnline] = [useStore(outbox), useStore(online)]
  const since = oldestCopy(useStore(copyTimes))
  const opens = usePathname() !== '/pending' && entries.length > 0
  if (isOnline && !opens) return null
  const troubled = entries.some(({ setback }) => setback)
  const { box, color } = TONES[troubled ? 'danger' : 'warning']
  return (
    <Pressable
      role={opens ? 'button' : 'status'}
      disabled={!opens}
      onPress={() => router.push('/pending')}
      className={clsx('border-y active:opacity-70', box)}
    >
      <View className={clsx(COLUMN, 'min-h-11 flex-row items-center gap-2.5 px-4 py-1')}>
        <Icon
          name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
          size={18}
          color={color}
        />
        <View className="flex-1">
          <Text strong color={color}>
            {dotted(!isOnline && t('No connection'), counts(entries))}
          </Text>
          {!isOnline && since !== null && (
            <Text size="label" color={color}>
              {t('Figures as of {{moment}}', { moment: formatMoment(new Date(since)) })}
            </Text>
          )}
        </View>
        {opens && <Icon name="chevron-forward" size={16} color={color} />}
      </View>
    </Pressable>
  )
}
