import { useState, type ReactElement } from 'react'
import { t } from '@/lib/i18n'
import { createStore, useStore } from '@/lib/store'
import { Button, ButtonRow } from './button'
import { Input } from './input'
import { Sheet } from './sheet'
import { Text } from './text'

interface Question {
  title: string
  message?: string
  /** The button that goes ahead. */
  yes: string
  no?: string
  danger?: boolean
}

interface Asked extends Question {
  needsReason: boolean
  answer(reason: string | null): void
}

const asked = createStore<Asked | null>(null)

function ask(question: Question, needsReason: boolean): Promise<string | null> {
  asked.get()?.answer(null)
  return new Promise((answer) => asked.set({ ...question, needsReason, answer }))
}

/** Close any open sheet first: iOS shows one at a time. */
export const confirm = async (question: Question): Promise<boolean> =>
  (await ask(question, false)) !== null

/** Gives the typed reason, or null if the user backed out. */
export const askReason = (question: Question): Promise<string | null> => ask(question, true)

function QuestionSheet({
  title,
  message,
  yes,
  no,
  danger,
  needsReason,
  answer,
}: Asked): ReactElement {
  const [reason, setReason] = useState('')
  const [error, setError] = useState<string>()
  const close = (result: string | null): void => {
    asked.set(null)
    answer(result)
  }
  const goAhead = (): void =>
    needsReason && !reason.trim() ? setError(t('This is needed.')) : close(reason.trim())
  return (
    <Sheet open title={title} onClose={() => close(null)}>
      {message ? <Text color="muted">{message}</Text> : null}
      {needsReason && (
        <Input
          autoFocus
          label={t('Reason')}
          maxLength={300}
          value={reason}
          onChangeText={setReason}
          error={error}
        />
      )}
      <ButtonRow>
        <Button grow look="outlined" label={no ?? t('Go back')} onPress={() => close(null)} />
        <Button grow look={danger ? 'danger' : 'filled'} label={yes} onPress={goAhead} />
      </ButtonRow>
    </Sheet>
  )
}

export function ConfirmHost(): ReactElement | null {
  const question = useStore(asked)
  return question && <QuestionSheet {...question} />
}
