import { createPublicKey } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { count, optional, orElse } from '@textile/core/fields'
import { say } from '@textile/core/phrase'
import type { Credentials, PortalKind } from '@textile/core/portal'
import { invalid } from '@textile/core/refusal'
import { z } from 'zod'
import type { Services } from '../../http/services'
import { parseEnv } from '../../settings'
import { PortalSession } from './nic/nic-session'
import { EWAY, IRP, Wire, type Endpoint } from './nic/nic-wire'
import { bareKey, type TrustedKey } from './signatures'
import { StandIn, type Mishap } from './stand-in/stand-in'

const keyFile = z.string().transform((path, context) => {
  try {
    return createPublicKey(readFileSync(path.trim()))
  } catch {
    context.addIssue({
      code: 'custom',
      message: `${path} is not a public key or certificate in PEM.`,
    })
    return z.NEVER
  }
})

const address = z
  .string()
  .regex(/^(https:\/\/[^/]|http:\/\/127\.0\.0\.1[:/])/)
  .transform((url) => url.replace(/\/+$/, ''))

const commonSettings = z.object({
  // The app gives up after 15 seconds, so the server must have answered before that.
  PORTAL_TIMEOUT_MS: orElse(count(14_000, 1), 12_000),
  IRP_SCHEMA_VERSION: orElse(z.string().regex(/^\d\.\d{1,2}$/), '1.1'),
  IRP_SIGNING_KEYS: orElse(
    z
      .string()
      .transform((paths) => paths.split(','))
      .pipe(z.array(keyFile)),
    [],
  ),
})

const nicSettings = z.object({
  NIC_MODE: z.enum(['live', 'sandbox']),
  IRP_URL: address,
  IRP_CLIENT_ID: z.string().min(1),
  IRP_CLIENT_SECRET: z.string().min(1),
  IRP_PUBLIC_KEY: keyFile,
  EWAY_URL: address,
  EWAY_CLIENT_ID: optional(z.string()),
  EWAY_CLIENT_SECRET: optional(z.string()),
  EWAY_PUBLIC_KEY: keyFile,
})

type Wires = { irp: Wire; eway: Wire }

/** The server's one way to the government's portals. */
export class Portal {
  readonly kind: PortalKind
  /** Whether test numbers may enter these books. */
  readonly test: boolean
  /** Keys that this server trusts for every company, beside those that ship. */
  readonly signingKeys: TrustedKey[]
  /** What an e-invoice gives as its `Version`. */
  readonly schemaVersion: string
  /** What the stand-in does to the next request. */
  nextMishap: Mishap | null = null
  private readonly timeoutMs: number
  private wires?: Wires
  private standIn?: StandIn

  constructor(private readonly services: Pick<Services, 'settings' | 'now'>) {
    const { PORTAL, env } = services.settings
    const common = parseEnv(commonSettings, env)
    const nic = PORTAL === 'nic' ? parseEnv(nicSettings, env) : null
    this.kind = PORTAL
    this.test = PORTAL === 'stand-in' || nic?.NIC_MODE === 'sandbox'
    this.signingKeys = common.IRP_SIGNING_KEYS.map(bareKey)
    this.schemaVersion = common.IRP_SCHEMA_VERSION
    this.timeoutMs = common.PORTAL_TIMEOUT_MS
    if (!nic) return
    const irp = {
      url: nic.IRP_URL,
      clientId: nic.IRP_CLIENT_ID,
      clientSecret: nic.IRP_CLIENT_SECRET,
      publicKey: nic.IRP_PUBLIC_KEY,
    }
    const eway = {
      url: nic.EWAY_URL,
      clientId: nic.EWAY_CLIENT_ID ?? irp.clientId,
      clientSecret: nic.EWAY_CLIENT_SECRET ?? irp.clientSecret,
      publicKey: nic.EWAY_PUBLIC_KEY,
    }
    this.wires = this.wired({ irp, eway })
  }

  /** Refuses at once if there is no way to the portal. Nothing is sent until the session is used. */
  dial(companyId: string, gstin: string, credentials: Credentials | null): PortalSession {
    const { settings, now } = this.services
    if (this.kind === 'stand-in' && !this.standIn) {
      // Its keys take a moment to make, which a server that never calls it is spared.
      this.standIn = new StandIn(join(settings.DATA_DIR, 'stand-in-portal'), now)
      this.wires = this.wired(this.standIn.endpoints)
      this.signingKeys.push(bareKey(this.standIn.publicKey))
    }
    const { wires } = this
    if (!wires)
      throw invalid(
        'noPortal',
        say('This server has no API access to the portal. Use the upload file.'),
      )
    if (!credentials)
      throw invalid(
        'credentialsNeeded',
        say("Enter the portal's API user name and password."),
        'credentials',
      )
    const deadline = AbortSignal.timeout(this.timeoutMs)
    const line = this.standIn?.line(this.nextMishap) ?? fetch
    this.nextMishap = null
    return new PortalSession(wires, { companyId, gstin, credentials, line, deadline }, this.test)
  }

  private wired({ irp, eway }: Record<keyof Wires, Endpoint>): Wires {
    return {
      irp: new Wire(IRP, irp, this.services.now),
      eway: new Wire(EWAY, eway, this.services.now),
    }
  }
}
