import { gstin } from '@textile/core/fields'
import { plain, typed } from '@textile/core/money'
import { STATES, stateName } from '@textile/core/states'
import { useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Platform } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import { t } from '@/lib/i18n'
import { SELECT_ON_FOCUS } from '@/lib/keys'
import { Chips, type Option } from '../ui/chips'
import { DateInput } from '../ui/date-input'
import { Input, Labelled, type InputProps, type Labelling } from '../ui/input'
import { Picker, type PickerProps } from '../ui/picker'
import { Toggle } from '../ui/toggle'
import { useField, type Bound } from './use-field'

/** `onChanged` runs after the user changes the field, for others that follow from it. */
export type FieldProps<Draft extends FieldValues, Value = string> = Bound<Draft> &
  Omit<Labelling, 'error'> & { onChanged?(value: Value): void }

type TypedProps<Draft extends FieldValues> = FieldProps<Draft> &
  Omit<InputProps, 'value' | 'onChangeText' | 'error'>

export function TextField<Draft extends FieldValues>({
  form,
  name,
  onChanged,
  ...input
}: TypedProps<Draft>): ReactElement {
  const { value, onChange, ...field } = useField<string, Draft>({ form, name }, onChanged)
  return <Input {...input} {...field} value={value} onChangeText={onChange} />
}

/** One line high on a desk, where a taller box would push the document's lines out of view. */
export function RemarksField<Draft extends FieldValues>(
  props: Omit<TypedProps<Draft>, 'label'>,
): ReactElement {
  return (
    <TextField
      multiline
      numberOfLines={useIsDesk() ? 1 : undefined}
      label={t('Remarks')}
      {...props}
    />
  )
}

/** Codes and numbers that are written in capitals, such as a PAN or a vehicle's. */
export function CodeField<Draft extends FieldValues>(props: TypedProps<Draft>): ReactElement {
  return <TextField autoCapitalize="characters" autoCorrect={false} {...props} />
}

interface NumberOptions {
  whole?: boolean
  signed?: boolean
}

export function NumberInput({
  whole,
  signed,
  value = '',
  onChangeText,
  ...input
}: InputProps & NumberOptions): ReactElement {
  // "200.000" from the server shows as 200, but "200.0" on its way to 200.05 is left alone.
  const [ownText, setOwnText] = useState<string | null>(null)
  // Only the full keyboard has a minus on an iPhone.
  const signedPad = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
  const change = (text: string): void => {
    const bare = text.replace(/[₹\s]/g, '')
    // Only commas that group digits go. "42,5" stays, and is refused: it is not 425.
    const figure = /^-?\d{1,3}(,\d{2,3})*,\d{3}(\.\d*)?$/.test(bare)
      ? bare.replaceAll(',', '')
      : bare
    setOwnText(figure)
    onChangeText?.(figure)
  }
  return (
    <Input
      {...SELECT_ON_FOCUS}
      {...input}
      keyboardType={signed ? signedPad : whole ? 'number-pad' : 'decimal-pad'}
      value={value === ownText || typed(value) !== value ? value : plain(value)}
      onChangeText={change}
    />
  )
}

export function NumberField<Draft extends FieldValues>({
  form,
  name,
  onChanged,
  ...input
}: TypedProps<Draft> & NumberOptions): ReactElement {
  const { value, onChange, ...field } = useField<string, Draft>({ form, name }, onChanged)
  return <NumberInput {...input} {...field} value={value} onChangeText={onChange} />
}

const DIGIT = /\d/
/** After the state's code, a UIN and a government office's GSTIN have their letters in other places. */
const GSTIN_MASK = [DIGIT, DIGIT, ...Array<RegExp>(13).fill(/[a-z\d]/i)]

/** `onState` gets the state that the first two digits name. */
export function GstinField<Draft extends FieldValues>({
  onState,
  ...props
}: FieldProps<Draft> & { onState(stateCode: string): void }): ReactElement {
  const { value, onChange, ...field } = useField<string, Draft>(props)
  const change = (text: string): void => {
    onChange(text.toUpperCase())
    if (Object.hasOwn(STATES, text.slice(0, 2))) onState(text.slice(0, 2))
  }
  const [fault] = value.length === 15 ? (gstin.safeParse(value).error?.issues ?? []) : []
  const mistyped = fault && t(fault.message)
  return (
    <Input
      label={props.label}
      hint={props.hint}
      {...field}
      error={field.error ?? mistyped}
      mask={GSTIN_MASK}
      maxLength={30}
      autoCapitalize="characters"
      autoCorrect={false}
      value={value}
      onChangeText={change}
    />
  )
}

const phoneMask = (text = ''): RegExp[] => [
  text.startsWith('+') ? /\+/ : DIGIT,
  ...Array<RegExp>(14).fill(DIGIT),
]

export function PhoneField<Draft extends FieldValues>(props: FieldProps<Draft>): ReactElement {
  return <TextField {...props} keyboardType="phone-pad" mask={phoneMask} />
}

export function DateField<Draft extends FieldValues>({
  form,
  name,
  onChanged,
  ...input
}: FieldProps<Draft> & { clearable?: boolean }): ReactElement {
  const { ref: _none, ...field } = useField<string, Draft>({ form, name }, onChanged)
  return <DateInput {...input} {...field} />
}

/** A few choices, as chips. */
export function ChoiceField<Draft extends FieldValues>({
  form,
  name,
  onChanged,
  options,
  ...labelling
}: FieldProps<Draft> & { options: readonly Option[] }): ReactElement {
  const { value, onChange, error } = useField<string, Draft>({ form, name }, onChanged)
  return (
    <Labelled {...labelling} error={error}>
      <Chips label={labelling.label} options={options} value={value} onChange={onChange} />
    </Labelled>
  )
}

export type PickProps<Draft extends FieldValues> = FieldProps<Draft> &
  Omit<PickerProps<string>, 'value' | 'onChange' | 'error'>

/** Many choices, in a searchable sheet. */
export function PickField<Draft extends FieldValues>({
  form,
  name,
  onChanged,
  ...picker
}: PickProps<Draft>): ReactElement {
  const { ref: _none, ...field } = useField<string, Draft>({ form, name }, onChanged)
  return <Picker {...picker} {...field} />
}

const STATE_OPTIONS = Object.keys(STATES)
  .map((value) => ({ value, label: stateName(value) }))
  .sort((a, b) => a.label.localeCompare(b.label))

export function StateField<Draft extends FieldValues>(
  props: Omit<PickProps<Draft>, 'options'>,
): ReactElement {
  return <PickField {...props} options={STATE_OPTIONS} />
}

export function SwitchField<Draft extends FieldValues>({
  form,
  name,
  onChanged,
  label,
  hint,
}: FieldProps<Draft, boolean>): ReactElement {
  const { ref: _none, ...field } = useField<boolean, Draft>({ form, name }, onChanged)
  return <Toggle label={label} hint={hint} {...field} />
}

/** Options from a table of names, such as `UNIT_NAMES`. */
export function optionsOf<Value extends string>(names: Record<Value, string>): Option<Value>[] {
  return (Object.keys(names) as Value[]).map((value) => ({ value, label: t(names[value]) }))
}

export function PinField<Draft extends FieldValues>(props: FieldProps<Draft>): ReactElement {
  return <TextField {...props} keyboardType="number-pad" maxLength={6} />
}
