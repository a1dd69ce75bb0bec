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

/** Null when the sheet was closed, with neither button. */
type Answer = { button: 'yes' | 'no'; reason: string } | null

interface Asked extends Question {
  needsReason: boolean
  answer(answer: Answer): void
}

const asked = createStore<Asked | null>(null)

function ask(question: Question, needsReason: boolean): Promise<Answer> {
  asked.get()?.answer(null)
  return new Promise((answer) => asked.set({ ...question, needsReason, answer }))
}

/** For a question whose two buttons both act. Closing it gives null. */
export const choose = async (question: Question): Promise<'yes' | 'no' | null> =>
  (await ask(question, false))?.button ?? null

/** Close any open sheet first: iOS shows one at a time. */
export const confirm = async (question: Question): Promise<boolean> =>
  (await choose(question)) === 'yes'

/** Gives the typed reason, or null if the user backed out. */
export async function askReason(question: Question): Promise<string | null> {
  const answer = await ask(question, true)
  return answer?.button === 'yes' ? answer.reason : null
}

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
  const close = (button: 'yes' | 'no' | null): void => {
    asked.set(null)
    answer(button && { button, reason: reason.trim() })
  }
  const goAhead = (): void =>
    needsReason && !reason.trim() ? setError(t('This is needed.')) : close('yes')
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
        <Button grow look="outlined" label={no ?? t('Go back')} onPress={() => close('no')} />
        <Button grow look={danger ? 'danger' : 'filled'} label={yes} onPress={goAhead} />
      </ButtonRow>
    </Sheet>
  )
}

export function ConfirmHost(): ReactElement | null {
  const question = useStore(asked)
  return question && <QuestionSheet {...question} />
}
