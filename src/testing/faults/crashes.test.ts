import { setTimeout as sleep } from 'node:timers/promises'
import { expect, onTestFinished, test } from 'vitest'
import { scratchDatabase } from '../test-server'
import { childServer, ON_POSTGRES } from './child-server'
import { hireClerks, until } from './clerks'
import { ownCluster, scratchFolder } from './own-machinery'

const KILLS = Number(process.env.KILLS ?? 2)

test(
  `${KILLS} × kill -9 under load loses nothing that was acknowledged`,
  async () => {
    const database = await scratchDatabase()
    onTestFinished(database.drop)
    const server = await childServer(database.env).start()
    const clerks = await hireClerks(server)
    const { user, at } = clerks.books
    for (let kill = 1; kill <= KILLS; kill++) {
      clerks.start()
      await clerks.save(5)
      if (kill % 2) user.send('POST', at('backups')).catch(() => null)
      await sleep((kill * 137) % 400)
      await server.kill()
      await clerks.stop()
      if (kill > 1) server.ageLock()
      await server.start()
      await clerks.expectNothingLost()
    }
    for (const { id } of (await user.get(at('backups'))).rows)
      await user.get(at(`backups/${id}/file`))
    if (process.env.KILLS) console.log(`${clerks.savedCount()} entries were acknowledged.`)
  },
  60_000 * (KILLS + 1),
)

test.runIf(ON_POSTGRES)(
  'work goes on by itself after PostgreSQL restarts or crashes',
  async ({ skip }) => {
    const cluster = await ownCluster(skip)
    const server = await childServer({
      DATABASE_URL: cluster.url,
      DATA_DIR: scratchFolder(),
    }).start()
    const clerks = await hireClerks(server)
    const { user } = clerks.books
    clerks.start()
    for (const mode of ['fast', 'immediate', 'fast', 'immediate']) {
      await clerks.save(10)
      const before = clerks.putOff.length
      await cluster.stop(mode)
      await until(() => clerks.putOff.length > before + 8 || clerks.refused.length)
      // A 401 here would sign the user out.
      for (const request of [
        ['GET', '/health'],
        ['GET', '/companies'],
        ['POST', '/auth/refresh', { refreshToken: user.refreshToken }],
        ['POST', '/auth/login', { email: user.email, password: user.password }],
      ])
        expect(await user.send(...request), request[1]).toMatchObject({
          status: 503,
          body: { code: 'databaseAway' },
        })
      await cluster.start()
    }
    await clerks.save(10)
    await clerks.stop()
    await clerks.expectNothingLost()
  },
)
