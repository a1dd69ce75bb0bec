import { lastNumbersInput, type NumberRecovery } from '@textile/core/backup'
import { formatMoment } from '@textile/core/dates'
import { SERIES } from '@textile/core/numbering'
import type { ReactElement } from 'react'
import { EmptyBox, Waiting } from '@/components/data/states'
import { NumberField } from '@/components/form/fields'
import { useHasError } from '@/components/form/use-field'
import { FormScreen } from '@/components/layout/form-screen'
import { Screen } from '@/components/layout/screen'
import { Fold, Stacked } from '@/components/layout/section'
import { confirm } from '@/components/ui/confirm'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { Toggle } from '@/components/ui/toggle'
import { useCan } from '@/lib/company'
import { send, useCompanyPath, useGet } from '@/lib/data'
import { useEntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useAction } from '@/lib/use-action'

function ConfirmNumbers({
  path,
  since,
  series,
}: {
  path: string
  since: string
  series: NumberRecovery['series']
}): ReactElement {
  const form = useEntryForm({
    schema: lastNumbersInput,
    initial: { series: series.map((each) => ({ ...each, lastSerial: String(each.lastSerial) })) },
  })
  const save = (): Promise<void> =>
    form.submit(async (body) => {
      const held = body.series.reduce(
        (total, { lastSerial }, index) =>
          total + Math.max(lastSerial - (series[index]?.lastSerial ?? 0), 0),
        0,
      )
      const sure = await confirm({
        title: t('Are these the last numbers?'),
        message: t('Numbers held for entering again: {{held}}. This cannot be changed later.', {
          held,
        }),
        yes: t('Confirm'),
      })
      if (sure) await send({ method: 'POST', path, body })
    })
  const fields = (inUse: boolean): ReactElement[] =>
    series.flatMap(({ series: name, prefix, lastSerial }, index) =>
      lastSerial > 0 === inUse
        ? [
            <NumberField
              key={prefix}
              whole
              form={form}
              name={`series.${index}.lastSerial`}
              label={dotted(t(SERIES[name].title), prefix)}
              hint={
                inUse
                  ? t('The backup has up to {{number}}.', { number: prefix + lastSerial })
                  : undefined
              }
            />,
          ]
        : [],
    )
  return (
    <FormScreen
      form={form}
      onSave={save}
      saveLabel={t('Confirm the numbers')}
      title={t('Last numbers')}
    >
      <Notice
        message={t(
          'These books are as of {{moment}}. Enter the last number that you really issued in each series, so that none is used twice.',
          { moment: formatMoment(since) },
        )}
      />
      <Stacked>
        {fields(true)}
        <Fold title={t('Series with nothing in the backup')} open={useHasError(form, ['series'])}>
          {fields(false)}
        </Fold>
      </Stacked>
    </FormScreen>
  )
}

function HeldNumbers({ path, held, heldCount }: NumberRecovery & { path: string }): ReactElement {
  const [busy, run] = useAction()
  if (!heldCount) return <EmptyBox message={t('No number is waiting to be entered again.')} />
  return (
    <Stacked>
      <Notice
        message={t(
          'Tick a number, then enter its document in the usual way, with its own date. Your next document of that kind takes the number. Otherwise new ones follow the last number.',
        )}
      />
      {held.map((number) => (
        <Toggle
          tick
          key={number.number}
          label={number.number}
          hint={t(SERIES[number.series].title)}
          disabled={busy}
          value={number.claimed}
          onChange={(claim) =>
            run(() =>
              send({ method: claim ? 'PUT' : 'DELETE', path: `${path}/claim`, body: number }),
            )
          }
        />
      ))}
      {heldCount > held.length && (
        <Text color="muted">{t('and {{more}} more', { more: heldCount - held.length })}</Text>
      )}
    </Stacked>
  )
}

export function NumbersScreen(): ReactElement {
  const path = useCompanyPath()('held-numbers')
  const query = useGet<NumberRecovery>(path)
  const isOwner = useCan('owner')
  const { data } = query
  if (data?.unconfirmedSince && isOwner)
    return <ConfirmNumbers path={path} since={data.unconfirmedSince} series={data.series} />
  return (
    <Screen title={t('Documents to enter again')}>
      {data ? <HeldNumbers {...data} path={path} /> : <Waiting query={query} />}
    </Screen>
  )
}
