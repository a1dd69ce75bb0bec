import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { AppState } from 'react-native'
import { windowId } from './form-storage'
import { dotted, t } from './i18n'
import { makingRoom } from './kept'
import { newId } from './new-id'
import { notify, notifyError } from './notify'
import { openCompanyId, session } from './session'
import { forgetUnsavedForm, keepUnsavedForm, unsavedForms, type UnsavedForm } from './unsaved-forms'

/** A key only starts a timer, so typing on a long bill costs nothing more. */
const KEEP_AFTER_MS = 500

/** A form with such a field is never kept, nor any other field of it. */
const SECRET_FIELD = /password|^code$/i

/** A second form at the same address starts blank while the first is still open behind it. */
const openIds = new Set<string>()

/** Keeps one open form on the device, and finds what was kept at its address before. */
export class FormKeeper<Draft extends FieldValues> {
  readonly id: string
  /** What the form opens with. */
  readonly values: Draft
  /** The kept form that those values came from. */
  readonly restored?: UnsavedForm
  /** A kept edit of a record that has changed since. It is not applied unasked. */
  readonly outdated?: UnsavedForm

  private readonly userId?: string
  private readonly place: Pick<UnsavedForm, 'companyId' | 'href' | 'fields' | 'version'>
  private title = ''
  private timer?: ReturnType<typeof setTimeout>
  /** The values to keep. Null while the user has changed nothing, or no frame can say that they are back. */
  private unsaved: (() => Draft) | null = null
  private isHeld = false
  /** Making room takes time, and a copy must not be written after it was dropped. */
  private drops = 0

  constructor(
    readonly initial: Draft,
    readonly href: string,
    version?: number,
  ) {
    const names = Object.keys(initial).sort()
    const [companyId, fields] = [openCompanyId.get(), names.join()]
    this.place = { companyId, href, fields, version }
    this.userId = names.some((name) => SECRET_FIELD.test(name)) ? undefined : session.get()?.user.id
    const found = (this.userId ? unsavedForms(this.userId) : []).find(
      (form) =>
        form.companyId === companyId &&
        form.window === windowId() &&
        form.href === href &&
        form.fields === fields &&
        !openIds.has(form.id),
    )
    if (found?.version === version) this.restored = found
    else this.outdated = found
    this.id = this.restored?.id ?? newId()
    this.values = { ...initial, ...this.restored?.changes }
  }

  /** Keeps the form's changes until the function that it gives is called. */
  follow({
    subscribe,
    getValues,
  }: Pick<UseFormReturn<Draft>, 'subscribe' | 'getValues'>): () => void {
    if (this.restored) this.unsaved = getValues
    const stop = subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ isDirty }) => {
        if (isDirty) this.unsaved = getValues
        this.timer ??= setTimeout(() => this.keep(), KEEP_AFTER_MS)
      },
    })
    // In a browser this also comes just before a reload.
    const leaving = AppState.addEventListener('change', () => this.timer && this.keep())
    return () => {
      stop()
      leaving.remove()
    }
  }

  /** Marks the form as open, until the function that it gives is called. */
  open(): () => void {
    openIds.add(this.id)
    return () => {
      openIds.delete(this.id)
      if (this.timer) this.keep()
      if (!this.isHeld && this.isKept)
        notify(t('What you typed is kept. Open the form again to go on.'))
    }
  }

  get isKept(): boolean {
    return !!this.userId && unsavedForms(this.userId).some(({ id }) => id === this.id)
  }

  /** What Home calls it. */
  name(title: string): void {
    this.title = title
  }

  /** Leaves the kept copy as it is now, until `resume`. */
  hold(): void {
    this.keep()
    this.isHeld = true
  }

  /** Forgets the kept copy, and keeps no other until `resume`. */
  drop(): void {
    this.isHeld = true
    this.drops += 1
    if (this.userId) forgetUnsavedForm(this.userId, this.id)
  }

  resume(): void {
    this.isHeld = false
    this.keep()
  }

  /** Lets the outdated edit be restored when the form next opens, or forgets it. */
  settleOutdated({ isWanted }: { isWanted: boolean }): void {
    if (!this.userId || !this.outdated) return
    if (isWanted) keepUnsavedForm(this.userId, { ...this.outdated, ...this.place })
    else forgetUnsavedForm(this.userId, this.outdated.id)
  }

  private keep(): void {
    clearTimeout(this.timer)
    this.timer = undefined
    const { userId, id } = this
    if (!userId || !this.unsaved || this.isHeld) return
    const values = this.unsaved()
    const title = dotted(this.title, values.name as string | undefined)
    const changed = Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(this.initial[name]),
    )
    if (!changed.length) return forgetUnsavedForm(userId, id)
    const [changes, at] = [Object.fromEntries(changed), new Date().toISOString()]
    const { drops } = this
    makingRoom(() => {
      if (this.drops === drops) keepUnsavedForm(userId, { ...this.place, id, title, at, changes })
    }).catch(notifyError)
  }
}
