const { spawn } = require('node:child_process')
const { mkdtempSync } = require('node:fs')
const { tmpdir } = require('node:os')
const path = require('node:path')

/** The real server, on a free port and an embedded database of its own. */
module.exports = async function startServer() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'textile-phone-'))
  const server = spawn(process.execPath, ['--import', 'tsx', 'src/cli.ts', 'serve'], {
    cwd: path.join(__dirname, '../..'),
    env: { PATH: process.env.PATH, DATA_DIR, PORT: '0', PORTAL: 'stand-in', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  globalThis.testServer = { server, DATA_DIR }
  process.env.EXPO_PUBLIC_SERVER_URL = await new Promise((resolve, reject) => {
    server.stdout.on('data', (text) => {
      const url = /(http:\S+)\/app\//.exec(text)?.[1]
      if (url) resolve(url)
    })
    server.on('exit', (code) => reject(new Error(`The server stopped with code ${code}`)))
  })
}
