import * as field from '@textile/core/fields'
import { z } from 'zod'
import type { Api } from '../../http/api'
import type { Feature } from '../feature'
import { splitOf } from './opening-balance'
import { openingBillKind } from './opening-bills'
import { partyKind } from './parties-service'

function routes(api: Api): void {
  api.member(
    'get',
    '/companies/:id/opening-split',
    {
      summary: "What a party's opening bills come to",
      right: 'member',
      query: z.object({ partyId: field.id }),
    },
    ({ access, query }) => splitOf(access, { id: query.partyId }),
  )
}

export const partiesFeature: Feature = { records: [partyKind, openingBillKind], routes }
