import { suggestFromHsn } from '@textile/core/hsn'
import { itemInput, takesPriceBand, type ItemInput, type Unit } from '@textile/core/item'
import { assertOpeningCount } from '@textile/core/measure'
import {
  exact,
  formatQty,
  formatRate,
  formatRupees,
  sum,
  toAmount,
  toQty,
} from '@textile/core/money'
import { label, say } from '@textile/core/phrase'
import { withRules } from '@textile/core/refusal'
import { eq } from 'drizzle-orm'
import { items } from '../../books/master-tables'
import { createRecord } from '../../books/records'
import { itemKind } from '../items/items-service'
import { BadCell, readCode, readCount, readName, readNumber, readPercent, readUnit } from './cells'
import {
  indexBy,
  nameKey,
  refuseIfDifferent,
  refuseIfLocked,
  type FileRow,
  type Importer,
} from './importer'

const valueOf = (qty: string, rate: string): string => toAmount(exact(qty).times(rate))

/** A quantity or a rate may name its unit: "1,200 Mtr", "42/Mtr". */
function readMeasure(text: string, unit: Unit | null): string {
  const [, figure = text, named] = /^(.*\d) ?\/? ?([a-z]+\.?)$/i.exec(text) ?? []
  if (named && unit && readUnit(named) !== unit)
    throw new BadCell(say("This is not in the item's unit."))
  return readNumber(figure)
}

function costOf(row: FileRow, qty: string | null, unit: Unit | null): string | null {
  const cost = row.read('openingRate', (text) => readMeasure(text, unit))
  if (!qty || exact(qty).lte(0)) return cost
  const value = row.read('openingValue', readNumber)
  const rate = cost ?? (value && toQty(exact(value).div(qty)))
  if (!rate) return row.fault('openingRate', say('Opening stock needs its cost or its value.'))
  if (value && !exact(value).eq(valueOf(qty, rate)))
    row.note(
      say('At {{rate}} each, the stock is worth {{worth}}, not {{value}}.', {
        rate: formatRate(rate),
        worth: formatRupees(valueOf(qty, rate)),
        value: formatRupees(value),
      }),
    )
  return rate
}

const newItemInput = withRules(itemInput, (item) => assertOpeningCount(item, null))

function readItem(row: FileRow): ItemInput | null {
  const unit = row.read('unit', readUnit) ?? row.fault('unit', say('This is needed.'))
  const hsn = row.read('hsn', (text) => readCode(text).replaceAll('.', ''))
  const openingQty = row.read('openingQty', (text) => readMeasure(text, unit))
  return row.checked(newItemInput, {
    ...{ unit, hsn, openingQty },
    name: row.read('name', readName),
    gstRate: row.read('gstRate', readPercent),
    rate: row.read('rate', (text) => readMeasure(text, unit)),
    openingPieces: row.read('openingPieces', readCount),
    openingRate: costOf(row, openingQty, unit),
    isService: hsn?.startsWith('99'),
    priceBand: takesPriceBand(unit) && suggestFromHsn(hsn ?? '')?.priceBand,
  })
}

export const itemImporter: Importer = {
  fields: {
    name: {
      title: label('Item name'),
      also: 'item,name of item,stock item,product name,product,quality,quality name,name,particulars,description,नाम,નામ',
      needed: true,
    },
    hsn: { title: label('HSN code'), also: 'hsn,hsn/sac,hsn/sac code,hsn no,sac', needed: true },
    unit: { title: label('Unit'), also: 'units,uom,uqc,base unit', needed: true },
    gstRate: {
      title: label('GST rate'),
      also: 'gst,gst pct,tax rate,tax,igst,igst rate',
      needed: true,
    },
    rate: {
      title: label('Selling rate'),
      also: 'sale rate,sales rate,selling price,sale price,rate,price',
    },
    openingQty: {
      title: label('Opening quantity'),
      also: 'opening qty,op qty,opening stock,op stock,closing stock,closing qty,stock,quantity,qty',
    },
    openingPieces: {
      title: label('Pieces'),
      also: 'opening pieces,opening pcs,pcs,takas,taka,rolls',
    },
    openingRate: {
      title: label('Cost'),
      also: 'opening rate,op rate,cost rate,cost price,purchase rate,purchase price',
    },
    openingValue: {
      title: label('Opening value'),
      also: 'op value,stock value,closing value,value,amount',
      rare: true,
    },
  },

  async plan({ db, company }, rows) {
    const known = indexBy(
      await db.select().from(items).where(eq(items.companyId, company.id)),
      ({ name }) => nameKey(name),
    )
    const inFile = new Map<string, { row: FileRow; input: ItemInput }>()
    for (const row of rows) {
      const input = readItem(row)
      if (!input) continue
      const key = nameKey(input.name)
      const [inBooks, earlier] = [known.get(key)?.[0], inFile.get(key)]
      if (inBooks) {
        if (inBooks.openingQty !== input.openingQty || inBooks.openingRate !== input.openingRate)
          row.note(
            say('{{name}} is in the books with another opening stock, and stays as it is.', {
              name: inBooks.name,
            }),
          )
      } else if (earlier) refuseIfDifferent(row, input, earlier, 'name')
      else {
        if (exact(input.openingQty).gt(0)) refuseIfLocked(company, row, 'openingQty')
        inFile.set(key, { row, input })
      }
    }
    const added = [...inFile.values()]
    return {
      totals: [
        {
          title: label('Opening stock'),
          amount: toAmount(
            sum(added.map(({ input }) => valueOf(input.openingQty, input.openingRate))),
          ),
        },
      ],
      additions: added.map(({ row, input }) => ({
        row,
        shown: {
          title: input.name,
          detail: `HSN ${input.hsn} · ${input.gstRate}%`,
          figure: `${formatQty(input.openingQty)} ${input.unit} × ₹${formatRate(input.openingRate)}`,
        },
        enter: (books) => createRecord(books, itemKind, input),
      })),
    }
  },
}
