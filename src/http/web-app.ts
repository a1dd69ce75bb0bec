import { existsSync } from 'node:fs'
import { serveStatic } from '@hono/node-server/serve-static'
import type { Hono } from 'hono'
import { compress } from 'hono/compress'
import { WEB_APP } from '../paths'

/** Serves the app's web build under /app/, where its addresses never meet the API's. */
export function mountWebApp(hono: Hono): void {
  hono.get('/', (c) => c.redirect('/app/'))
  if (!existsSync(WEB_APP)) {
    hono.get('/app/*', (c) => c.text('The app is not built. Run "npm start".', 404))
    return
  }
  hono.use('/app/*', compress(), async (c, next) => {
    await next()
    const isPage = c.res.headers.get('content-type')?.startsWith('text/html')
    // Every other file has its content's hash in its name.
    c.header('cache-control', isPage ? 'no-cache' : 'public, max-age=31536000, immutable')
  })
  hono.get(
    '/app/*',
    serveStatic({ root: WEB_APP, rewriteRequestPath: (path) => path.slice('/app'.length) }),
  )
  hono.get('/app/*', serveStatic({ root: WEB_APP, path: 'index.html' }))
}
