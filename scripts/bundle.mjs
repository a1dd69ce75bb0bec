// bundle.mjs <entry> <file>. An installed package has no workspaces, so their code goes into the bundle.
import { readFileSync } from 'node:fs'
import { build } from 'esbuild'

const [entry, outfile] = process.argv.slice(2)
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'))
await build({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
})
