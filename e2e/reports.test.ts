import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { read, utils } from 'xlsx'
import { openBooks, signUp } from '../src/testing/test-books'
import { useServer } from '../src/testing/test-server'
import { usePhones } from './phone'

const server = useServer()
const newPhone = usePhones(server)
const YEAR = 'from=2026-04-01&to=2027-03-31'

const sheetIn = (file) => read(readFileSync(file.path), { cellNF: true }).Sheets.Report

/** Sales of 1,20,000 and 30,000 to one buyer, and 50,000 to another, at 5%. */
async function booksWithSales(fields = {}, owner = null) {
  const books = await openBooks(
    server,
    { name: 'Resham Fabrics', ...fields },
    owner ?? (await signUp(server)),
  )
  const cloth = await books.item({ name: 'Georgette 60 g' })
  const rangoli = await books.party('customer', '24', { name: 'Rangoli Sarees' })
  const formula = await books.party('customer', '27', { name: '=SUM(A1) & <b>Sons</b>' })
  await books.sell(rangoli, [[cloth, '600', '200']], { date: '2026-04-01' })
  await books.sell(formula, [[cloth, '250', '200']], { date: '2026-05-10' })
  await books.sell(rangoli, [[cloth, '150', '200']], { date: '2026-06-30' })
  return { ...books, cloth, rangoli }
}

