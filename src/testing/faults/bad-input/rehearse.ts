import { sql, TransactionRollbackError } from 'drizzle-orm'
import { vi } from 'vitest'
import { Register } from '../../../features/portal/stand-in/stand-in-register'

const WAYS_IN = ['execute', 'select', 'insert', 'update', 'delete', 'transaction', '$count']

/** Lets the server answer `work`'s requests and then undoes them, so that the next try meets the same books. */
export async function rehearse({ db }, work) {
  const forgetful = vi.spyOn(Register.prototype, 'set').mockImplementation((_key, entry) => entry)
  let result
  try {
    await db.transaction(async (tx) => {
      for (const way of WAYS_IN) db[way] = tx[way].bind(tx)
      result = await work(() => tx.execute(sql`set constraints all immediate`))
      tx.rollback()
    })
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error
  } finally {
    for (const way of WAYS_IN) Reflect.deleteProperty(db, way)
    forgetful.mockRestore()
  }
  return result
}
