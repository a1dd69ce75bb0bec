import { fieldFaults, Refusal } from '@textile/core/refusal'
import { useLocalSearchParams } from 'expo-router'
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react'
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form'
import { z } from 'zod'
import { queueing } from './data'
import { FormKeeper } from './form-keeper'
import { spoken } from './i18n'
import { useOwnHref } from './navigation'
import { messageOf } from './notify'

/** A record's values as a form holds them: the blank draft gives the keys, and text stands for numbers and null. */
export function draftOf<Draft extends object>(
  blank: Draft,
  values: object | null | undefined,
): Draft {
  const given = (values ?? {}) as Record<string, unknown>
  const entries = Object.entries(blank).map(([key, empty]: [string, unknown]) => {
    const value = given[key]
    if (value === undefined) return [key, empty]
    return [key, typeof empty === 'string' ? String(value ?? '') : (value ?? empty)]
  })
  return Object.fromEntries(entries) as Draft
}

/** Leaves out last lines that were added and never touched. The others keep their places, and so their faults. */
export function withoutBlankEnd<Draft extends { lines: object[] }>(
  draft: Draft,
  blank: Record<string, unknown>,
): Draft {
  const isTouched = (line: object): boolean =>
    Object.entries(line).some(
      ([key, value]) =>
        key !== 'id' && typeof value !== 'boolean' && String(value) !== String(blank[key]),
    )
  return { ...draft, lines: draft.lines.slice(0, draft.lines.findLastIndex(isTouched) + 1 || 1) }
}

/** The fields in the address's `prefill`, as `prefilled` wrote them. */
export function usePrefill(): Record<string, unknown> {
  const { prefill } = useLocalSearchParams<{ prefill?: string }>()
  try {
    return z.looseObject({}).parse(JSON.parse(prefill ?? '{}'))
  } catch {
    return {}
  }
}

export interface Fault {
  /** Empty when the fault is about no one field. */
  field: string
  message: string
  error?: unknown
}

/** What a screen's frame needs of its form. */
export interface FormStatus {
  busy: boolean
  /** The first fault of the last attempt. A new object each time. */
  fault: Fault | null
  /** Brings a field into view, and says whether it is on screen to show its own error. */
  reveal(field: string): boolean
  hasUnsavedWork(): boolean
  /** Tells, whenever it changes, whether the draft differs from what it started as. */
  watchDirty(listener: (isDirty: boolean) => void): () => void
  /** `keeper.restored` is set when the form opened with what was typed into it earlier. */
  keeper: Pick<
    FormKeeper<FieldValues>,
    'id' | 'href' | 'restored' | 'outdated' | 'name' | 'isKept' | 'settleOutdated'
  >
  /** Keeps what is typed on the device, until the function that it gives is called. */
  startKeeping(): () => void
  /** Gives up what is typed, so that the form can be left without a question. */
  discard(): void
}

export interface EntryForm<Draft extends FieldValues, Input>
  extends UseFormReturn<Draft>, FormStatus {
  /** Marks the faults of the fields that pass `only`, and says whether there were none. */
  check(only?: (field: string) => boolean): boolean
  /** The draft in the schema's shape, once it has passed `check`. */
  input(): Input
  /** Checks the draft and runs `save`. A refusal lands on its field, and the typed text stays. */
  submit(save: (input: Input) => Promise<unknown>): Promise<void>
}

export interface EntryFormOptions<Draft, Input> {
  /** The same schema that the server checks with. */
  schema: z.ZodType<Input>
  initial: Draft
  /** Of what the form is drawn from, so that what was typed is not restored unasked over a later one. */
  version?: number
  /** Where the draft is not already in the schema's shape. */
  toInput?(draft: Draft): unknown
}

type ShownFields = Map<string, { current: { focus(): void } | null }>

const shownFields = new WeakMap<object, ShownFields>()

/** The names of a form's fields that are on screen. */
export function fieldsShownBy(control: object): ShownFields {
  const shown = shownFields.get(control) ?? new Map()
  shownFields.set(control, shown)
  return shown
}

