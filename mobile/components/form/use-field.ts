import { useEffect, useRef, type RefObject } from 'react'
import {
  get,
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form'
import type { TextInput } from 'react-native'
import { fieldsShownBy } from '@/lib/form'

export interface Bound<Draft extends FieldValues> {
  form: { control: Control<Draft>; clearErrors(name?: FieldPath<Draft>): void }
  name: FieldPath<Draft>
}

interface Field<Value> {
  value: Value
  onChange(value: Value): void
  error: string | undefined
  ref: RefObject<TextInput | null>
}

/** Ties a control to one field of a form. Its error goes when the user changes it. */
export function useField<Value, Draft extends FieldValues>(
  { form, name }: Bound<Draft>,
  onChanged?: (value: Value) => void,
): Field<Value> {
  const { control } = form
  const { field, fieldState } = useController({ control, name })
  const error = fieldState.error?.message
  const ref = useRef<TextInput>(null)

  useEffect(() => {
    fieldsShownBy(control).set(name, ref)
    return () => void fieldsShownBy(control).delete(name)
  }, [control, name])

  return {
    value: field.value as Value,
    error,
    ref,
    onChange(value) {
      field.onChange(value)
      if (error) form.clearErrors(name)
      onChanged?.(value)
    },
  }
}

/** Whether any of these fields has an error, for opening the fold that holds them. */
export function useHasError<Draft extends FieldValues>(
  { control }: Bound<Draft>['form'],
  names: FieldPath<Draft>[],
): boolean {
  const { errors } = useFormState({ control, name: names })
  return names.some((name) => get(errors, name))
}
