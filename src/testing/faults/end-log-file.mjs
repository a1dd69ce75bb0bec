// Loaded into a server under test. On SIGUSR2 the embedded database needs a new file for its log,
// which takes some thousands of bills otherwise.
import { PGlite } from '@electric-sql/pglite'

const create = PGlite.create.bind(PGlite)
PGlite.create = async (...options) => {
  const client = await create(...options)
  process.on('SIGUSR2', () =>
    client.query(`select pg_logical_emit_message(true, '', repeat('x', 40000000))`),
  )
  return client
}
