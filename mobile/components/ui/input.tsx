import clsx from 'clsx'
import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { Pressable, TextInput, View, type TextInputProps, type TextStyle } from 'react-native'
import MaskInput, { type Mask } from 'react-native-mask-input'
import { colors } from '@/theme/tokens'
import { Icon, type IconName } from './icon'
import { Text, textStyle } from './text'

export interface Labelling {
  label: string
  hint?: string
  error?: string
  /** Shares a `FieldRow` equally. */
  grow?: boolean
  /** The label is only spoken, as for a search box. */
  bare?: boolean
}

/** A control between its label and its hint or error. */
export function Labelled({
  label,
  hint,
  error,
  grow,
  bare,
  children,
}: Labelling & { children: ReactNode }): ReactElement {
  return (
    <View className={clsx('gap-1.5', grow && 'flex-1')}>
      {!bare && (
        <Text size="label" strong color="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text size="label" color="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text size="label" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

export function boxClasses(error?: string, focused?: boolean): string {
  return clsx(
    'min-h-12 flex-row items-center gap-2 rounded-control border px-3',
    error
      ? 'border-danger bg-danger-tint'
      : focused
        ? 'border-primary bg-page'
        : 'border-line bg-page',
  )
}

export interface InputProps extends Labelling, Omit<TextInputProps, 'className' | 'style'> {
  ref?: Ref<TextInput>
  icon?: IconName
  /** A unit, shown inside the box. */
  suffix?: string
  /** A control at the end of the box. */
  trailing?: ReactNode
  mask?: Mask
}

export function Input({
  label,
  hint,
  error,
  grow,
  bare,
  icon,
  suffix,
  trailing,
  mask,
  onChangeText,
  ...props
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false)
  // The box shows the focus, so the browser's own ring is off.
  const size: TextStyle = {
    flex: 1,
    minWidth: 0,
    minHeight: props.multiline && props.numberOfLines !== 1 ? 86 : 46,
    paddingHorizontal: 0,
    paddingVertical: props.multiline ? 12 : 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  }
  const shared = {
    'aria-label': label,
    'aria-invalid': Boolean(error),
    placeholderTextColor: colors.muted,
    textAlignVertical: props.multiline ? ('top' as const) : undefined,
    maxFontSizeMultiplier: 1.6,
    ...props,
    style: [textStyle({ color: props.readOnly ? 'muted' : 'ink' }), size],
    onFocus: ((event) => {
      setFocused(true)
      props.onFocus?.(event)
    }) satisfies TextInputProps['onFocus'],
    onBlur: ((event) => {
      setFocused(false)
      props.onBlur?.(event)
    }) satisfies TextInputProps['onBlur'],
  }
  return (
    <Labelled {...{ label, hint, error, grow, bare }}>
      <View className={boxClasses(error, focused)}>
        {icon && <Icon name={icon} size={18} color="muted" />}
        {mask ? (
          <MaskInput
            {...shared}
            mask={mask}
            placeholder={props.placeholder ?? ''}
            onChangeText={(_masked, text) => onChangeText?.(text)}
          />
        ) : (
          <TextInput {...shared} onChangeText={onChangeText} />
        )}
        {suffix ? (
          <Text size="label" color="muted">
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Labelled>
  )
}

interface OpenerProps extends Labelling {
  text: string | undefined
  placeholder?: string
  icon: IconName
  disabled?: boolean
  /** It may be left as it is, so Enter goes on past it. */
  answered?: boolean
  onPress(): void
}

/** Looks like a field, and opens a sheet or the system's picker. */
export function Opener({
  text,
  placeholder,
  icon,
  disabled,
  answered,
  onPress,
  ...labelling
}: OpenerProps): ReactElement {
  return (
    <Labelled {...labelling}>
      <Pressable
        role="button"
        aria-haspopup="dialog"
        aria-label={text ? `${labelling.label}: ${text}` : labelling.label}
        disabled={disabled}
        {...{ dataSet: { answered, invalid: Boolean(labelling.error) } }}
        onPress={onPress}
        className={clsx(boxClasses(labelling.error), 'active:bg-quiet')}
      >
        <Text color={text && !disabled ? 'ink' : 'muted'} numberOfLines={2} className="flex-1">
          {text || placeholder}
        </Text>
        {!disabled && <Icon name={icon} size={18} color="muted" />}
      </Pressable>
    </Labelled>
  )
}
