import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { openBooks } from '../src/testing/test-books'

const npm = (...args) => execFileSync('npm', args, { stdio: 'pipe' })

function packed(folder) {
  npm('pack', '--pack-destination', folder)
  return [
    join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz')),
    ),
  ]
}

// This installs the last commit, and builds it from nothing.
const fromGit = () => ['--install-links', `git+file://${process.cwd()}`]

test.each([
  ['npm pack', packed],
  ['git', fromGit],
])(
  'installed from %s, textile-erp serves the app and posts an invoice',
  { timeout: 900_000 },
  async (_name, source) => {
    const folder = mkdtempSync(join(tmpdir(), 'textile-install-'))
    onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
    npm('install', '--global', '--prefix', folder, ...source(folder))

    const child = spawn(join(folder, 'bin/textile-erp'), {
      cwd: folder,
      env: { PATH: process.env.PATH, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    })
    onTestFinished(async () => void (child.kill() && (await once(child, 'close'))))
    const [url] = /http:\S+?(?=\/app)/.exec(await once(child.stdout, 'data'))

    const page = await (await fetch(url)).text()
    const script = await fetch(url + /<script src="(.+?)"/.exec(page)[1])
    const app = await script.text()
    expect(app).toContain('Create your first company')
    // What a PDF needs is fetched later, and a missing file would be answered with the page.
    const later = app.match(/\/app\/[^"]+(\.wasm|\.ttf|worker-\w+\.js)(?=")/g)
    expect(later.join()).toMatch(/^(?=.*\.wasm)(?=.*Tamil)(?=.*worker-)/)
    for (const path of later) {
      const { headers } = await fetch(url + path, { method: 'HEAD' })
      expect(headers.get('content-type'), path).toMatch(/wasm|font|javascript/)
    }
    const { party, item, sell } = await openBooks({ url })
    expect(await sell(await party(), [[await item(), '100', '200']])).toMatchObject({
      total: '21000.00',
    })
  },
)
