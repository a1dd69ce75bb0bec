import { dayOf } from '@textile/core/dates'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import {
  FIGURE_TITLES,
  figureInput,
  type FigureInput,
  type OwnFigure,
} from '@textile/core/statutory'
import { sql } from 'drizzle-orm'
import { assertRight } from '../../books/books'
import { readRows, storeRow, withIds } from '../../books/record-store'
import type { RecordKind } from '../../books/records'
import { anyOf, type Db } from '../../db/sql'
import { statutoryFigures } from './statutory-tables'

/** The rows that owners added for these companies, to give to `figureOn` or `figureHistory`. */
export function ownFigures(db: Db, ...companyIds: string[]): Promise<OwnFigure[]> {
  return db
    .select()
    .from(statutoryFigures)
    .where(sql`${statutoryFigures.companyId} = ${anyOf(companyIds)}`)
    .orderBy(statutoryFigures.from)
}

export const figureKind: RecordKind<FigureInput, OwnFigure> = {
  entity: 'statutoryFigure',
  path: 'statutory-figures',
  table: statutoryFigures,
  input: figureInput,
  read: (db, companyId, ids) => readRows(db, statutoryFigures, companyId, ids),
  list: async ({ db, companyId }) => ({ rows: await ownFigures(db, companyId), next: null }),
  describe: ({ figure }) => ({ label: FIGURE_TITLES[figure] }),
  // A broker who books a bill needs the price band, and the law is no secret.
  brokerMaySee: () => true,

  async save({ db, companyId, membership, now }, input, stamp) {
    assertRight(membership, 'owner')
    const isTwin = ({ id, figure, stateCode, from }: OwnFigure): boolean =>
      id !== stamp.id &&
      figure === input.figure &&
      stateCode === input.stateCode &&
      from === input.from
    if ((await ownFigures(db, companyId)).some(isTwin))
      throw invalid('repeatedFigure', say('You have added a figure for this day already.'), 'from')
    const row = { ...input, ...stamp, checkedOn: dayOf(now) }
    await storeRow(db, statutoryFigures, row)
    return row
  },

  async remove({ db, companyId, membership }, { id }) {
    assertRight(membership, 'owner')
    await db.delete(statutoryFigures).where(withIds(statutoryFigures, companyId, [id]))
    return null
  },
}
