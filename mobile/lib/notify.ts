import { Unreachable } from '@textile/client/api'
import { Refusal } from '@textile/core/refusal'
import Toast from 'react-native-toast-message'
import { spoken, t } from './i18n'

export function notify(message: string): void {
  Toast.show({ type: 'success', position: 'bottom', text1: message, visibilityTime: 2500 })
}

export function messageOf(error: unknown): string {
  if (error instanceof Refusal || error instanceof Unreachable) return spoken(error.phrase)
  return t('Something went wrong: {{cause}}', {
    cause: error instanceof Error ? error.message : String(error),
  })
}

export function notifyError(error: unknown): void {
  Toast.show({ type: 'error', text1: messageOf(error), visibilityTime: 8000 })
}
