import type { Carried } from '@textile/core/consignment'
import { dayOf, indianMoment } from '@textile/core/dates'
import { say } from '@textile/core/phrase'
import { dispatchOf, endOfDay, usualValidity, type TypedEway } from '@textile/core/portal'
import { invalid } from '@textile/core/refusal'
import { atDesk, type Job } from './errand'
import { consignmentOf } from './eway-service'
import { bindEway, readEwayBill, releaseEway } from './eway-store'

/** Records an e-way bill that was made elsewhere, or corrects one that was so recorded. */
export function typeInEway(
  job: Job,
  { ewbNo, madeOn, validTo, ...given }: TypedEway,
): Promise<Carried> {
  return atDesk(job, async (papers, books) => {
    const { document } = papers
    const consignment = await consignmentOf(books, job, document)
    const today = dayOf(books.now)
    if (madeOn > today || madeOn < consignment.date)
      throw invalid(
        'wrongDay',
        say("An e-way bill is made between the document's date and today."),
        'madeOn',
      )
    const old = await readEwayBill(books, document.ewbNo)
    if (old && !old.typed)
      throw invalid('hasEwayBill', say('This document has an e-way bill already.'), 'ewbNo')
    if (old) await releaseEway(books, papers, true)
    const madeAt = (madeOn === today ? books.now : indianMoment(madeOn)).toISOString()
    const dispatch = dispatchOf(document, { ...given, partAOnly: !validTo && !given.vehicleNo })
    const validUntil = validTo ? endOfDay(validTo) : usualValidity(madeAt, dispatch)
    if (dispatch.vehicleNo && !validUntil)
      throw invalid(
        'validityNeeded',
        say('With a vehicle it has a validity. Enter that day, or the distance.'),
        'validTo',
      )
    const permit = { ewbNo, madeAt, validUntil }
    await bindEway(books, papers, permit, {
      consignment,
      dispatch,
      test: job.portal.test,
      typed: true,
    })
    return { action: 'ewayTypedIn' }
  })
}
