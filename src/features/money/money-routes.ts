import * as field from '@textile/core/fields'
import { laterAllocationInput } from '@textile/core/settlement'
import { bounceInput } from '@textile/core/voucher'
import { z } from 'zod'
import type { Api } from '../../http/api'
import type { Feature } from '../feature'
import { accountKind } from './accounts-service'
import { allocateLater, bounce, unallocate, undoBounce } from './after-voucher'
import { moneyChecks } from './money-checks'
import { moneyReports } from './money-reports'
import { openItems, settlementSteps } from './open-items'
import { voucherKind } from './vouchers-service'

function routes(api: Api): void {
  api.member(
    'get',
    '/companies/:id/open-items',
    {
      summary: "A party's unpaid bills and money on account",
      right: 'member',
      brokers: true,
      query: z.object({ partyId: field.id }),
    },
    async ({ access, query }) => ({ rows: await openItems(access, query.partyId), next: null }),
  )

  api.member(
    'get',
    '/companies/:id/settlements',
    {
      summary: 'How a bill was settled, or a credit used',
      right: 'member',
      brokers: true,
      query: z.object({ sourceId: field.id }),
    },
    async ({ access, query }) => ({
      rows: await settlementSteps(access, query.sourceId),
      next: null,
    }),
  )

  api.write(
    'post',
    '/companies/:id/allocations',
    { summary: 'Set money on account against bills', right: 'canAdd', body: laterAllocationInput },
    (books, { body }) => allocateLater(books, body),
  )

  api.write(
    'post',
    '/companies/:id/allocations/undo',
    {
      summary: 'Put an allocation back on account',
      right: 'canEdit',
      body: z.object({ creditId: field.id, billId: field.id }),
    },
    (books, { body }) => unallocate(books, body.creditId, body.billId),
  )

  api.write(
    'post',
    '/vouchers/:id/bounce',
    {
      summary: 'Record that a cheque bounced',
      right: 'canEdit',
      of: voucherKind,
      body: bounceInput,
    },
    (books, { id, body }) => bounce(books, id, body.date, body.reason),
  )

  api.write(
    'post',
    '/vouchers/:id/bounce/undo',
    {
      summary: 'Take back a bounce that was recorded by mistake',
      right: 'canEdit',
      of: voucherKind,
      body: bounceInput.pick({ reason: true }),
    },
    (books, { id, body }) => undoBounce(books, id, body.reason),
  )
}

export const moneyFeature: Feature = {
  records: [voucherKind, accountKind],
  routes,
  reports: moneyReports,
  checks: moneyChecks,
}
