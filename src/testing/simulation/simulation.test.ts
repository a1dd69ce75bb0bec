import { afterAll, expect, test } from 'vitest'
import { useServer } from '../test-server'
import { KINDS_OF_OPERATION, PER_COMPANY, simulate } from './simulation'
import { Tally } from './tally'

const SEED = Number(process.env.SIMULATION_SEED ?? 1)
const OPERATIONS = Number(process.env.SIMULATION_OPERATIONS ?? 300)

const companies = Array.from({ length: Math.ceil(OPERATIONS / PER_COMPANY) }, (_, index) => [
  SEED + index,
  Math.min(PER_COMPANY, OPERATIONS - index * PER_COMPANY),
])

const server = useServer({ PORTAL_TIMEOUT_MS: '100', DAILY_BACKUPS: 'false' })
const tally = new Tally()
afterAll(() => console.log(String(tally)))

test.each(companies)(
  'the books agree with the model on seed %i, through %i operations',
  (seed, operations) => simulate(server, tally, seed, operations),
  600_000,
)

test('every kind of operation succeeded, and the main guards were met', () => {
  expect(tally.neverDone([...KINDS_OF_OPERATION.keys()])).toEqual([])
  expect(tally.neverMet(['forbidden', 'changedElsewhere', 'periodLocked', 'heldByPortal'])).toEqual(
    [],
  )
})
