import { today } from '@textile/core/dates'
import { toAmount } from '@textile/core/money'
import { MODE_NAMES, sideOf, type Voucher } from '@textile/core/voucher'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { EmptyBox, Waiting } from '@/components/data/states'
import {
  ChoiceField,
  DateField,
  NumberInput,
  optionsOf,
  SwitchField,
  TextField,
} from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { useField, useHasError } from '@/components/form/use-field'
import { FormScreen } from '@/components/layout/form-screen'
import { Columns, FieldRow, Fold, Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { draftOf, setField, type EntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useRecordForm } from '@/lib/record-form'
import { AccountField } from './account-field'
import { BillPicker, TickTotals } from './bill-picker'
import {
  billsToSettle,
  fillTicks,
  isUsed,
  moneyOf,
  tickOf,
  ticksOf,
  type Bill,
  type Tick,
} from './bill-ticks'
import { accountName, useAccounts, useOpenItems } from './money-data'
import { useVoucherSaving } from './voucher-saving'

const BLANK = {
  date: '',
  /** An expense, a loan or a tax in place of a party. */
  byAccount: false,
  partyId: '',
  forAccountId: '',
  refund: false,
  amount: '',
  /** Until the user types an amount, it follows the ticks. */
  amountTyped: false,
  /** What the ticks last came to, for a form that is brought back. */
  tickedAmount: '',
  mode: 'bank',
  accountId: '',
  instrumentNo: '',
  narration: '',
  ticks: [] as Tick[],
}
type Draft = typeof BLANK
type Kind = 'receipt' | 'payment'

function useFirstDraft(voucher: Voucher | null): Draft {
  const { partyId, billIds = '' } = useLocalSearchParams<{ partyId?: string; billIds?: string }>()
  if (!voucher)
    return draftOf(BLANK, {
      date: today(),
      partyId,
      ticks: billIds.split(',').filter(Boolean).map(tickOf),
    })
  return draftOf(BLANK, {
    ...voucher,
    byAccount: !voucher.partyId,
    amountTyped: true,
    ticks: ticksOf(voucher.allocations),
  })
}

const typedMoney = (draft: Draft): string | null => (draft.amountTyped ? draft.amount : null)

function amountOf(draft: Draft, bills: Bill[]): string {
  if (draft.amountTyped || !draft.ticks.length) return draft.amount
  return toAmount(moneyOf(fillTicks(draft.ticks, bills, null)))
}

function toInput(kind: Kind, draft: Draft, bills: Bill[]): object {
  return {
    ...draft,
    kind,
    amount: amountOf(draft, bills),
    instrumentNo: draft.mode === 'cash' ? '' : draft.instrumentNo,
    allocations: fillTicks(draft.ticks, bills, typedMoney(draft)).filter(isUsed),
  }
}

/**
 * The money in hand does not change because a ticked bill was paid while the form lay unsaved, so
 * then the earlier amount counts as typed. `ticked` is null while the bills are being read.
 */
function useSteadyAmount(
  {
    keeper,
    getValues,
    setValue,
  }: Pick<EntryForm<Draft, unknown>, 'keeper' | 'getValues' | 'setValue'>,
  ticked: string | null,
): void {
  const isBack = useRef(Boolean(keeper.restored))
  useEffect(() => {
    if (ticked === null) return
    const earlier = getValues('tickedAmount')
    if (isBack.current && earlier && ticked && earlier !== ticked) {
      setValue('amount', earlier)
      setValue('amountTyped', true)
    }
    isBack.current = false
    if (earlier !== ticked) setValue('tickedAmount', ticked)
  }, [ticked, getValues, setValue])
}

function titleOf(kind: Kind, isEdit: boolean): string {
  if (kind === 'receipt') return isEdit ? t('Edit receipt') : t('New receipt')
  return isEdit ? t('Edit payment') : t('New payment')
}

export function MoneyForm({
  kind,
  voucher,
}: {
  kind: Kind
  voucher: Voucher | null
}): ReactElement {
  const initial = useFirstDraft(voucher)
  const [{ partyId, refund }, setSettling] = useState({
    partyId: initial.partyId,
    refund: initial.refund,
  })
  const open = useOpenItems(partyId)
  const side = sideOf({ kind, refund })
  const bills = billsToSettle(
    (open.data?.rows ?? []).filter(
      (due) =>
        due.side === side &&
        due.kind === (refund ? 'credit' : 'bill') &&
        due.sourceId !== voucher?.id,
    ),
    voucher?.partyId === partyId && voucher.refund === refund ? voucher.allocations : [],
  )
  const form = useRecordForm({
    ...useVoucherSaving(voucher, () => bills),
    initial,
    toInput: (draft) => toInput(kind, draft, bills),
  })
  const draft = form.watch()
  // The form is made from the bills, so their party is held apart from it, and follows it.
  if (draft.partyId !== partyId || draft.refund !== refund)
    setSettling({ partyId: draft.partyId, refund: draft.refund })
  const amount = useField<string, Draft>({ form, name: 'amount' }, () =>
    setField(form, 'amountTyped', true),
  )
  const isTicked =
    !draft.amountTyped && JSON.stringify(draft.ticks) !== JSON.stringify(initial.ticks)
  useSteadyAmount(
    form,
    open.data && !open.isFetching ? (isTicked ? amountOf(draft, bills) : '') : null,
  )
  const accounts = useAccounts()
  const isCash = draft.mode === 'cash'
  const usual = accounts.find(({ key }) => key === (isCash ? 'cash' : 'bank'))
  const { errors } = form.formState

  const settleAnew = (): void => setField(form, 'ticks', [])
  function switchTarget(): void {
    setField(form, 'byAccount', !draft.byAccount)
    setField(form, 'partyId', '')
    setField(form, 'forAccountId', '')
    settleAnew()
  }
  function tick(ticks: Tick[]): void {
    if (!draft.amount) setField(form, 'amountTyped', false)
    setField(form, 'ticks', ticks)
    form.clearErrors()
  }
  /** A cheque cannot go into the cash box. */
  function followMode(mode: string): void {
    const chosen = accounts.find(({ id }) => id === draft.accountId)
    if (chosen && (chosen.group === 'cash') !== (mode === 'cash')) setField(form, 'accountId', '')
  }

  const who = kind === 'receipt' ? t('Received from') : t('Paid to')
  const filled = fillTicks(draft.ticks, bills, typedMoney(draft))
  return (
    <FormScreen
      wide
      form={form}
      onSave={form.save}
      title={titleOf(kind, voucher !== null)}
      subtitle={voucher?.number}
      summary={partyId ? <TickTotals ticks={filled} amount={amountOf(draft, bills)} /> : null}
    >
      <Stacked>
        <Columns>
          <>
            {draft.byAccount ? (
              <AccountField form={form} name="forAccountId" label={who} />
            ) : (
              <PartyField
                form={form}
                name="partyId"
                label={who}
                type={kind === 'receipt' ? 'customer' : 'supplier'}
                onChanged={settleAnew}
              />
            )}
            {!partyId && (
              <Button
                look="link"
                icon="swap-horizontal"
                label={
                  draft.byAccount
                    ? t('Choose a party instead')
                    : kind === 'receipt'
                      ? t('An income, loan or capital instead')
                      : t('An expense, loan or tax instead')
                }
                onPress={switchTarget}
              />
            )}
          </>
          <FieldRow>
            <NumberInput
              grow
              label={t('Amount')}
              suffix="₹"
              ref={amount.ref}
              error={amount.error}
              value={amountOf(draft, bills)}
              onChangeText={amount.onChange}
            />
            <DateField grow form={form} name="date" label={t('Date')} />
          </FieldRow>
        </Columns>
        <Columns>
          <ChoiceField
            form={form}
            name="mode"
            label={t('Mode')}
            options={optionsOf(MODE_NAMES)}
            onChanged={followMode}
          />
          <FieldRow>
            <AccountField
              grow
              money
              form={form}
              name="accountId"
              label={kind === 'receipt' ? t('Into') : t('Out of')}
              placeholder={usual && accountName(usual)}
            />
            {!isCash && (
              <TextField
                grow
                form={form}
                name="instrumentNo"
                label={draft.mode === 'cheque' ? t('Cheque number') : t('Reference or UTR')}
                autoCorrect={false}
              />
            )}
          </FieldRow>
        </Columns>
      </Stacked>

      {bills.length > 0 && (
        <BillPicker
          title={refund ? t('Money on account') : t('Open bills')}
          bills={bills}
          ticks={draft.ticks}
          money={typedMoney(draft)}
          deducts={!refund}
          errors={errors}
          onChange={tick}
        />
      )}
      {partyId !== '' && !bills.length && <NoBills open={open} />}

      <Fold
        title={t('Narration and more')}
        summary={dotted(draft.narration, refund && t('Refund'))}
        open={useHasError(form, ['narration'])}
      >
        <TextField form={form} name="narration" label={t('Narration')} multiline />
        {!draft.byAccount && (
          <SwitchField
            form={form}
            name="refund"
            label={t('Refund')}
            hint={
              kind === 'payment'
                ? t("Gives back a buyer's advance or excess.")
                : t('A supplier gives back our advance or excess.')
            }
            onChanged={settleAnew}
          />
        )}
      </Fold>
    </FormScreen>
  )
}

function NoBills({ open }: { open: ReturnType<typeof useOpenItems> }): ReactElement {
  if (open.data) return <EmptyBox message={t('Nothing is open. The money will stay on account.')} />
  if (open.isFetching && !open.failureCount) return <Waiting query={open} />
  return (
    <Notice
      tone="warning"
      message={t(
        'The open bills could not be fetched. Save the money on account, and set it against bills later.',
      )}
    />
  )
}
