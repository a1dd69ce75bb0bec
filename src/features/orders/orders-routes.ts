import type { Home } from '@textile/core/company'
import { dayOf } from '@textile/core/dates'
import { say } from '@textile/core/phrase'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Access } from '../../books/books'
import { onlyRow } from '../../db/sql'
import type { Api } from '../../http/api'
import { reason } from '../../http/record-routes'
import type { Feature } from '../feature'
import { billWatcher, orderChecks, orderedUnitWatcher } from './order-billing'
import { orderReports } from './orders-reports'
import { closeShort, orderKind, reopen } from './orders-service'
import { pendingIn } from './orders-store'

function routes(api: Api): void {
  const editing = { right: 'canEdit', of: orderKind, brokers: true } as const
  api.write(
    'post',
    '/orders/:id/close',
    { ...editing, summary: 'Close an order short', body: z.object({ reason }) },
    (books, { id, body }) => closeShort(books, id, body.reason),
  )
  api.write(
    'post',
    '/orders/:id/reopen',
    { ...editing, summary: 'Reopen an order that was closed short' },
    (books, { id }) => reopen(books, id),
  )
}

async function home({ db, companyId, now }: Access): Promise<Partial<Home>> {
  const { late } = await onlyRow<{ late: number }>(
    db,
    sql`select count(*) as late from orders
      where company_id = ${companyId} and kind = 'sale' and ${pendingIn('orders')} and due_date < ${dayOf(now)}`,
  )
  const phrase = say('Sale orders past their due date: {{orders}}', { orders: late })
  return { alerts: late ? [{ phrase, href: '/reports/pending-orders?show=overdue' }] : [] }
}

export const ordersFeature: Feature = {
  records: [orderKind],
  routes,
  reports: orderReports,
  watchers: [billWatcher, orderedUnitWatcher],
  checks: orderChecks,
  home,
}
