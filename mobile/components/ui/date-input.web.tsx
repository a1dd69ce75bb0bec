import { formatDay, isDay } from '@textile/core/dates'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import { t } from '@/lib/i18n'
import { colors, textSizes } from '@/theme/tokens'
import type { DateInputProps } from './date-input'
import { boxClasses, Labelled } from './input'
import { Text, textStyle } from './text'
import { TypedDate } from './typed-date.web'

const STYLE = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.ink,
  fontSize: textSizes.body,
}

function BrowserDate({ value, onChange, ...labelling }: DateInputProps): ReactElement {
  const [focused, setFocused] = useState(false)
  return (
    <Labelled {...labelling}>
      <View className={boxClasses(labelling.error, focused)}>
        <input
          type="date"
          max="2099-12-31"
          aria-label={labelling.label}
          aria-invalid={Boolean(labelling.error)}
          style={{
            ...STYLE,
            fontFamily: textStyle({}).fontFamily,
            color: focused ? colors.ink : 'transparent',
          }}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        {/* A browser may put the month first, so at rest the day is spelled out over its text. */}
        {!focused && (
          <Text
            aria-hidden
            color={value ? 'ink' : 'muted'}
            className="absolute left-3"
            style={{ pointerEvents: 'none' }}
          >
            {isDay(value) ? formatDay(value) : t('Choose a date')}
          </Text>
        )}
      </View>
    </Labelled>
  )
}

export function DateInput({ clearable: _always, ...props }: DateInputProps): ReactElement {
  return useIsDesk() ? <TypedDate {...props} /> : <BrowserDate {...props} />
}
