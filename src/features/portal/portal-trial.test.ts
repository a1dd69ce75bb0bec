import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { serve } from '@hono/node-server'
import { expect, onTestFinished, test } from 'vitest'
import { portalTrialCommand } from './portal-trial'
import { StandIn } from './stand-in/stand-in'

const LOGIN = { PORTAL_USERNAME: 'user', PORTAL_PASSWORD: 'secret' }
// The seller's GSTIN fails its check character, as a sandbox's may.
const ARGS =
  '--gstin 24AAQCA8719H002 --pin 395002 --buyer-gstin 27AAQCA8719H1Z6 --buyer-pin 421302 --km 280'

async function trial(env, args = ARGS) {
  const lines = []
  await portalTrialCommand({ ...LOGIN, ...env }, args.split(' '), (line) => lines.push(line))
  return lines
}

/** The stand-in on a port of this machine, set up as a sandbox would be. */
async function sandbox() {
  const folder = mkdtempSync(join(tmpdir(), 'textile-test-'))
  const standIn = new StandIn(folder, () => new Date())
  const calls = []
  const fetch = (request) => calls.push(request.url) && standIn.app.fetch(request)
  const portal = serve({ fetch, port: 0, hostname: '127.0.0.1' })
  await once(portal, 'listening')
  onTestFinished(() => rmSync(portal.close() && folder, { recursive: true }))
  const [url, key] = [`http://127.0.0.1:${portal.address().port}`, join(folder, 'key.pem')]
  writeFileSync(key, standIn.publicKey.export({ type: 'spki', format: 'pem' }))
  const env = {
    ...{
      PORTAL: 'nic',
      NIC_MODE: 'sandbox',
      IRP_CLIENT_ID: 'stand-in',
      IRP_CLIENT_SECRET: 'stand-in',
    },
    ...{ IRP_URL: url, IRP_PUBLIC_KEY: key, EWAY_URL: `${url}/v1.03`, EWAY_PUBLIC_KEY: key },
  }
  return { env, calls }
}

test('a trial takes a bill through both portals, as often as it is asked', async () => {
  const { env } = await sandbox()
  for (const [settings, signature] of [
    [env, 'not verified'],
    [env, 'not verified'],
    [{ PORTAL: 'stand-in' }, 'verified'],
  ])
    expect(await trial(settings)).toEqual([
      expect.stringMatching(
        new RegExp(`^IRN for TRIAL/\\w+: [0-9a-f]{64}, signature ${signature}$`),
      ),
      expect.stringMatching(/^E-way bill: \d{14}, valid until/),
      'Vehicle change: GJ05CD5678',
      'E-way bill cancellation: done',
      'IRN cancellation: done',
    ])
})

test('it refuses the live mode before anything is sent', async () => {
  const { env, calls } = await sandbox()
  for (const change of [{ NIC_MODE: 'live' }, { NIC_MODE: '' }, { PORTAL: '' }])
    await expect(trial({ ...env, ...change })).rejects.toThrow('never goes to the live portal')
  expect(calls).toEqual([])
})

test('it names the setting that is missing, and the step that fails', async () => {
  const env = { PORTAL: 'stand-in' }
  await expect(trial({ ...env, PORTAL_PASSWORD: undefined })).rejects.toThrow('PORTAL_PASSWORD')
  await expect(trial(env, ARGS.replace('421302', '560002'))).rejects.toThrow(
    /^IRN for .*failed.*PIN code/,
  )
})
