import pLimit from 'p-limit'

/** One holds the company's lock and the next waits on it, ready. */
const AT_THE_LOCK = 2
const queues = new Map<string, { limit: ReturnType<typeof pLimit>; writes: number }>()

/** A company's other writes wait here without a connection, so one busy company cannot take them all. */
export async function inTurn<Result>(
  companyId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const queue = queues.get(companyId) ?? { limit: pLimit(AT_THE_LOCK), writes: 0 }
  queues.set(companyId, queue)
  queue.writes++
  try {
    return await queue.limit(work)
  } finally {
    if (!--queue.writes) queues.delete(companyId)
  }
}
