import type { Carried } from '@textile/core/consignment'
import type { Credentials, Doubt } from '@textile/core/portal'
import { Refusal } from '@textile/core/refusal'
import type { Books } from '../../books/books'
import type { MemberCall } from '../../http/api'
import { NotDone } from './nic/nic-errors'
import type { PortalSession } from './nic/nic-session'
import {
  amendPapers,
  assertIdle,
  readPapers,
  type Amend,
  type Consignor,
  type Papers,
} from './papers'
import type { Portal } from './portal'

/** Twice the longest that a call to the portal can take. */
const LEASE_MS = 30_000

/** A user's request about one document. */
export interface Job<Doc extends Carried = Carried> extends Pick<
  MemberCall<unknown, unknown>,
  'id' | 'access' | 'write'
> {
  portal: Portal
  consignor: Consignor<Doc>
}

/** A user who has mended the item or the party is told why the document was still refused. */
export async function explained<Result>(
  job: Job,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await work()
  } catch (error) {
    const { access, consignor, id } = job
    if (!(error instanceof Refusal) || !error.extra.field || !consignor.whyNotMended) throw error
    const { document } = await readPapers(access, consignor.kind, id)
    const why = await consignor.whyNotMended(access, document, error.extra.field)
    if (!why) throw error
    throw new Refusal(422, 'notMended', why, { details: error.extra.details })
  }
}

/** A change to the papers that needs no call to the portal, and waits for none. */
export async function atDesk<Doc extends Carried>(job: Job<Doc>, amend: Amend<Doc>): Promise<Doc> {
  const { document } = await job.write((books) =>
    amendPapers(books, job.consignor.kind, job.id, (papers) => {
      assertIdle(papers.state, books.now)
      return amend(papers, books)
    }),
  )
  return document
}

/** Talks to the portal about one document, with a write before and after each call and none during it. */
export class Errand<Doc extends Carried = Carried> {
  constructor(
    readonly job: Job<Doc>,
    readonly session: PortalSession,
    public papers: Papers<Doc>,
  ) {}

  doubts(about: Doubt['about']): boolean {
    return this.papers.state.doubts.some((doubt) => doubt.about === about)
  }

  async keep(amend: Amend<Doc>): Promise<void> {
    const { write, consignor, id } = this.job
    this.papers = await write((books) => amendPapers(books, consignor.kind, id, amend))
  }

  /**
   * Flags the document, then sends. The flag goes here only if the portal certainly did nothing;
   * after a success it goes in the write that stores the answer, so a crash between leaves it.
   */
  async risk<Answer>(
    about: Doubt['about'],
    send: () => Promise<Answer>,
    note?: (papers: Papers<Doc>) => void,
  ): Promise<Answer> {
    const { doubts, sent } = this.papers.state
    await this.keep((papers, { now }) => {
      addDoubt(papers, { about, via: 'api', at: now.toISOString() })
      note?.(papers)
      return { action: 'portalRequest' }
    })
    try {
      return await send()
    } catch (error) {
      if (error instanceof NotDone) {
        await this.keep(({ state }) => {
          Object.assign(state, { doubts, sent })
          return { action: 'portalRefusal', reason: error.message }
        })
      }
      throw error
    }
  }
}

/** The oldest and the newest of a kind say all that the others do. */
export function addDoubt({ state }: Papers, doubt: Doubt): void {
  const [, ...later] = state.doubts.filter(
    ({ about, via }) => about === doubt.about && via === doubt.via,
  )
  state.doubts = [...state.doubts.filter((each) => !later.includes(each)), doubt]
}

interface Plan<Doc extends Carried> {
  /** Refuses what cannot be sent. Gives the GSTIN to call as, or null if there is nothing to ask. */
  prepare(books: Books, papers: Papers<Doc>): Promise<string | null> | string | null
  talk(errand: Errand<Doc>): Promise<void>
}

/** Holds the document against edits and other errands, on every server, while the plan runs. */
export async function runErrand<Doc extends Carried>(
  job: Job<Doc>,
  credentials: Credentials | null,
  plan: Plan<Doc>,
): Promise<Doc> {
  const { id, consignor, portal, access } = job
  const { papers, session } = await job.write(async (books) => {
    const found = await readPapers(books, consignor.kind, id)
    assertIdle(found.state, books.now)
    const gstin = await plan.prepare(books, found)
    if (!gstin) return { papers: found, session: null }
    const busyUntil = new Date(books.now.getTime() + LEASE_MS).toISOString()
    return {
      session: portal.dial(access.companyId, gstin, credentials),
      papers: await amendPapers(
        books,
        consignor.kind,
        id,
        ({ state }) => void (state.busyUntil = busyUntil),
      ),
    }
  })
  if (!session) return papers.document

  const errand = new Errand(job, session, papers)
  try {
    await plan.talk(errand)
  } finally {
    await errand.keep(({ state }) => void (state.busyUntil = null))
  }
  return errand.papers.document
}
