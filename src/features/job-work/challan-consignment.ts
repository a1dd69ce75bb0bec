import type { Consignment, Place } from '@textile/core/consignment'
import { returnedGoods } from '@textile/core/job-outcome'
import type { Challan, GoodsCopy, JobIssue, JobReceipt } from '@textile/core/job-work'
import { sum, toAmount } from '@textile/core/money'
import { letterheadOf } from '@textile/core/party'
import { eq } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { companies } from '../../books/company-tables'
import { items, parties } from '../../books/master-tables'
import { readRows, referenced } from '../../books/record-store'
import { invoices } from '../invoices/invoices-tables'
import { continuedLot, sourcesOf } from './issue-rules'

const placeOf = async (access: Access, partyId: string): Promise<Place> =>
  letterheadOf(await referenced(access, parties, partyId, 'partyId'))

/** With today's addresses and HSN codes, so that mending a PIN mends the challan. */
async function carried(
  access: Access,
  challan: Challan,
  goods: (GoodsCopy & { itemId: string; qty: string; value: string })[],
): Promise<Omit<Consignment, 'movement'>> {
  const { db, companyId } = access
  const [company] = await db.select().from(companies).where(eq(companies.id, companyId))
  const current = await readRows(
    db,
    items,
    companyId,
    goods.map(({ itemId }) => itemId),
  )
  return {
    number: challan.number,
    date: challan.date,
    company: letterheadOf(company ?? challan.company),
    party: await placeOf(access, challan.partyId),
    total: toAmount(sum(goods.map(({ value }) => value))),
    lines: goods.map(({ itemId, itemName, hsn, qty, unit, gstRate, value }) => ({
      ...{ name: itemName, qty, unit, gstRate, value, isService: false },
      ...{ cgst: '0.00', sgst: '0.00', igst: '0.00' },
      hsn: current.find(({ id }) => id === itemId)?.hsn ?? hsn,
    })),
  }
}

/** Null when the movement is not ours to cover. */
export async function issueConsignment(
  access: Access,
  issue: JobIssue,
): Promise<Consignment | null> {
  if (issue.status !== 'posted' || !issue.ownGoods || issue.isOpening) return null
  const sources = await sourcesOf(access, issue)
  const sender = issue.purchaseId
    ? await referenced(access, invoices, issue.purchaseId, 'purchaseId')
    : issue.lines.map((lot) => continuedLot(lot, sources)).find(Boolean)
  return {
    ...(await carried(access, issue, issue.lines)),
    movement: 'toJobWork',
    dispatchFrom: sender && (await placeOf(access, sender.partyId)),
  }
}

export async function receiptConsignment(
  access: Access,
  receipt: JobReceipt,
): Promise<Consignment | null> {
  const goods = returnedGoods(receipt)
  if (receipt.status !== 'posted' || receipt.sale || !goods.length) return null
  const consignment = await carried(access, receipt, goods)
  if (!receipt.ownGoods) return { ...consignment, movement: 'backToPrincipal' }
  return {
    ...consignment,
    movement: 'fromJobWork',
    number: receipt.challanNo ?? receipt.number,
    date: receipt.challanDate ?? receipt.date,
  }
}
