import clsx from 'clsx'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useIsDesk } from '@/lib/desk'
import type { FormStatus } from '@/lib/form'
import { t } from '@/lib/i18n'
import { Button, ButtonRow } from '../ui/button'
import { Text } from '../ui/text'
import { FormFault, FormScreen, useLeaveGuard } from './form-screen'
import { RestoredNotice } from './restored-notice'
import { Screen, type ScreenProps } from './screen'
import { Section } from './section'

export interface Step {
  title: string
  content: ReactNode
  /** The fields that it holds, by the first part of their paths. The first step has all the rest. */
  fields?: string[]
}

interface SteppedScreenProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'actions'> {
  form: FormStatus & { check(only?: (field: string) => boolean): boolean }
  steps: Step[]
  startAt?: number
  /** Live totals, on the steps between the first and the last. */
  summary?: ReactNode
  saveLabel: string
  /** What the review offers besides saving. A desk has no review, so it shows this in the footer. */
  beside?: ReactNode
  onSave(): unknown
}

function Progress({
  steps,
  current,
  onPress,
}: {
  steps: Step[]
  current: number
  onPress(step: number): void
}): ReactElement {
  const joint = (shown: boolean): ReactElement => (
    <View className={clsx('h-px flex-1', shown && 'bg-primary-edge')} />
  )
  return (
    <View role="tablist" className="flex-row px-4 pb-2">
      {steps.map(({ title }, index) => (
        <Pressable
          key={title}
          role="tab"
          aria-label={title}
          aria-selected={index === current}
          onPress={() => onPress(index)}
          className="min-h-11 flex-1 items-center gap-1 active:opacity-70"
        >
          <View className="w-full flex-row items-center">
            {joint(index > 0)}
            <View
              className={clsx(
                'size-6 items-center justify-center rounded-full border border-page',
                index === current ? 'bg-page' : 'bg-primary-deep',
              )}
            >
              <Text size="caption" strong color={index === current ? 'primary-deep' : 'page'}>
                {index + 1}
              </Text>
            </View>
            {joint(index < steps.length - 1)}
          </View>
          <Text size="caption" strong={index === current} color="page">
            {title}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}

/** Going on checks the steps passed, and a fault opens the step that holds it. */
function StepByStep({
  form,
  steps,
  startAt = 0,
  summary,
  saveLabel,
  onSave,
  beside: _inReview,
  ...screen
}: SteppedScreenProps): ReactElement {
  useLeaveGuard(form, screen)
  const stepOf = (field: string): number =>
    Math.max(
      0,
      steps.findIndex(({ fields }) => fields?.includes(field.split('.')[0] ?? '')),
    )
  const [current, setCurrent] = useState(startAt)
  const [seen, setSeen] = useState(form.fault)
  if (form.fault !== seen) {
    setSeen(form.fault)
    if (form.fault?.field) setCurrent(stepOf(form.fault.field))
  }
  const goTo = (step: number): void => {
    if (step <= current || form.check((field) => stepOf(field) < step)) setCurrent(step)
  }
  const isLast = current === steps.length - 1
  const footer = (
    <>
      <FormFault form={form} />
      {current > 0 && !isLast && summary}
      <ButtonRow>
        {current > 0 && (
          <Button grow look="outlined" label={t('Back')} onPress={() => goTo(current - 1)} />
        )}
        <Button
          grow
          label={isLast ? saveLabel : t('Next')}
          busy={form.busy}
          onPress={() => (isLast ? onSave() : goTo(current + 1))}
        />
      </ButtonRow>
    </>
  )
  return (
    <Screen
      {...screen}
      kind="entry"
      page={current}
      footer={footer}
      underTitle={<Progress steps={steps} current={current} onPress={goTo} />}
    >
      {current === startAt && <RestoredNotice form={form} />}
      {steps[current]?.content}
    </Screen>
  )
}

/** A document's form: in steps on a phone, and on one page on a desk, where a review would only repeat it. */
export function SteppedScreen(props: SteppedScreenProps): ReactElement {
  if (!useIsDesk()) return <StepByStep {...props} />
  const {
    steps: [first, ...rest],
    startAt: _first,
    ...screen
  } = props
  return (
    <FormScreen {...screen} wide>
      {first?.content}
      {rest
        .filter(({ fields }) => fields)
        .map(({ title, content }) => (
          <Section key={title} title={title}>
            {content}
          </Section>
        ))}
    </FormScreen>
  )
}
