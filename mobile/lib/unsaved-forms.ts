import Constants from 'expo-constants'
import { formStorage, windowId } from './form-storage'
import { createStore } from './store'

/** What was typed into a form and not saved. */
export interface UnsavedForm {
  /** Also the id of the record that it would add, so that the server takes it only once. */
  id: string
  companyId: string | null
  /** The form's address, and its fields' names, since one screen may hold several forms. */
  href: string
  fields: string
  /** The tab that has it. Another tab opens it only from Home, since it may still be open here. */
  window?: string
  title: string
  /** When it was last changed. */
  at: string
  /** Of the record that it edits. */
  version?: number
  /** The fields that differ from what the form opened with. */
  changes: Record<string, unknown>
}

const MAX_FORMS = 20

/** Another release's forms may have other fields. */
const RELEASE = Constants.expoConfig?.version

/** Counts this run's changes, for a list to follow. */
export const unsavedFormChanges = createStore(0)

const nameOf = (userId: string): string => `unsaved-forms.${userId}`

/** Newest first. Read anew each time, since another tab may have saved one. */
export function unsavedForms(userId: string): UnsavedForm[] {
  try {
    const { release, forms = [] } = JSON.parse(formStorage.read(nameOf(userId)) ?? '{}')
    return release === RELEASE ? forms : []
  } catch {
    // The app was killed in the middle of writing them.
    return []
  }
}

function store(userId: string, forms: UnsavedForm[]): void {
  formStorage.write(nameOf(userId), JSON.stringify({ release: RELEASE, forms }))
  unsavedFormChanges.set(unsavedFormChanges.get() + 1)
}

/** Makes it this tab's newest, and so the one that its address opens. */
export function keepUnsavedForm(userId: string, form: UnsavedForm): void {
  const others = unsavedForms(userId).filter(({ id }) => id !== form.id)
  store(userId, [{ ...form, window: windowId() }, ...others].slice(0, MAX_FORMS))
}

export function forgetUnsavedForm(userId: string, formId: string): void {
  const all = unsavedForms(userId)
  const others = all.filter(({ id }) => id !== formId)
  if (others.length < all.length) store(userId, others)
}
