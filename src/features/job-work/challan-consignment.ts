import type { Consignment, Place } from '@textile/core/consignment'
import { returnedGoods } from '@textile/core/job-outcome'
import type { Challan, GoodsCopy, JobIssue, JobReceipt } from '@textile/core/job-work'
import { sum, toAmount } from '@textile/core/money'
import { letterheadOf } from '@textile/core/party'
import { sql } from 'drizzle-orm'
import type { Access } from '../../books/books'
import { companies } from '../../books/company-tables'
import { items, parties } from '../../books/master-tables'
import { readRows, referenced } from '../../books/record-store'
import { atOnce, selectRows } from '../../db/sql'
import { invoices } from '../invoices/invoices-tables'
import { continuedLot, sourcesOf } from './issue-rules'

type Goods = GoodsCopy & { itemId: string; qty: string; value: string }
type Load = Omit<Consignment, 'movement'>

/** Gives what any of these challans carries, with today's addresses and HSN codes, so that mending a PIN mends the challan. */
async function loader(
  { db, companyId }: Access,
  challans: Challan[],
  allGoods: Goods[],
): Promise<(challan: Challan, goods: Goods[]) => Load> {
  const [[company], mills, current] = await atOnce(
    selectRows(db, companies, sql`where id = ${companyId}`),
    readRows(
      db,
      parties,
      companyId,
      challans.map(({ partyId }) => partyId),
    ),
    readRows(
      db,
      items,
      companyId,
      allGoods.map(({ itemId }) => itemId),
    ),
  )
  return (challan, goods) => ({
    number: challan.number,
    date: challan.date,
    company: letterheadOf(company ?? challan.company),
    party: letterheadOf(mills.find(({ id }) => id === challan.partyId) ?? challan.party),
    total: toAmount(sum(goods.map(({ value }) => value))),
    lines: goods.map(({ itemId, itemName, hsn, qty, unit, gstRate, value }) => ({
      ...{ name: itemName, qty, unit, gstRate, value, isService: false },
      ...{ cgst: '0.00', sgst: '0.00', igst: '0.00' },
      hsn: current.find(({ id }) => id === itemId)?.hsn ?? hsn,
    })),
  })
}

/** The supplier or the other mill that the goods leave from, if not our own godown. */
async function senderOf(access: Access, issue: JobIssue): Promise<Place | undefined> {
  const sources = await sourcesOf(access, issue)
  const sender = issue.purchaseId
    ? await referenced(access, invoices, issue.purchaseId, 'purchaseId')
    : issue.lines.map((lot) => continuedLot(lot, sources)).find(Boolean)
  return sender && letterheadOf(await referenced(access, parties, sender.partyId, 'partyId'))
}

/** Null where the movement is not ours to cover. */
export async function issueConsignments(
  access: Access,
  issues: JobIssue[],
): Promise<(Consignment | null)[]> {
  const loadOf = await loader(
    access,
    issues,
    issues.flatMap(({ lines }) => lines),
  )
  return atOnce(
    ...issues.map(async (issue): Promise<Consignment | null> => {
      if (issue.status !== 'posted' || !issue.ownGoods || issue.isOpening) return null
      return {
        ...loadOf(issue, issue.lines),
        movement: 'toJobWork',
        dispatchFrom: await senderOf(access, issue),
      }
    }),
  )
}

export async function receiptConsignments(
  access: Access,
  receipts: JobReceipt[],
): Promise<(Consignment | null)[]> {
  const returned = receipts.map((receipt) => ({ receipt, goods: returnedGoods(receipt) }))
  const loadOf = await loader(
    access,
    receipts,
    returned.flatMap(({ goods }) => goods),
  )
  return returned.map(({ receipt, goods }) => {
    if (receipt.status !== 'posted' || receipt.sale || !goods.length) return null
    const load = loadOf(receipt, goods)
    if (!receipt.ownGoods) return { ...load, movement: 'backToPrincipal' }
    return {
      ...load,
      movement: 'fromJobWork',
      number: receipt.challanNo ?? receipt.number,
      date: receipt.challanDate ?? receipt.date,
    }
  })
}
