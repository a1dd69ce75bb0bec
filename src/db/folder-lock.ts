import { once } from 'node:events'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { Worker } from 'node:worker_threads'

/** The lock goes stale by itself after `kill -9`; a new server waits that long for it. */
const TIMING = { stale: 8000, update: 1000, retries: { retries: 20, factor: 1, minTimeout: 500 } }

// A long statement holds up the main thread, so from there the lock would go stale under a live server.
const KEEPER = `
  const { parentPort, workerData: { library, folder, options } } = require('node:worker_threads')
  require(library).lock(folder, options).then((unlock) => {
    parentPort.once('message', () => unlock()).postMessage('locked')
  })`

/** Keeps a second server out of a folder. Gives the way to unlock it. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const library = createRequire(import.meta.url).resolve('proper-lockfile')
  const options = { ...TIMING, lockfilePath: join(folder, 'database.lock') }
  const keeper = new Worker(KEEPER, {
    eval: true,
    execArgv: [],
    workerData: { library, folder, options },
  })
  await once(keeper, 'message').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'ELOCKED') throw cause
    throw new Error(`Another server is using ${folder}. Stop it, or set another DATA_DIR.`)
  })
  // From here an error in the keeper means that the lock was lost. Unheard, it ends the process.
  keeper.unref()
  return async () => {
    keeper.ref()
    keeper.postMessage('unlock')
    await once(keeper, 'exit')
  }
}
