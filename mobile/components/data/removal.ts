import { write } from '@/lib/data'
import { t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import { askReason, confirm } from '../ui/confirm'

export interface Removable {
  collection: string
  id: string
  version?: number
  /** Its number or name. */
  name: string
  /** A numbered document is cancelled, with a reason; anything else is deleted. */
  how: 'cancel' | 'delete'
}

function reasonFor({ name, how }: Removable): Promise<string | null> {
  if (how === 'cancel') {
    return askReason({
      title: t('Cancel {{name}}?', { name }),
      message: t('It keeps its number, and leaves the ledger and the stock.'),
      yes: t('Cancel it'),
      danger: true,
    })
  }
  return confirm({
    title: t('Delete {{name}}?', { name }),
    message: t('If the books refer to it, it is archived instead.'),
    yes: t('Delete it'),
    danger: true,
  }).then((yes) => (yes ? '' : null))
}

/** Asks, then cancels, deletes or archives. Gives true if the record is gone altogether. */
export async function remove(record: Removable): Promise<boolean> {
  const { collection, id, version, name, how } = record
  const reason = await reasonFor(record)
  if (reason === null) return false
  const title = how === 'cancel' ? t('Cancel {{name}}', { name }) : t('Delete {{name}}', { name })
  const reply = await write<{ deleted?: true }>({
    method: 'DELETE',
    path: `/${collection}/${id}`,
    body: { reason, version },
    id,
    collection,
    title,
  })
  if (!reply) notify(t('Saved on this phone. It will be sent when there is a connection.'))
  else if (reply.deleted) notify(t('Deleted'))
  else notify(how === 'cancel' ? t('Cancelled') : t('Archived'))
  return reply?.deleted ?? false
}
