import type { Verification } from '../audit-verification'
import { formatMoment } from '../dates'
import type { Letterhead } from '../party'
import { inEnglish } from '../phrase'
import { columns, countersignature, facts, letterhead, notice, section } from './blocks'
import { html } from './html'
import { page } from './page'

/** So that the certificate stays one page. */
const PRINTED_PROBLEMS = 8

/** In groups of eight, as a person would copy it. */
export const spacedHash = (hash: string): string => hash.replace(/.{8}(?!$)/g, '$& ')

export interface Certificate extends Verification {
  by: string
  /** The earlier page's hash, if one was given. */
  askedHash: string | null
}

export function verificationHtml(company: Letterhead, result: Certificate): string {
  const { entries, records, problems, problemCount, last, earlier, askedHash } = result
  const title = 'Audit trail verification'
  const listed = problems
    .slice(0, PRINTED_PROBLEMS)
    .map(({ phrase }) => html`<p>${inEnglish(phrase).slice(0, 300)}</p>`)
  const unlisted = problemCount - listed.length
  return page({
    title: `${title} · ${company.name}`,
    sheets: [
      [
        letterhead(company, { title, subtitle: formatMoment(result.at) }),
        problemCount
          ? notice(`Verification failed. Problems found: ${problemCount}.`, 'alarm')
          : notice('The trail is whole, and every record matches its last entry.'),
        askedHash &&
          (earlier
            ? notice(
                `The earlier hash ${askedHash.slice(0, 16)} is that of entry ${earlier.seq}, made ${formatMoment(earlier.at)}.`,
              )
            : notice(`The earlier hash ${askedHash.slice(0, 16)} is not in this trail.`, 'alarm')),
        section(
          'What was checked',
          facts([
            ['Entries in the chain', String(entries)],
            ['Records compared', String(records)],
            ['Problems', String(problemCount)],
            ['Last entry', last && `${last.seq}, made ${formatMoment(last.at)}`],
            ['Run by', result.by],
          ]),
        ),
        section('Last hash (SHA-256)', last && html`<p class="name">${spacedHash(last.hash)}</p>`),
        problemCount > 0 &&
          section('Problems', [listed, unlisted > 0 && html`<p>And ${unlisted} more.</p>`]),
        section(
          'Keep this page',
          'Each hash covers its entry and every entry before it. Enter this hash in a later verification: if it is found and the trail is whole, nothing up to this entry has been rewritten since.',
        ),
        columns([null, countersignature('Checked by')]),
      ],
    ],
  })
}
