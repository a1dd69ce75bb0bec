import type { Day } from './dates'
import { exact, sum, type Exact } from './money'

/** A line as the portal holds it. `unit` is the portal's code. */
export interface PortalGoods {
  hsn: string
  qty: string
  unit: string
  value: string
}

/** What decides whether the portal's document is ours. */
export interface Figures {
  /** The other party's. */
  gstin: string
  date: Day
  total: string
  /** A signed QR holds none of these four. */
  taxable?: string
  tax?: string
  placeOfSupply?: string
  goods?: PortalGoods[]
  /** All that a signed QR says of the goods. */
  lineCount?: number
  mainHsn?: string
}

const PLAIN = ['gstin', 'date', 'total', 'taxable', 'tax', 'placeOfSupply'] as const

/** In any order. The e-way portal drops a code's leading zero, and may drop a quantity's third decimal. */
export function sameGoods(theirs: PortalGoods[], ours: PortalGoods[]): boolean {
  const listed = (goods: PortalGoods[]): string =>
    goods
      .map(({ hsn, qty, unit, value }) => [Number(hsn), exact(qty).toFixed(2), unit, exact(value)])
      .sort()
      .join('\n')
  return listed(theirs) === listed(ours)
}

/** The main code is that of the largest line, or of the largest sum of lines: portals differ. */
function isMain(hsn: string, goods: PortalGoods[]): boolean {
  const under = (each: string): PortalGoods[] => goods.filter((line) => line.hsn === each)
  const worth = (each: string): Exact => sum(under(each).map(({ value }) => value))
  return (
    under(hsn).some((line) => goods.every(({ value }) => exact(value).lte(line.value))) ||
    (under(hsn).length > 0 &&
      [...new Set(goods.map((line) => line.hsn))].every((each) => worth(each).lte(worth(hsn))))
  )
}

/** Whatever both sides state must be equal. */
export function sameFigures(theirs: Figures, ours: Figures): boolean {
  if (PLAIN.some((key) => theirs[key] && ours[key] && theirs[key] !== ours[key])) return false
  if (!ours.goods) return true
  if (theirs.goods) return sameGoods(theirs.goods, ours.goods)
  const { lineCount, mainHsn } = theirs
  return (
    (!lineCount || lineCount === ours.goods.length) && (!mainHsn || isMain(mainHsn, ours.goods))
  )
}
