import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { formatDay, today, type Day } from '@textile/core/dates'
import { useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { t } from '@/lib/i18n'
import { Button } from './button'
import { Opener, type Labelling } from './input'
import { Sheet } from './sheet'

export interface DateInputProps extends Labelling {
  /** Empty for none. */
  value: Day
  onChange(day: Day): void
  clearable?: boolean
}

// The picker shows the device's own calendar, so a day goes in and comes out by local parts.
const toDate = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12)
const toDay = (date: Date): Day =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10)

export function DateInput({
  value,
  onChange,
  clearable,
  ...labelling
}: DateInputProps): ReactElement {
  const [open, setOpen] = useState(false)
  const shown = value || today()
  const picker = {
    mode: 'date',
    value: toDate(shown),
    onValueChange: (_event: unknown, date: Date) => onChange(toDay(date)),
  } as const
  const closeWith = (day: Day): void => {
    onChange(day)
    setOpen(false)
  }
  const show = (): void => {
    if (Platform.OS !== 'android') return setOpen(true)
    DateTimePickerAndroid.open({
      ...picker,
      ...(clearable && {
        neutralButton: { label: t('Clear') },
        onNeutralButtonPress: () => onChange(''),
      }),
    })
  }
  return (
    <>
      <Opener
        {...labelling}
        icon="calendar-outline"
        text={value && formatDay(value)}
        placeholder={t('Choose a date')}
        onPress={show}
      />
      <Sheet open={open} title={labelling.label} onClose={() => setOpen(false)}>
        <DateTimePicker {...picker} display="inline" themeVariant="light" />
        <Button label={t('Done')} onPress={() => closeWith(shown)} />
        {clearable && <Button look="outlined" label={t('Clear')} onPress={() => closeWith('')} />}
      </Sheet>
    </>
  )
}
