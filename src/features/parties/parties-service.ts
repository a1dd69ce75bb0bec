import type { Stored } from '@textile/core/fields'
import { exact } from '@textile/core/money'
import {
  PARTY_TYPES,
  partyInput,
  usualSide,
  type Party,
  type PartyInput,
} from '@textile/core/party'
import { say } from '@textile/core/phrase'
import { invalid } from '@textile/core/refusal'
import { and, eq, or } from 'drizzle-orm'
import type { Access, Books } from '../../books/books'
import { byName, mastersPage, nameKey } from '../../books/master-list'
import { parties } from '../../books/master-tables'
import { deleteOrArchive, pageOf, readRows, referenced, storeRow } from '../../books/record-store'
import type { RecordKind } from '../../books/records'
import { changeOpening } from './opening-balance'

export async function assertBroker(
  access: Access,
  brokerId: string,
  field = 'brokerId',
): Promise<void> {
  const broker = await referenced(access, parties, brokerId, field)
  if (broker.type !== 'broker')
    throw invalid('notBroker', say('{{name}} is not a broker.', { name: broker.name }), field)
}

async function save(
  books: Books,
  input: PartyInput,
  stamp: Stored,
  before: Party | null,
): Promise<Party> {
  const party = { ...input, ...stamp }
  if (party.brokerId && party.brokerId !== before?.brokerId)
    await assertBroker(books, party.brokerId)
  await storeRow(books.db, parties, party)

  const isSame = before
    ? party.openingBalance === before.openingBalance &&
      usualSide(party.type) === usualSide(before.type)
    : exact(party.openingBalance).isZero()
  if (!isSame) await changeOpening(books, party, before)
  return party
}

export const partyKind: RecordKind<PartyInput, Party> = {
  entity: 'party',
  path: 'parties',
  table: parties,
  input: partyInput,
  read: (db, companyId, ids) => readRows(db, parties, companyId, ids),
  describe: ({ id, name }) => ({ label: name, partyId: id }),
  save,
  remove: ({ db }, before, stamp) => deleteOrArchive(db, parties, before, stamp),
  brokerMaySee: (party, brokerId) => party.brokerId === brokerId || party.id === brokerId,

  async list({ db, companyId, membership: { brokerPartyId } }, query) {
    const type = PARTY_TYPES.find((known) => known === query.type)
    const where = and(
      mastersPage(parties, companyId, query, [parties.gstin, parties.city, parties.phone]),
      type && eq(parties.type, type),
      brokerPartyId
        ? or(eq(parties.brokerId, brokerPartyId), eq(parties.id, brokerPartyId))
        : undefined,
    )
    return pageOf(
      await db
        .select()
        .from(parties)
        .where(where)
        .orderBy(byName(parties))
        .limit(query.limit + 1),
      query,
      nameKey,
    )
  },
}
