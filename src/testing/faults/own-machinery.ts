import { execFileSync, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdtempSync, readdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'

const INSTALLED = '/usr/lib/postgresql'
const newest = (existsSync(INSTALLED) ? readdirSync(INSTALLED) : []).sort((a, b) => b - a)[0]
const binary = (name) => `${INSTALLED}/${newest}/bin/${name}`

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'textile-faults-'))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

/** A file system in memory, so that filling it touches no real disk. Skips the test if none can be mounted. */
export function smallDisk(skip, megabytes) {
  const folder = scratchFolder()
  const mounting = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', folder])
  skip(mounting.status !== 0, `A tmpfs cannot be mounted: ${mounting.error ?? mounting.stderr}`)
  onTestFinished(() => void execFileSync('umount', ['--lazy', folder]))
  const ballast = join(folder, 'ballast')
  return {
    folder,
    fill(bytesLeft = 0) {
      const { bavail, bsize } = statfsSync(folder)
      try {
        writeFileSync(ballast, Buffer.alloc(Math.max(0, bavail * bsize - bytesLeft)), { flag: 'a' })
      } catch (error) {
        if (error.code !== 'ENOSPC') throw error
      }
    },
    free: () => rmSync(ballast),
  }
}

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1')
  await once(listener, 'listening')
  const { port } = listener.address()
  await once(listener.close(), 'close')
  return port
}

/** A PostgreSQL cluster that the test may stop. Skips the test if PostgreSQL is not installed. */
export async function ownCluster(skip, folder = scratchFolder(), settings = []) {
  skip(!existsSync(binary('initdb')), `PostgreSQL is not installed under ${INSTALLED}`)
  // PostgreSQL will not run as root.
  const asOwner = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : []
  if (asOwner.length) execFileSync('chown', ['postgres', folder])
  const run = (name, ...args) => {
    const [command, ...rest] = [...asOwner, binary(name), '-D', join(folder, 'data'), ...args]
    return spawnSync(command, rest, { cwd: folder, stdio: 'ignore' }).status === 0
  }
  const port = await freePort()
  const options = [`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories=']
  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start() {
      const flags = [...options, ...settings].map((setting) => `-c ${setting}`).join(' ')
      if (!run('pg_ctl', '-w', '-o', flags, 'start')) throw new Error('PostgreSQL did not start')
    },
    /** `immediate` is a crash: the next start replays the log. */
    stop: (mode) => run('pg_ctl', '-w', '-m', mode, 'stop'),
  }
  onTestFinished(() => void cluster.stop('immediate'))
  run('initdb', '-N', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--wal-segsize=1')
  cluster.start()
  return cluster
}
