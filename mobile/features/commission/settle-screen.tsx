import {
  brokerageBillInput,
  EVENT_NAMES,
  ORIGIN_NAMES,
  workingOf,
  type BrokerageQuote,
  type CommissionLine,
  type Offer,
} from '@textile/core/commission'
import { formatDay, isDay, today } from '@textile/core/dates'
import { exact, formatRupees, negated, plain, sum, toAmount } from '@textile/core/money'
import type { Party } from '@textile/core/party'
import { useState, type ReactElement } from 'react'
import { Card, Fact, FigureStrip, TotalsPanel } from '@/components/data/facts'
import { EmptyBox, Loaded } from '@/components/data/states'
import { DateField, SwitchField, TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/layout/form-screen'
import { FieldRow, Section } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Toggle } from '@/components/ui/toggle'
import { useGet } from '@/lib/data'
import { setField, useEntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { usePosting } from './use-posting'

const LINES_AT_ONCE = 30

function explain(line: CommissionLine): string {
  const isChanged = !exact(line.settledBefore).isZero()
  return [
    dotted(
      line.partyName,
      formatDay(line.date),
      line.reference !== line.billNumber && line.reference,
    ),
    dotted(workingOf(line), t(ORIGIN_NAMES[line.origin])),
    isChanged && t('Less {{amount}} settled before', { amount: formatRupees(line.settledBefore) }),
  ]
    .filter(Boolean)
    .join('\n')
}

interface LinesProps {
  offer: Offer
  leftOut: string[]
  onChange(leftOut: string[]): void
}

function Lines({ offer: { lines, count }, leftOut, onChange }: LinesProps): ReactElement {
  const [shown, setShown] = useState(LINES_AT_ONCE)
  if (!count) return <EmptyBox message={t('Nothing is unsettled in this period.')} />
  return (
    <>
      {lines.slice(0, shown).map((line, index) => (
        <Card key={index}>
          <Toggle
            tick
            label={dotted(
              line.billNumber,
              t(EVENT_NAMES[line.event]),
              line.adjustment && t('Adjustment'),
            )}
            hint={explain(line)}
            figure={formatRupees(line.commission)}
            value={!leftOut.includes(line.billId)}
            onChange={(ticked) =>
              onChange(
                ticked ? leftOut.filter((id) => id !== line.billId) : [...leftOut, line.billId],
              )
            }
          />
        </Card>
      ))}
      {shown < lines.length && (
        <Button
          look="link"
          label={t('Show more')}
          onPress={() => setShown(shown + LINES_AT_ONCE)}
        />
      )}
      {count > lines.length && (
        <Notice
          message={t(
            '{{count}} later lines are settled too. Shorten the period to tick them one by one.',
            { count: count - lines.length },
          )}
        />
      )}
    </>
  )
}

function SettleForm({ broker }: { broker: Party }): ReactElement {
  const post = usePosting('brokerage-bills')
  const form = useEntryForm({
    schema: brokerageBillInput,
    initial: {
      from: '',
      to: today(),
      date: today(),
      leftOut: [] as string[],
      supplierNo: '',
      deductsTds: true,
    },
    toInput: ({ deductsTds, ...draft }): object => ({
      ...draft,
      brokerId: broker.id,
      amount,
      waiveTds: !deductsTds,
    }),
  })
  const { from, to, date, leftOut, deductsTds } = form.watch()
  const offer = useGet<Offer>(isDay(to) ? `/parties/${broker.id}/unsettled-commission` : null, {
    from: isDay(from) ? from : undefined,
    to,
  })
  const amount: string = toAmount(
    exact(offer.data?.amount).minus(sum(leftOut.map((id) => offer.data?.byBill[id]))),
  )
  const isBillable = exact(amount).gt(0)
  const quote = useGet<BrokerageQuote>(
    isBillable && isDay(date) ? `/parties/${broker.id}/brokerage-quote` : null,
    { date, amount },
  ).data
  const tds = deductsTds && quote ? quote.tds : '0'
  const toPay = quote ? formatRupees(exact(quote.total).minus(tds)) : '–'
  const tickAll = (
    <Button
      look="link"
      label={leftOut.length ? t('Tick all') : t('Untick all')}
      onPress={() =>
        setField(form, 'leftOut', leftOut.length ? [] : Object.keys(offer.data?.byBill ?? {}))
      }
    />
  )

  return (
    <FormScreen
      form={form}
      onSave={() => form.submit(post)}
      title={t('Settle commission')}
      subtitle={broker.name}
      saveLabel={t('Post brokerage bill')}
      summary={
        <FigureStrip
          figures={[
            { label: t('Ticked'), value: formatRupees(amount) },
            { label: t('To pay'), value: toPay },
          ]}
        />
      }
    >
      <FieldRow>
        <DateField grow clearable form={form} name="from" label={t('From')} />
        <DateField grow form={form} name="to" label={t('To')} />
      </FieldRow>
      <Section
        icon="list-outline"
        title={t('Lines')}
        action={Boolean(offer.data?.count) && tickAll}
      >
        <Loaded query={offer}>
          {(data) => (
            <Lines
              offer={data}
              leftOut={leftOut}
              onChange={(ids) => setField(form, 'leftOut', ids)}
            />
          )}
        </Loaded>
        {exact(amount).lt(0) && (
          <Notice
            tone="warning"
            message={t(
              "More is reversed than earned. It will come off the broker's next settlement.",
            )}
          />
        )}
      </Section>
      {isBillable && (
        <Section icon="receipt-outline" title={t('Brokerage bill')}>
          <FieldRow>
            <DateField grow form={form} name="date" label={t('Date')} />
            <TextField
              grow
              form={form}
              name="supplierNo"
              label={t("Broker's bill number")}
              autoCapitalize="characters"
            />
          </FieldRow>
          <SwitchField
            form={form}
            name="deductsTds"
            label={t('Deduct TDS')}
            hint={t("Once the broker's year passes the threshold.")}
          />
          {quote && exact(tds).gt(0) && !quote.hasPan && (
            <Notice
              tone="warning"
              message={t(
                'This broker has no PAN, so TDS is {{rate}}%. Add the PAN to the party first.',
                { rate: plain(quote.tdsPct) },
              )}
            />
          )}
          {quote && (
            <TotalsPanel label={t('To pay')} total={toPay}>
              <Fact label={t('Commission')} value={formatRupees(amount)} />
              <Fact label={t('GST')} value={exact(quote.gst).gt(0) && formatRupees(quote.gst)} />
              <Fact
                label={t('Round off')}
                value={!exact(quote.roundOff).isZero() && formatRupees(quote.roundOff)}
              />
              <Fact
                label={t('TDS, {{rate}}% of {{base}}', {
                  rate: plain(quote.tdsPct),
                  base: formatRupees(quote.tdsBase),
                })}
                value={exact(tds).gt(0) && formatRupees(negated(tds))}
              />
            </TotalsPanel>
          )}
        </Section>
      )}
    </FormScreen>
  )
}

export const SettleScreen = (): ReactElement => (
  <WithRecord<Party> collection="parties" title={t('Settle commission')}>
    {(broker) => <SettleForm broker={broker} />}
  </WithRecord>
)
