import { formatDay, isDay, today } from '@textile/core/dates'
import type { Stored } from '@textile/core/fields'
import { say } from '@textile/core/phrase'
import { invalid, Refusal } from '@textile/core/refusal'
import { router } from 'expo-router'
import { useRef, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { choose, confirm } from '@/components/ui/confirm'
import { useCompanyPath, write } from './data'
import { useEntryForm, type EntryForm, type EntryFormOptions } from './form'
import { dotted, t } from './i18n'
import type { Master } from './known-record'
import { goBack, handBack, useIsAwaited } from './navigation'
import { newId } from './new-id'
import { notify, notifyError } from './notify'

export interface RecordFormOptions<Draft, Input, Item> extends EntryFormOptions<Draft, Input> {
  collection: string
  /** The record being edited; null adds one. */
  record: Item | null
  title(input: Input): string
  /** How the record looks while it is queued, where that is more than its input. */
  preview?(input: Input): object
  /** Where an edit is sent, if not to the record's own address. */
  editPath?: string
  /** The record that this one may repeat, which the user is offered before it is saved. */
  lookAlike?: { title: string; find(input: Input): Promise<Master | undefined> }
  /** Else a new record's screen opens, and an edit goes back. `saved` is null when the entry was queued. */
  onSaved?(saved: Item | null, id: string): void
}

export interface RecordForm<Draft extends FieldValues, Input> extends EntryForm<Draft, Input> {
  /** `change` overrides fields of the input, for a second button such as "Save draft". */
  save(change?: Partial<Input>): Promise<void>
}

/** The form that adds or edits one record of the open company. */
export function useRecordForm<Draft extends FieldValues, Input, Item extends Stored>(
  options: RecordFormOptions<Draft, Input, Item>,
): RecordForm<Draft, Input> {
  const { collection } = options
  const form = useEntryForm({ version: options.record?.version, ...options })
  const inCompany = useCompanyPath()
  const returning = useIsAwaited()
  const asking = useRef(false)
  // The version that the draft was made from, even if a newer one is fetched meanwhile.
  const [version] = useState(options.record?.version)
  const [id, setId] = useState(options.record?.id ?? form.keeper.id)

  function leave(saved: Item | null): void {
    if (returning) return handBack(id)
    notify(
      saved ? t('Saved') : t('Saved on this phone. It will be sent when there is a connection.'),
    )
    if (version || !saved) goBack()
    else router.replace(`/${collection}/${id}`)
  }

  const store = (change?: Partial<Input>): Promise<void> =>
    form.submit(async (input) => {
      const body = { ...input, ...change, id, version }
      const target = version
        ? ({ method: 'PUT', path: options.editPath ?? `/${collection}/${id}` } as const)
        : ({ method: 'POST', path: inCompany(collection) } as const)
      try {
        const saved = await write<Item>({
          ...target,
          id,
          collection,
          body,
          title: options.title(input),
          preview: options.preview?.(body),
        })
        ;(options.onSaved ?? leave)(saved, id)
      } catch (error) {
        if (error instanceof Refusal && error.code === 'idTaken') {
          setId(newId())
          throw invalid(
            error.code,
            say(
              'Another tab has saved this form, perhaps with changes. Look at that entry, and save again only to add a second one.',
            ),
          )
        }
        // Neither can be mended here: the change is dropped, and the server's version stands.
        if (
          !(error instanceof Refusal) ||
          (error.status !== 403 && error.code !== 'changedElsewhere')
        )
          throw error
        notifyError(error)
        goBack()
      }
    })

  /** A slip in the year would take a number in that year's series, and no edit can move it back. */
  async function isDateMeant(): Promise<boolean> {
    const { date = '' } = form.getValues() as { date?: string }
    const isKept = version && date === options.initial.date
    if (isKept || !isDay(date) || date <= today()) return true
    const title = t('Date it {{day}}?', { day: formatDay(date) })
    return confirm({ title, message: t('That day has not come yet.'), yes: t('Save') })
  }

  /** False when the user turns to the record that the books have, or goes back to the form. */
  async function isRepeatMeant(): Promise<boolean> {
    const { lookAlike } = options
    const known = await lookAlike?.find(form.input())
    if (!lookAlike || !known) return true
    // An edit has a record of its own, and an archived one has to be brought back first.
    const canUse = !version && !known.archived
    const answer = await choose({
      title: lookAlike.title,
      message: dotted(known.name, known.archived && t('Archived')),
      yes: canUse ? t('Use that one') : t('Open that one'),
      no: version ? t('Save anyway') : t('Add another'),
    })
    if (answer !== 'yes') return answer === 'no'
    if (canUse) form.discard()
    if (canUse && returning) handBack(known.id)
    else router[canUse ? 'replace' : 'push'](`/${collection}/${known.id}`)
    return false
  }

  async function save(change?: Partial<Input>): Promise<void> {
    if (asking.current || !form.check()) return
    asking.current = true
    try {
      if ((await isDateMeant()) && (await isRepeatMeant())) await store(change)
    } finally {
      asking.current = false
    }
  }

  return { ...form, save }
}