export function useEntryForm<Draft extends FieldValues, Input>({
  schema,
  initial,
  version,
  toInput,
}: EntryFormOptions<Draft, Input>): EntryForm<Draft, Input> {
  const href = useOwnHref()
  const [keeper] = useState(() => new FormKeeper(initial, href, version))
  const form = useForm<Draft>({ defaultValues: keeper.values as DefaultValues<Draft> })
  const { subscribe, getValues, resetDefaultValues } = form
  // Restored values count as typed ones.
  useLayoutEffect(() => {
    if (keeper.restored) resetDefaultValues(keeper.initial)
    return keeper.open()
  }, [keeper, resetDefaultValues])
  const [busy, setBusy] = useState(false)
  const [fault, setFault] = useState<Fault | null>(null)
  // A ref, because a second tap and the leaving that follows a save both come before the next render.
  const saving = useRef(false)
  const saved = useRef<string | null>(null)

  // Once the user changes anything, the last attempt's fault is no longer news.
  useEffect(
    () =>
      fault
        ? subscribe({
            formState: { values: true },
            callback: ({ type }) => type === 'change' && setFault(null),
          })
        : undefined,
    [fault, subscribe],
  )

  function mark(faults: Fault[]): boolean {
    form.clearErrors()
    for (const { field, message } of faults.filter((each) => each.field).reverse())
      form.setError(field as FieldPath<Draft>, { message })
    setFault(faults[0] ?? null)
    return !faults.length
  }
  const parse = (): z.ZodSafeParseResult<Input> =>
    schema.safeParse(toInput ? toInput(form.getValues()) : form.getValues())
  const input = (): Input => parse().data as Input

  function check(only: (field: string) => boolean = () => true): boolean {
    const { error } = parse()
    const faults = error ? fieldFaults(error).filter(({ field }) => only(field)) : []
    return mark(faults.map(({ field, phrase }) => ({ field, message: spoken(phrase) })))
  }

  async function submit(save: (input: Input) => Promise<unknown>): Promise<void> {
    if (saving.current || !check()) return
    saving.current = true
    setBusy(true)
    keeper.hold()
    // Once the queue has the entry, an app that dies before the answer must not offer it again.
    const stopWatching = queueing.subscribe(() => keeper.drop())
    try {
      await save(input())
      keeper.drop()
      keeper.settleOutdated({ isWanted: false })
      saved.current = JSON.stringify(form.getValues())
    } catch (error) {
      keeper.resume()
      mark([
        {
          field: (error instanceof Refusal && error.extra.field) || '',
          message: messageOf(error),
          error,
        },
      ])
    } finally {
      stopWatching()
      saving.current = false
      setBusy(false)
    }
  }

  const shown = fieldsShownBy(form.control)
  const reveal = useCallback(
    (field: string) => {
      shown.get(field)?.current?.focus()
      return shown.has(field)
    },
    [shown],
  )

  // Not `formState.isDirty`, which would draw every line of a long bill again on the first key.
  const watchDirty = useCallback(
    (listener: (isDirty: boolean) => void) =>
      subscribe({
        formState: { isDirty: true },
        callback: ({ isDirty }) => listener(Boolean(isDirty)),
      }),
    [subscribe],
  )

  return {
    ...form,
    busy,
    fault,
    check,
    input,
    submit,
    watchDirty,
    reveal,
    keeper,
    startKeeping: useCallback(
      () => keeper.follow({ subscribe, getValues }),
      [keeper, subscribe, getValues],
    ),
    discard() {
      keeper.drop()
      saved.current = JSON.stringify(getValues())
    },
    hasUnsavedWork: () => !saving.current && saved.current !== JSON.stringify(form.getValues()),
  }
}

/** Fills a field for the user, as if they had typed it. */
export function setField<Draft extends FieldValues, Name extends FieldPath<Draft>>(
  form: Pick<UseFormReturn<Draft>, 'setValue' | 'clearErrors'>,
  name: Name,
  value: FieldPathValue<Draft, Name>,
): void {
  form.setValue(name, value, { shouldDirty: true })
  form.clearErrors(name)
}
