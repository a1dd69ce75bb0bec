import { networkInterfaces } from 'node:os'
import { startServer, type RunningServer } from './app'
import { enterDemo, SAMPLE_LOGINS } from './demo/demo'
import { verifyCommand } from './features/audit/audit-command'
import { resetPasswordCommand } from './features/auth/auth-commands'
import { loadBackupCommand } from './features/backups/load-backup'
import { portalTrialCommand } from './features/portal/portal-trial'
import type { Services } from './http/services'
import { readSettings } from './settings'

function announce({ url, services, close }: RunningServer): void {
  console.log(`\nThe app is at ${url}/app/`)
  if (services.settings.HOST === '0.0.0.0') {
    const addresses = Object.values(networkInterfaces()).flatMap((found) => found ?? [])
    for (const { address } of addresses.filter(
      ({ family, internal }) => family === 'IPv4' && !internal,
    )) {
      console.log(`From a phone on this network: ${url.replace('127.0.0.1', address)}`)
    }
  }
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void close().then(() => process.exit(0)))
}

/** Opens the books for one piece of work, without the usual port or the daily backup. */
const onTheBooks =
  (work: (services: Services, args: string[]) => Promise<unknown>) =>
  async (args: string[]): Promise<void> => {
    const { services, close } = await startServer(
      readSettings({ ...process.env, HOST: '', PORT: '0', DAILY_BACKUPS: 'off' }),
    )
    if ((await work(services, args).finally(close)) === false) process.exitCode = 1
  }

const COMMANDS: Record<string, (args: string[]) => Promise<void>> = {
  async serve() {
    announce(await startServer(readSettings(process.env)))
  },

  async demo() {
    // Whatever the environment says of real books, the demo never opens them.
    const DATA_DIR = process.env.DEMO_DIR ?? 'data-demo'
    const settings = readSettings({
      ...process.env,
      DATA_DIR,
      DATABASE_URL: '',
      BACKUP_DIR: '',
      PORTAL: 'stand-in',
    })
    const server = await startServer(settings, { sampleLogins: SAMPLE_LOGINS })
    await enterDemo(server.url)
    announce(server)
  },

  verify: onTheBooks(verifyCommand),
  'load-backup': onTheBooks(loadBackupCommand),
  'reset-password': onTheBooks(resetPasswordCommand),
  'portal-trial': (args) => portalTrialCommand(process.env, args),
}

const [name = 'serve', ...args] = process.argv.slice(2)
try {
  const command = COMMANDS[name]
  if (!command)
    throw new Error(`"${name}" is not a command. Use one of: ${Object.keys(COMMANDS).join(', ')}.`)
  await command(args)
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exit(1)
}
