import { execSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { chromium } from 'playwright-core'
import { afterAll, afterEach, beforeAll, expect } from 'vitest'
import { readPdf } from './pdf'

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-IN' }
export const DESK = { viewport: { width: 1366, height: 800 }, hasTouch: false }

/** A user's ways on one page. Each looks only at the top sheet or, with none open, at the screen in front. */
function handsOn(page, server) {
  const front = () =>
    page.locator('[aria-modal="true"], body:not(:has([aria-modal="true"]))').last()
  const shown = (locator) =>
    locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true })
  const named = (name) => (typeof name === 'string' ? { name, exact: true } : { name })
  const startingWith = (text) => new RegExp(`^${text.replace(/[^\w ]/g, '\\$&')}`)

  function within(scope) {
    const text = (words) => shown(scope().getByText(words))
    const field = (label) =>
      shown(scope().getByLabel(label, { exact: true }))
        .and(page.locator('input, textarea'))
        .last()
    const control = (name) =>
      shown(
        ['radio', 'tab', 'switch', 'checkbox', 'link'].reduce(
          (any, role) => any.or(scope().getByRole(role, named(name))),
          scope().getByRole('button', named(name)),
        ),
      )
    return {
      text,
      field,
      control,
      /** A button, chip, tab, switch or tick by its whole name, or by a pattern. */
      tap: (name) => control(name).last().click(),
      /** A row of a list, by the start of its text. */
      tapRow: (title) => control(startingWith(title)).first().click(),
      see: (words) => text(words).first().waitFor(),
      seeNo: (words) => expect.poll(() => text(words).count()).toBe(0),
      async fill(values) {
        for (const [label, value] of Object.entries(values)) await field(label).fill(value)
      },
      async pick(label, choice) {
        await shown(
          scope().getByRole('button', { name: new RegExp(`${startingWith(label).source}(:|$)`) }),
        )
          .last()
          .click()
        await within(front).field('Search').fill(choice)
        await within(front).tapRow(choice)
      },
    }
  }

  const pdfs = []
  page.on('download', (file) => file.suggestedFilename().endsWith('.pdf') && pdfs.push(file))
  /** The next PDF that was downloaded. */
  async function savedPdf() {
    await expect.poll(() => pdfs.length).toBeGreaterThan(0)
    return readPdf(readFileSync(await pdfs.shift().path()))
  }

  return {
    page,
    ...within(front),
    /** The same ways inside one card of a form, such as "Line 2". */
    card: (title) => within(() => front().getByRole('group', { name: title, exact: true })),
    open: (path) => page.goto(`${server.url}/app${path}`),
    /** Saved under e2e/screenshots, which git ignores. */
    async shot(name) {
      await page.waitForTimeout(400)
      await page.screenshot({ path: `e2e/screenshots/${name}.png` })
    },
    async newTab(path) {
      const tab = handsOn(await page.context().newPage(), server)
      await tab.open(path)
      return tab
    },
    async signInAs({ token, refreshToken, user }, company) {
      await page.goto(`${server.url}/health`)
      const kept = {
        session: JSON.stringify({ token, refreshToken, user }),
        [`company.${user.id}`]: company.id,
      }
      await page.evaluate(
        (entries) => Object.assign(globalThis.localStorage, entries) && null,
        kept,
      )
    },
    savedPdf,
    /** The text of that PDF. */
    printed: async () => (await savedPdf()).text,
    /** The HTML that a desk last sent to the print dialog. */
    inPrintDialog: () => page.locator('iframe#print-frame').getAttribute('srcdoc'),
    async download(action) {
      const [file] = await Promise.all([page.waitForEvent('download'), action()])
      return { name: file.suggestedFilename(), path: await file.path() }
    },
  }
}

/** Chromium at phone size against the real server. A test fails if the app throws. */
export function usePhones(server) {
  let browser
  const contexts = []
  const thrown = []
  beforeAll(async () => {
    const executablePath =
      process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim()
    browser = await chromium.launch({ executablePath })
  })
  afterEach(async ({ task }) => {
    for (const context of contexts.splice(0)) {
      if (task.result?.state === 'fail')
        await context.pages()[0]?.screenshot({
          path: `e2e/screenshots/failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}.png`,
        })
      await context.close()
    }
    expect(thrown.splice(0)).toEqual([])
  })
  afterAll(() => browser.close())

  /** With `books` from `openBooks`, it opens signed in to them, as their owner unless `user` says otherwise. */
  return async function newPhone(books = null, { user = books?.user, path = '/', ...device } = {}) {
    const context = await browser.newContext({ ...PHONE, ...device })
    contexts.push(context)
    context.setDefaultTimeout(Number(process.env.BROWSER_TIMEOUT_MS ?? 30_000))
    const page = await context.newPage()
    page.on('pageerror', (error) => thrown.push(error.stack ?? error.message))
    page.on('dialog', (dialog) => dialog.accept())
    const phone = handsOn(page, server)
    if (books) await phone.signInAs(user, books.company)
    await phone.open(path)
    return phone
  }
}
