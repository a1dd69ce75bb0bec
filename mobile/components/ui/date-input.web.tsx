import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { colors, fonts, textSizes } from '@/theme/tokens'
import type { DateInputProps } from './date-input'
import { boxClasses, Labelled } from './input'

const STYLE = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.ink,
  fontFamily: fonts.regular,
  fontSize: textSizes.body,
}

export function DateInput({
  value,
  onChange,
  clearable: _always,
  ...labelling
}: DateInputProps): ReactElement {
  const [focused, setFocused] = useState(false)
  return (
    <Labelled {...labelling}>
      <View className={boxClasses(labelling.error, focused)}>
        <input
          type="date"
          max="2099-12-31"
          aria-label={labelling.label}
          aria-invalid={Boolean(labelling.error)}
          style={STYLE}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
    </Labelled>
  )
}
