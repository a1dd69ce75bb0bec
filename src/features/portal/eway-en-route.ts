import type { Carried } from '@textile/core/consignment'
import { say } from '@textile/core/phrase'
import {
  assertLeg,
  mayExtend,
  type Credentials,
  type Extension,
  type VehicleChange,
} from '@textile/core/portal'
import { invalid } from '@textile/core/refusal'
import { runErrand, type Errand, type Job } from './errand'
import { checkEway, gstinOf, isSameLeg, numberOf } from './eway-service'
import { moveEway, readEwayBill } from './eway-store'

async function update(
  errand: Errand,
  action: string,
  leg: VehicleChange | Extension,
  send: (ewbNo: string) => Promise<string | null>,
): Promise<void> {
  const ewbNo = numberOf(errand.papers.document)
  const validUntil = await errand.risk('vehicle', () => send(ewbNo))
  await errand.keep(async (papers, books) => {
    await moveEway(books, papers, validUntil, leg)
    return { action }
  })
}

export function changeVehicle(
  job: Job,
  credentials: Credentials | null,
  change: VehicleChange,
): Promise<Carried> {
  return runErrand(job, credentials, {
    prepare(books, { document }) {
      numberOf(document)
      assertLeg(change)
      return gstinOf(books, job, document)
    },
    async talk(errand) {
      if (errand.doubts('vehicle')) {
        await checkEway(errand)
        const bill = await readEwayBill(job.access, errand.papers.document.ewbNo)
        if (isSameLeg(change, bill?.legs.at(-1))) return
      }
      const first = !errand.papers.document.ewbValidUntil
      await update(errand, 'ewayVehicle', change, (ewbNo) =>
        errand.session.changeVehicle(ewbNo, change, first),
      )
    },
  })
}

export function extendEway(
  job: Job,
  credentials: Credentials | null,
  extension: Extension,
): Promise<Carried> {
  return runErrand(job, credentials, {
    prepare(books, { document }) {
      numberOf(document)
      if (!mayExtend(document.ewbValidUntil, books.now))
        throw invalid(
          'notExtendable',
          say('An e-way bill can be extended from 8 hours before its end to 8 hours after.'),
        )
      assertLeg(extension)
      return gstinOf(books, job, document)
    },
    async talk(errand) {
      if (errand.doubts('vehicle')) {
        const { ewbValidUntil: was } = errand.papers.document
        await checkEway(errand)
        const { ewbValidUntil: is } = errand.papers.document
        if (is && is !== was) return
      }
      await update(errand, 'ewayExtension', extension, (ewbNo) =>
        errand.session.extend(ewbNo, extension),
      )
    },
  })
}
