import { runVerification, verifyQuery } from '@textile/core/audit-verification'
import { formatMoment } from '@textile/core/dates'
import { inEnglish } from '@textile/core/phrase'
import { companies } from '../../books/company-tables'
import { parsed } from '../../http/errors'
import type { Services } from '../../http/services'
import { verifyStep } from './audit-verify'

/** `verify [hash]`: checks every company, and tells whether all is whole and the hash, if given, is found. */
export async function verifyCommand(
  services: Pick<Services, 'db' | 'kinds' | 'now'>,
  args: string[],
  print: (line: string) => void = console.log,
): Promise<boolean> {
  const { hash } = parsed(verifyQuery, { hash: args.join('') })
  let [isWhole, isFound] = [true, false]
  for (const { id, name } of await services.db.select().from(companies).orderBy(companies.name)) {
    print(name)
    let tenths = 0
    const result = await runVerification(
      (cursor) => verifyStep(services, id, { cursor, hash }),
      ({ progress, entries }) => {
        if (entries < 10_000 || Math.floor(progress * 10) === tenths) return
        tenths = Math.floor(progress * 10)
        print(`  ${tenths * 10}%`)
      },
    )
    const { entries, records, problems, problemCount, last, earlier } = result
    for (const { phrase } of problems) print(`  ${inEnglish(phrase)}`)
    print(`  Entries: ${entries}. Records: ${records}. Problems: ${problemCount}.`)
    if (last) print(`  Last hash, of entry ${last.seq}: ${last.hash}`)
    if (earlier)
      print(`  The given hash is that of entry ${earlier.seq}, made ${formatMoment(earlier.at)}.`)
    isWhole &&= problemCount === 0
    isFound ||= earlier !== undefined
  }
  if (hash && !isFound)
    print('No trail has the given hash. It is mistyped, or a trail was rewritten.')
  return isWhole && (isFound || !hash)
}
