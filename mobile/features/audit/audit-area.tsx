import { entryHref, type LostEdit } from '@textile/core/audit'
import type { Page } from '@textile/core/fields'
import { label } from '@textile/core/phrase'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Stacked } from '@/components/layout/section'
import { Notice } from '@/components/ui/notice'
import { useCompany } from '@/lib/company'
import { useGet } from '@/lib/data'
import { t } from '@/lib/i18n'
import type { Area } from '../area'
import { entryTitle } from './entry-row'

/** The way back to a losing copy, also for a clerk who may not read the trail. */
function LostEdits(): ReactElement | null {
  const { id, membership } = useCompany()
  const mayHaveAny = membership.canEdit && !membership.brokerPartyId
  const lost = useGet<Page<LostEdit>>(mayHaveAny ? `/companies/${id}/audit/lost-edits` : null).data
    ?.rows
  if (!lost?.length) return null
  return (
    <Stacked>
      {lost.map((edit) => (
        <Notice
          key={edit.seq}
          tone="warning"
          icon="git-compare-outline"
          message={t('Your edit of {{name}} was not saved. Compare the two copies.', {
            name: entryTitle(edit),
          })}
          onPress={() => router.push(entryHref(edit))}
        />
      ))}
    </Stacked>
  )
}

export const auditArea: Area = {
  homePanels: [LostEdits],
  links: [
    {
      on: ['more'],
      title: label('Audit trail'),
      icon: 'shield-checkmark-outline',
      href: '/audit',
      right: 'canViewReports',
    },
    {
      on: ['settings'],
      title: label('Period lock'),
      icon: 'lock-closed-outline',
      href: '/period-lock',
      right: 'canViewReports',
    },
  ],
}
