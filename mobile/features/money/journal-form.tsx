import { today } from '@textile/core/dates'
import { exact, formatRupees, sum, toAmount, typed } from '@textile/core/money'
import { usualSide } from '@textile/core/party'
import { SIDE_NAMES } from '@textile/core/settlement'
import type { Voucher } from '@textile/core/voucher'
import type { ReactElement } from 'react'
import { useFieldArray } from 'react-hook-form'
import { FigureStrip } from '@/components/data/facts'
import { AddLine } from '@/components/document/add-line'
import { LineCard } from '@/components/document/line-card'
import { ChoiceField, DateField, NumberField, optionsOf, TextField } from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { FormScreen } from '@/components/layout/form-screen'
import { Columns, FieldRow, Stacked } from '@/components/layout/section'
import { ButtonRow } from '@/components/ui/button'
import { useParties } from '@/lib/data'
import { draftOf, setField, withoutBlankEnd } from '@/lib/form'
import { t } from '@/lib/i18n'
import { useRecordForm } from '@/lib/record-form'
import { AccountField } from './account-field'
import { useVoucherSaving } from './voucher-saving'

const BLANK_LINE = { ofParty: false, accountId: '', partyId: '', side: '', debit: '', credit: '' }
type Line = typeof BLANK_LINE

const unlessZero = (amount: string): string => (exact(amount).isZero() ? '' : amount)

function firstDraft(
  kind: string,
  voucher: Voucher | null,
): { kind: string; date: string; narration: string; lines: Line[] } {
  const lines = voucher?.lines.map((line) =>
    draftOf(BLANK_LINE, {
      ...line,
      ofParty: line.partyId !== null,
      debit: unlessZero(line.debit),
      credit: unlessZero(line.credit),
    }),
  )
  return {
    kind,
    date: voucher?.date ?? today(),
    narration: voucher?.narration ?? '',
    lines: lines ?? (kind === 'contra' ? [BLANK_LINE, BLANK_LINE] : [BLANK_LINE]),
  }
}

/** An edit keeps the allocations of the parties that are still credited. */
function keptAllocations(voucher: Voucher | null, lines: Line[]): Voucher['allocations'] {
  const shape = (all: { partyId: string | null; side: string | null; debit: string }[]): string =>
    all
      .filter((line) => line.partyId)
      .map((line) => `${line.partyId} ${line.side} ${exact(typed(line.debit)).isZero()}`)
      .sort()
      .join()
  return voucher && shape(voucher.lines) === shape(lines) ? voucher.allocations : []
}

export function JournalForm({
  kind,
  voucher,
}: {
  kind: 'journal' | 'contra'
  voucher: Voucher | null
}): ReactElement {
  const form = useRecordForm({
    ...useVoucherSaving(voucher),
    initial: firstDraft(kind, voucher),
    toInput: (draft) => ({
      ...withoutBlankEnd(draft, BLANK_LINE),
      allocations: keptAllocations(voucher, draft.lines),
    }),
  })
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' })
  const parties = useParties().data
  const lines = form.watch('lines')
  const debits = sum(lines.map((line) => typed(line.debit)))
  const credits = sum(lines.map((line) => typed(line.credit)))
  const difference = debits.minus(credits)

  /** A new line starts with what would balance the entry. */
  const addLine = (ofParty: boolean): void =>
    append({
      ...BLANK_LINE,
      ofParty,
      [difference.gt(0) ? 'credit' : 'debit']: unlessZero(toAmount(difference.abs())),
    })
  function followParty(index: number, partyId: string): void {
    const party = parties?.find(({ id }) => id === partyId)
    if (party) setField(form, `lines.${index}.side`, usualSide(party.type))
  }

  const summary = (
    <FigureStrip
      figures={[
        { label: t('Debits'), value: formatRupees(debits) },
        { label: t('Credits'), value: formatRupees(credits) },
        {
          label: t('Difference'),
          value: formatRupees(difference.abs()),
          color: difference.isZero() ? 'success' : 'danger',
        },
      ]}
    />
  )
  // One transfer between two accounts, which is nearly every contra.
  const isTransfer =
    kind === 'contra' && fields.length === 2 && !voucher?.lines[0]?.credit.match(/[1-9]/)
  const next = t('Line {{number}}', { number: fields.length + 1 })
  const title = kind === 'journal' ? t('Journal') : t('Contra')
  return (
    <FormScreen
      wide={!isTransfer}
      form={form}
      onSave={form.save}
      title={title}
      subtitle={voucher?.number}
      summary={isTransfer ? null : summary}
    >
      <Stacked>
        <DateField form={form} name="date" label={t('Date')} />
        {isTransfer ? (
          <>
            <AccountField money form={form} name="lines.1.accountId" label={t('Out of')} />
            <AccountField money form={form} name="lines.0.accountId" label={t('Into')} />
            <NumberField
              form={form}
              name="lines.0.debit"
              label={t('Amount')}
              suffix="₹"
              onChanged={(amount) => setField(form, 'lines.1.credit', amount)}
            />
          </>
        ) : (
          <>
            {fields.map(({ id, ofParty }, index) => (
              <LineCard
                key={id}
                title={t('Line {{number}}', { number: index + 1 })}
                number={index + 1}
                onRemove={() => remove(index)}
              >
                <Columns>
                  {ofParty ? (
                    <>
                      <PartyField
                        form={form}
                        name={`lines.${index}.partyId`}
                        label={t('Party')}
                        onChanged={(partyId) => followParty(index, partyId)}
                      />
                      <ChoiceField
                        form={form}
                        name={`lines.${index}.side`}
                        label={t('Counts in')}
                        options={optionsOf(SIDE_NAMES)}
                      />
                    </>
                  ) : (
                    <AccountField
                      money={kind === 'contra'}
                      form={form}
                      name={`lines.${index}.accountId`}
                      label={t('Account')}
                    />
                  )}
                  <FieldRow>
                    <NumberField
                      grow
                      form={form}
                      name={`lines.${index}.debit`}
                      label={t('Debit')}
                      suffix="₹"
                    />
                    <NumberField
                      grow
                      form={form}
                      name={`lines.${index}.credit`}
                      label={t('Credit')}
                      suffix="₹"
                    />
                  </FieldRow>
                </Columns>
              </LineCard>
            ))}
            <ButtonRow>
              <AddLine grow label={t('Account line')} next={next} onPress={() => addLine(false)} />
              {kind === 'journal' && (
                <AddLine
                  grow
                  ofParty
                  label={t('Party line')}
                  next={next}
                  onPress={() => addLine(true)}
                />
              )}
            </ButtonRow>
          </>
        )}
        <TextField form={form} name="narration" label={t('Narration')} multiline />
      </Stacked>
    </FormScreen>
  )
}