test('a saved view comes back after signing in again', async () => {
  const books = await booksWithSales()
  const phone = await newPhone(books, { path: '/reports' })
  await phone.see('Trial balance')
  await phone.shot('reports-hub')
  await phone.fill({ 'Find a report': 'sales reg' })
  await phone.tapRow('Sales register')
  await phone.tap('This year')
  await phone.fill({ From: '2026-04-01', To: '2026-06-30' })
  await phone.shot('report-period')
  await phone.tap('Use these dates')
  await phone.see('2,10,000.00')
  await phone.shot('report-register')

  await phone.tap('Filters')
  await phone.pick('Party', 'Rangoli Sarees')
  await phone.shot('report-filters')
  await phone.tap('Show the report')
  await phone.tap('Columns')
  await phone.tap('CGST')
  await phone.tap('GSTIN')
  await phone.shot('report-columns')
  await phone.tap('Show the report')
  await phone.tap('Sort by Total')
  await phone.tap('Sort by Total')
  await phone.tap('Saved views')
  await phone.tap('Save this view')
  await phone.see('This is needed.')
  await phone.fill({ 'Name of the view': 'Rangoli, first quarter' })
  await phone.shot('report-views')
  await phone.tap('Save this view')
  await phone.seeNo('Name of the view')

  const other = await newPhone()
  await other.fill({ 'E-mail': books.user.email, Password: books.user.password })
  await other.tap('Sign in')
  await other.tapRow('Resham Fabrics')
  await other.tap(/Reports$/)
  await other.tapRow('Rangoli, first quarter')
  await other.see('1,57,500.00')
  await other.see(books.rangoli.gstin)
  await other.seeNo('CGST')
  expect(await other.text(/^INV\//).allTextContents()).toEqual(['INV/26-27/3', 'INV/26-27/1'])
})

test('an export reads back as the screen shows it, with real numbers and dates', async () => {
  const books = await booksWithSales()
  const path = `/reports/sales-register?${YEAR}&columns=number,party,total,date&groupBy=party`
  const phone = await newPhone(books, { path, timezoneId: 'America/Los_Angeles' })
  await phone.see('Subtotal')
  await phone.shot('report-grouped')
  const onScreen = await phone.control(/^INV\//).allInnerTexts()

  await phone.tap('Export or share')
  await phone.shot('report-export')
  const file = await phone.download(() => phone.tap('Excel'))
  expect(file.name).toBe('Sales register 2027-03-31 Resham Fabrics.xlsx')
  const sheet = sheetIn(file)
  const shown = utils.sheet_to_json(sheet, { header: 1, range: 4, raw: false, defval: '' })
  expect(shown.slice(0, 9)).toEqual([
    ['Number', 'Party', 'Total', 'Date'],
    ['=SUM(A1) & <b>Sons</b>', '', '', ''],
    ['INV/26-27/2', '=SUM(A1) & <b>Sons</b>', '52,500.00', '10-May-2026'],
    ['Subtotal', '', '52,500.00', ''],
    ['Rangoli Sarees', '', '', ''],
    ['INV/26-27/1', 'Rangoli Sarees', '1,26,000.00', '01-Apr-2026'],
    ['INV/26-27/3', 'Rangoli Sarees', '31,500.00', '30-Jun-2026'],
    ['Subtotal', '', '1,57,500.00', ''],
    ['Total', '', '2,10,000.00', ''],
  ])
  expect(onScreen.map((row) => row.split('\n').slice(0, 3))).toEqual(
    shown.filter(([number]) => number.startsWith('INV')).map((row) => row.slice(0, 3)),
  )
  expect([sheet.C10, sheet.D10, sheet.B7]).toMatchObject([
    { t: 'n', v: 126000 },
    { t: 'n', v: 46113 },
    { t: 's' },
  ])
  expect(sheet.B7.f).toBeUndefined()

  await phone.tap('Export or share')
  await phone.tap('PDF')
  const printed = await phone.printed()
  expect(printed).toContain('=SUM(A1) & <b>Sons</b>')
  expect(printed).toContain('2,10,000.00')
})

test('acceptance 9: Outstanding for all companies exports both, with a company column', async () => {
  const books = await booksWithSales()
  await booksWithSales({ name: 'Tapi Weaves' }, books.user)
  const phone = await newPhone(books, { path: '/companies' })
  await phone.tapRow('All companies')
  await phone.fill({ 'Find a report': 'outstanding' })
  await phone.tap(/^Outstanding/)
  await phone.open('/reports/outstanding?companyId=all&to=2026-07-01')
  await phone.see('Tapi Weaves')
  await phone.shot('report-all-companies')
  await phone.tap('Export or share')
  const rows = utils.sheet_to_json(sheetIn(await phone.download(() => phone.tap('Excel'))), {
    range: 4,
  })
  expect(rows.filter((row) => row.Party === 'Rangoli Sarees')).toMatchObject([
    { Company: 'Resham Fabrics', Outstanding: 157500 },
    { Company: 'Tapi Weaves', Outstanding: 157500 },
  ])
})

test('a long report draws only the rows in view, keeps its first column, and exports them all', async () => {
  const books = await booksWithSales()
  await Promise.all(
    Array.from({ length: 230 }, () =>
      books.sell(books.rangoli, [[books.cloth, '1', '100']], { date: '2026-07-01' }),
    ),
  )
  const phone = await newPhone(books, { path: `/reports/sales-register?${YEAR}` })
  await phone.see('2,34,150.00')
  expect(await phone.text(/^INV\//).count()).toBeLessThan(60)

  const first = phone.text('INV/26-27/1').first()
  const { x } = await first.boundingBox()
  await phone.page.mouse.move(250, 400)
  await phone.page.mouse.wheel(400, 0)
  await expect.poll(async () => (await phone.text('CGST').boundingBox()).x).toBeLessThan(330)
  await expect.poll(async () => Math.round((await first.boundingBox()).x)).toBe(Math.round(x))
  await phone.shot('report-scrolled')

  await phone.tap('Export or share')
  const rows = utils.sheet_to_json(sheetIn(await phone.download(() => phone.tap('Excel'))), {
    range: 4,
  })
  expect(rows.filter((row) => row.Number.startsWith('INV'))).toHaveLength(233)
  await phone.page.mouse.move(250, 400)
  await expect
    .poll(() => phone.page.mouse.wheel(0, 4000).then(() => phone.text('233 rows').count()), {
      timeout: 20_000,
    })
    .toBe(1)
})

test('the balance sheet opens down to an invoice, and sales have their charts', async () => {
  const books = await booksWithSales()
  const phone = await newPhone(books, { path: '/reports/balance-sheet?to=2026-07-01' })
  await phone.see('Sundry debtors')
  await phone.shot('report-balance-sheet')
  await phone.tapRow('Sundry debtors')
  await phone.tapRow('Rangoli Sarees')
  await phone.see('1,57,500.00 Dr')
  await phone.shot('report-ledger')
  await phone.tap(/30 Jun 2026/)
  await phone.see('Georgette 60 g')
  await phone.see('INV/26-27/3')

  await phone.open(`/reports/sales-by-month?${YEAR}`)
  await phone.page.getByRole('img', { name: 'Apr 2026: 1,20,000.00' }).waitFor()
  await phone.shot('report-by-month')
  await phone.open(`/reports/sales-by-party?${YEAR}`)
  await phone.page.getByRole('img', { name: 'Rangoli Sarees: 1,50,000.00' }).waitFor()
  await phone.shot('report-by-party')

  await phone.open(`/reports/ledger?${YEAR}`)
  await phone.pick('Account', 'Output IGST')
  await phone.see('2,500.00 Cr')
  await phone.open(`/reports/profit-and-loss?${YEAR}`)
  await phone.see('1,50,000.00')
  await phone.shot('report-profit')
})
