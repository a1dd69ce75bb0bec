import { randomUUID } from 'node:crypto'
import { companyInput } from '@textile/core/company'
import { checkBooks } from '../../books/books-check'
import { derivedId } from '../../books/ledger'
import type { Api } from '../../http/api'
import { alongside, withOwnId, withVersion } from '../../http/record-routes'
import type { Feature } from '../feature'
import { foundCompany, myCompanies, recordFounding, updateCompany } from './companies-service'
import { readHome } from './home-service'

export function mountCompanies(api: Api, features: Feature[]): void {
  const { db, checks } = api.services

  api.user('get', '/companies', { summary: 'List my companies' }, async ({ caller }) => ({
    rows: await myCompanies(db, caller.id),
    next: null,
  }))

  api.user(
    'post',
    '/companies',
    { summary: 'Create a company', body: alongside(companyInput, withOwnId) },
    ({ c, body, caller }) => {
      // Keys are kept by company, so a repeat must arrive at the same one.
      const key = c.req.header('idempotency-key')
      const companyId = body.id ?? (key ? derivedId(caller.id, key) : randomUUID())
      return api.commit(
        c,
        {
          companyId,
          actor: caller,
          right: 'owner',
          founding: (tx) => foundCompany(tx, companyId, body.input, caller),
        },
        recordFounding,
      )
    },
  )

  api.member(
    'get',
    '/companies/:id',
    { summary: 'Read a company', right: 'member', brokers: true },
    async ({ access }) => (await myCompanies(db, access.actor.id, access.companyId))[0],
  )

  api.write(
    'put',
    '/companies/:id',
    { summary: 'Change a company', right: 'owner', body: alongside(companyInput, withVersion) },
    (books, { body }) => updateCompany(books, body.input, body.version),
  )

  api.member(
    'get',
    '/companies/:id/home',
    { summary: "Home's figures", right: 'canViewReports' },
    ({ access }) => readHome(access, features),
  )

  api.member(
    'get',
    '/companies/:id/check',
    { summary: 'Check that the books are whole', right: 'canViewReports' },
    ({ access }) =>
      db.transaction((tx) => checkBooks(tx, access.companyId, checks), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      }),
  )
}
