import { PARTY_TYPE_NAMES, type Party } from '@textile/core/party'
import type { ReactElement } from 'react'
import { titleCell } from '@/components/data/table'
import { optionsOf } from '@/components/form/fields'
import { ListScreen } from '@/components/layout/list-screen'
import { dotted, t } from '@/lib/i18n'

export function PartyListScreen(): ReactElement {
  return (
    <ListScreen<Party>
      title={t('Parties')}
      collection="parties"
      searchHint={t('Search name, city or GSTIN')}
      empty={t(
        'No parties yet. Add the customers, suppliers, brokers and process houses that you deal with.',
      )}
      add={{ label: t('Add party'), href: '/parties/new' }}
      filters={[
        { value: 'all', label: t('All'), query: {} },
        ...optionsOf(PARTY_TYPE_NAMES).map((option) => ({
          ...option,
          query: { type: option.value },
        })),
        { value: 'archived', label: t('Archived'), query: { archived: 'true' } },
      ]}
      columns={[
        { title: t('Party'), share: 4, cell: titleCell },
        { title: t('Type'), share: 2, cell: ({ type }) => t(PARTY_TYPE_NAMES[type]) },
        { title: t('City'), share: 2, cell: ({ city }) => city },
        { title: t('GSTIN'), share: 3, cell: ({ gstin }) => gstin },
        { title: t('Phone'), share: 2, cell: ({ phone }) => phone },
      ]}
      row={(party) => ({
        title: party.name,
        subtitle: dotted(
          t(PARTY_TYPE_NAMES[party.type]),
          party.city,
          party.gstin ?? t('Unregistered'),
        ),
        editable: true,
        removal: !party.archived && 'delete',
      })}
    />
  )
}
