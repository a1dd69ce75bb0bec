import { accountInput, OPEN_GROUPS, takesOpening } from '@textile/core/account-input'
import { ACCOUNT_GROUPS, type Account, type AccountGroup } from '@textile/core/accounts'
import { exact, toAmount, typed } from '@textile/core/money'
import type { ReactElement } from 'react'
import { Card, Fact } from '@/components/data/facts'
import { figureColumn, titleCell } from '@/components/data/table'
import {
  ChoiceField,
  NumberField,
  PickField,
  SwitchField,
  TextField,
} from '@/components/form/fields'
import { DetailScreen } from '@/components/layout/detail-screen'
import { FormScreen } from '@/components/layout/form-screen'
import { ListScreen } from '@/components/layout/list-screen'
import { Stacked } from '@/components/layout/section'
import { WithRecord } from '@/components/layout/with-record'
import { draftOf, setField, usePrefill } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { useRecordForm } from '@/lib/record-form'
import { drCr, LedgerPanel } from './ledger-panel'
import { accountName } from './money-data'

const BLANK = {
  name: '',
  group: 'bank' as AccountGroup,
  openingBalance: '',
  side: '',
  archived: false,
}
type Draft = typeof BLANK

const groupName = (group: AccountGroup): string => t(ACCOUNT_GROUPS[group].name)
const naturalSide = (group: AccountGroup): string =>
  ACCOUNT_GROUPS[group].nature === 'liability' ? 'credit' : 'debit'

function firstDraft(account: Account | null, prefill: object): Draft {
  const draft = draftOf(BLANK, { ...account, ...prefill })
  const opening = exact(account?.openingBalance)
  if (opening.isZero()) return { ...draft, openingBalance: '', side: naturalSide(draft.group) }
  return {
    ...draft,
    openingBalance: toAmount(opening.abs()),
    side: opening.gt(0) ? 'debit' : 'credit',
  }
}

function toInput({ side, openingBalance, ...draft }: Draft): object {
  if (!takesOpening(draft)) return draft
  const flips = side === 'credit' && typed(openingBalance) === openingBalance
  return {
    ...draft,
    openingBalance: flips ? exact(openingBalance).neg().toFixed() : openingBalance,
  }
}

function AccountForm({ account }: { account: Account | null }): ReactElement {
  const form = useRecordForm({
    collection: 'accounts',
    record: account,
    schema: accountInput,
    initial: firstDraft(account, usePrefill()),
    toInput,
    title: ({ name }) => dotted(t('Account'), name),
  })
  const group = form.watch('group')
  return (
    <FormScreen
      form={form}
      onSave={form.save}
      title={account ? t('Edit account') : t('New account')}
    >
      <Stacked>
        <TextField form={form} name="name" label={t('Account name')} autoCapitalize="words" />
        <PickField
          form={form}
          name="group"
          label={t('Group')}
          disabled={Boolean(account?.key)}
          chosenLabel={groupName(group)}
          options={OPEN_GROUPS.map((value) => ({ value, label: groupName(value) }))}
          onChanged={(chosen) =>
            account ?? setField(form, 'side', naturalSide(chosen as AccountGroup))
          }
        />
        {takesOpening({ group, key: account?.key }) && (
          <>
            <NumberField
              form={form}
              name="openingBalance"
              label={t('Opening balance')}
              suffix="₹"
            />
            <ChoiceField
              form={form}
              name="side"
              label={t('It is')}
              options={[
                { value: 'debit', label: t('Debit: what we have') },
                { value: 'credit', label: t('Credit: what we owe') },
              ]}
            />
          </>
        )}
        {account?.archived && (
          <SwitchField
            form={form}
            name="archived"
            label={t('Archived')}
            hint={t('Hidden from lists and pickers.')}
          />
        )}
      </Stacked>
    </FormScreen>
  )
}

export const NewAccountScreen = (): ReactElement => <AccountForm account={null} />

export const EditAccountScreen = (): ReactElement => (
  <WithRecord<Account> collection="accounts" title={t('Edit account')}>
    {(account) => <AccountForm account={account} />}
  </WithRecord>
)

const removalOf = ({ key, archived }: Account): 'delete' | false => !key && !archived && 'delete'

export const AccountScreen = (): ReactElement => (
  <WithRecord<Account> collection="accounts" title={t('Account')}>
    {(account) => (
      <DetailScreen
        collection="accounts"
        record={account}
        editable
        removal={removalOf(account)}
        title={accountName(account)}
        subtitle={account.archived ? t('Archived') : undefined}
      >
        <Card>
          <Fact label={t('Group')} value={groupName(account.group)} />
          <Fact
            label={t('Opening balance')}
            value={takesOpening(account) && drCr(account.openingBalance)}
          />
        </Card>
        <LedgerPanel of={{ accountId: account.id }} />
      </DetailScreen>
    )}
  </WithRecord>
)

export function AccountListScreen(): ReactElement {
  return (
    <ListScreen<Account>
      title={t('Accounts')}
      collection="accounts"
      searchHint={t('Search accounts')}
      empty={t('No accounts yet.')}
      add={{ label: t('Add account'), href: '/accounts/new' }}
      filters={[
        { value: 'all', label: t('In use'), query: {} },
        { value: 'archived', label: t('Archived'), query: { archived: 'true' } },
      ]}
      row={(account) => ({
        title: accountName(account),
        subtitle: groupName(account.group),
        ...(!exact(account.openingBalance).isZero() && {
          figure: drCr(account.openingBalance),
          figureNote: t('Opening balance'),
        }),
        editable: true,
        removal: removalOf(account),
      })}
      columns={[
        { title: t('Account'), share: 5, cell: titleCell },
        { title: t('Group'), share: 4, cell: ({ group }) => groupName(group) },
        figureColumn(t('Opening balance')),
      ]}
    />
  )
}
