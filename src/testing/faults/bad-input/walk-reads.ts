import { today } from '@textile/core/dates'
import { periodOn } from '@textile/core/gst-return'

/** Filters that a list or a report reads for itself, which the OpenAPI document leaves out. Blank is none. */
const OWN_FILTERS = [
  [/\/(parties|items|accounts)$/, 'archived=all&type='],
  [/\/invoices$/, 'kind=sale&show=unpaid&partyId=&againstId=&orderId='],
  [/\/orders$/, 'kind=sale&show=pending&partyId='],
  [/\/vouchers$/, 'kind=receipt&partyId='],
  [/\/opening-bills$/, 'partyId='],
  [/\/job-(lots|issues|receipts)$/, 'ownGoods=true&partyId=&purchaseId='],
  [/\/(job-bills|tds-deductions)$/, 'invoiceId='],
  [/\/brokerage-bills$/, 'brokerId=&invoiceId='],
  [/\/commission-terms$/, 'brokerId={brokerId}'],
  [/\/agency-/, 'supplierId=&buyerId=&show='],
  [/\/reports\/(audit|.*-log)/, 'user=&entity=&action=&entityId=&number='],
  [/\/reports\/commission/, 'brokerageBillId='],
  [/\/reports\/msme/, 'billId='],
]

/** A value for each parameter that some read cannot do without. */
async function neededIn(user, companyId) {
  const first = async (list) => (await user.get(`/companies/${companyId}/${list}`)).rows[0]?.id
  return {
    companyId,
    partyId: await first('parties?type=customer'),
    brokerId: await first('parties?type=broker'),
    itemId: await first('items'),
    accountId: await first('accounts'),
    sourceId: await first('invoices'),
    backupId: await first('backups'),
    ...{ date: today(), to: today(), period: periodOn(today()) },
    ...{ amount: '40000', process: 'Dyeing', kind: 'sale', seq: '2' },
  }
}

const OTHERWISE = {
  '/companies/{id}/returns/itc04': { period: '172026' },
  '/companies/{id}/imports/template': { kind: 'parties' },
}

function readerOf(user, needed) {
  /** Reads a page of one row, and then the next by its cursor. */
  return async (path, asked = {}) => {
    const filters = OWN_FILTERS.find(([paths]) => paths.test(path))?.[1] ?? ''
    const address = `${path}?${filters}&${new URLSearchParams(asked)}`.replace(
      /\{(\w+)\}/g,
      (_, name) => needed[name],
    )
    const { body } = await user.send('GET', address)
    if (body?.next) await user.send('GET', `${address}&cursor=${body.next}`)
    return body
  }
}

/** Runs and exports every report, with one company's records as filters. `over` may be `all`. */
export async function walkReports(user, companyId, over = companyId) {
  const needed = { ...(await neededIn(user, companyId)), companyId: over }
  const read = readerOf(user, needed)
  for (const { type, choices, needsOneOf = [], fixedOrder } of (await user.get('/reports')).rows) {
    const asked = (option) => ({
      ...Object.fromEntries(
        ['companyId', ...needsOneOf.slice(0, 1)].map((key) => [key, needed[key]]),
      ),
      ...Object.fromEntries(choices.map(({ key, options }) => [key, options.at(option).value])),
    })
    if (choices.length) await read(`/reports/${type}`, { ...asked(0), limit: 1 })
    const { columns = [] } = await read(`/reports/${type}`, { ...asked(-1), limit: 1 })
    await read(`/reports/${type}/export`, {
      ...asked(-1),
      sort: fixedOrder ? '' : `-${columns.at(-1)?.key}`,
      groupBy: columns.find(({ groupable }) => groupable)?.key ?? '',
    })
  }
}

/** Calls the GET routes on one company, and on its first few records of each kind. */
export async function walkReads(routes, user, companyId) {
  const needed = await neededIn(user, companyId)
  const read = readerOf(user, needed)
  for (const { method, path, operation } of routes) {
    if (method !== 'GET' || path.includes('{type}')) continue
    const values = { ...needed, ...OTHERWISE[path], limit: 1 }
    const asked = operation.parameters
      .filter((each) => each.in === 'query' && (each.required || each.name === 'limit'))
      .map(({ name }) => [name, values[name]])
    const [, kind = 'companies'] = /^\/([\w-]+)\/\{id\}/.exec(path) ?? []
    const { rows = [] } =
      kind === 'companies'
        ? { rows: [{ id: companyId }] }
        : await read(`/companies/${companyId}/${kind}`, { limit: 5 })
    for (const { id } of rows) await read(path.replace('{id}', id), asked)
  }
}
