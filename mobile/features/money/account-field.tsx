import { holdsMoney, takesEntries } from '@textile/core/account-input'
import { ACCOUNT_GROUPS } from '@textile/core/accounts'
import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from '@/components/form/fields'
import { useField } from '@/components/form/use-field'
import { Picker } from '@/components/ui/picker'
import { useCan } from '@/lib/company'
import { t } from '@/lib/i18n'
import { addAndReturn } from '@/lib/navigation'
import { accountName, useAccounts } from './money-data'

interface AccountChoice {
  /** Offers only cash and bank accounts. */
  money?: boolean
  placeholder?: string
}

export function AccountField<Draft extends FieldValues>({
  form,
  name,
  onChanged,
  money,
  ...picker
}: FieldProps<Draft> & AccountChoice): ReactElement {
  const { ref: _none, ...field } = useField<string, Draft>({ form, name }, onChanged)
  const accounts = useAccounts()
  const options = accounts
    .filter((account) => !account.archived && (money ? holdsMoney : takesEntries)(account))
    .map((account) => ({
      value: account.id,
      label: accountName(account),
      alias: account.name,
      detail: t(ACCOUNT_GROUPS[account.group].name),
    }))
  const chosen = accounts.find(({ id }) => id === field.value)
  const add = {
    label: t('Add a new account'),
    onPress: (typed: string) =>
      addAndReturn(
        '/accounts/new',
        { name: typed, group: money ? 'bank' : 'expenses' },
        field.onChange,
      ),
  }
  return (
    <Picker
      {...picker}
      {...field}
      options={options}
      chosenLabel={chosen && accountName(chosen)}
      add={useCan('canAdd') ? add : undefined}
    />
  )
}
