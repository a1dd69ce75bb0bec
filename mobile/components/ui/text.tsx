import type { ReactElement, ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native'
import { language } from '@/lib/i18n'
import { colors, textSizes, typefaces, type Color, type TextSize } from '@/theme/tokens'

export interface TextProps extends NativeTextProps {
  size?: TextSize
  color?: Color
  strong?: boolean
  align?: TextStyle['textAlign']
}

/** Line height, figures and alignment go by `style`: their classes are wrong on a phone. */
export function textStyle({ size = 'body', color = 'ink', strong, align }: TextProps): TextStyle {
  return {
    fontFamily: `${typefaces[language.get()].family}_${strong ? '600SemiBold' : '400Regular'}`,
    fontSize: textSizes[size],
    color: colors[color],
    textAlign: align,
    fontVariant: ['tabular-nums'],
  }
}

const DAY = /\b(\d\d?) ([A-Z][a-z]{2}) (\d{4})\b/g

/** "19 Jul 2026" does not break across lines. */
const withDaysWhole = (text: ReactNode): ReactNode =>
  typeof text === 'string' ? text.replace(DAY, '$1\u00a0$2\u00a0$3') : text

export function Text({
  size = 'body',
  color,
  strong,
  align,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const lineHeight = Math.round(textSizes[size] * typefaces[language.get()].leading)
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[textStyle({ size, color, strong, align }), { lineHeight }, style]}
    >
      {withDaysWhole(children)}
    </NativeText>
  )
}
