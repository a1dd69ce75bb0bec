import { formatDay, isDay, today, type Day } from '@textile/core/dates'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { t } from '@/lib/i18n'
import { SELECT_ON_FOCUS } from '@/lib/keys'
import { readDay } from '@/lib/typed-day'
import type { DateInputProps } from './date-input'
import { Icon } from './icon'
import { Input } from './input'

const OVER_ICON = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
} as const

/** For the mouse. The keyboard types the date, so it passes this by. */
function Calendar({ value, onChange }: Pick<DateInputProps, 'value' | 'onChange'>): ReactElement {
  return (
    <View aria-hidden className="-mx-2 h-11 w-8 items-center justify-center">
      <Icon name="calendar-outline" size={18} color="muted" />
      <input
        type="date"
        max="2099-12-31"
        tabIndex={-1}
        style={OVER_ICON}
        value={isDay(value) ? value : ''}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => onChange(event.target.value)}
      />
    </View>
  )
}

/** A date typed day first, since a browser set to American English would read 5/1 as the first of May. */
export function TypedDate({
  value,
  onChange,
  error,
  ...labelling
}: Omit<DateInputProps, 'clearable'>): ReactElement {
  const [typing, setTyping] = useState<{ text: string; near: Day } | null>(null)
  function type(text: string): void {
    const near = typing?.near ?? (isDay(value) ? value : today())
    setTyping({ text, near })
    // What is no date goes on as typed, so that the form refuses it and does not save a blank.
    onChange(readDay(text, near) ?? text.trim())
  }
  const isUnread = value !== '' && !isDay(value) && (!typing || Boolean(error))
  return (
    <Input
      {...labelling}
      {...SELECT_ON_FOCUS}
      autoComplete="off"
      placeholder={t('Day/month/year')}
      error={isUnread ? t('There is no such day. Type the day first, as 19/7/26.') : error}
      value={typing?.text ?? (isDay(value) ? formatDay(value) : value)}
      onChangeText={type}
      onBlur={() => setTyping(null)}
      trailing={<Calendar value={value} onChange={onChange} />}
    />
  )
}
