import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, readFileSync, rmSync, utimesSync } from 'node:fs'
import { join } from 'node:path'
import { afterAll, onTestFinished } from 'vitest'

/** CI runs the suite twice, and each of these tests belongs to one of the two passes. */
export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL)

const BUNDLE = `dist/under-test-${process.pid}.js`
afterAll(() => rmSync(BUNDLE, { force: true }))

/** The command, bundled as the package ships it. It starts several times faster than its source. */
export function cli() {
  if (!existsSync(BUNDLE))
    execFileSync(process.execPath, ['scripts/bundle.mjs', 'src/cli.ts', BUNDLE])
  return BUNDLE
}

/** The `serve` command as a process of its own. `start` rejects with what it said if it gives up. */
export function childServer(env, { nodeOptions = [], atEnd = onTestFinished } = {}) {
  let child
  let ended
  const server = {
    url: '',
    said: '',
    async start() {
      const settings = { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'warn', ...env }
      const command = [...nodeOptions, cli(), 'serve']
      child = spawn(process.execPath, command, { env: settings })
      ended = once(child, 'close')
      server.said = ''
      server.url = await new Promise((resolve, reject) => {
        for (const output of [child.stdout, child.stderr])
          output.on('data', (text) => {
            server.said += text
            const [url] = /http:\S+?(?=\/app)/.exec(server.said) ?? []
            if (url) resolve(url)
          })
        ended.then(() => reject(new Error(server.said)))
      })
      return server
    },
    isRunning: () => child.exitCode === null && child.signalCode === null,
    signal: (name) => child.kill(name),
    async kill() {
      child?.kill('SIGKILL')
      await ended
    },
    /** The most resident memory that the process has had. Linux only. */
    peakMegabytes: () =>
      /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))[1] / 1024,
    /** Spares a test the seconds in which a dead server's lock goes stale. */
    ageLock() {
      const lock = join(env.DATA_DIR, 'database.lock')
      if (existsSync(lock)) utimesSync(lock, 0, 0)
    },
  }
  atEnd(server.kill)
  return server
}
