import type { PortalTax } from '@textile/core/gst-return'
import { eachHead } from '@textile/core/gst-set-off'
import type { Taxes } from '@textile/core/invoice'
import { fixed, sum, toAmount, type Figure } from '@textile/core/money'
import type { Figures } from './supplies'

/** The portal's files take numbers. Two decimals below 10¹³ come through a double unchanged. */
export const asNumber = (value: Figure): number => Number(fixed(value, 2))

export const portalTax = ({ igst, cgst, sgst }: Taxes): Required<PortalTax> => ({
  iamt: asNumber(igst),
  camt: asNumber(cgst),
  samt: asNumber(sgst),
  csamt: 0,
})

export const totalOf = (parts: Figures[]): Figures => ({
  taxable: toAmount(sum(parts.map((part) => part.taxable))),
  ...eachHead((head) => sum(parts.map((part) => part[head]))),
})

export type Group<Row> = [Row, ...Row[]]

/** Groups in the order in which they first appear. */
export function groupsOf<Row>(all: Row[], keyOf: (row: Row) => unknown): Group<Row>[] {
  const groups = new Map<unknown, Group<Row>>()
  for (const row of all) {
    const group = groups.get(keyOf(row))
    if (group) group.push(row)
    else groups.set(keyOf(row), [row])
  }
  return [...groups.values()]
}
