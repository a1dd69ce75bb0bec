const { once } = require('node:events')
const { rmSync } = require('node:fs')

module.exports = async function stopServer() {
  const { server, DATA_DIR } = globalThis.testServer
  if (server.kill()) await once(server, 'exit')
  rmSync(DATA_DIR, { recursive: true, force: true })
}
