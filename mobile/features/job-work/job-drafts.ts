import { today } from '@textile/core/dates'
import { isCounted, isPieceUnit, type Item, type Unit } from '@textile/core/item'
import { workedLine } from '@textile/core/job-outcome'
import type {
  Grade,
  JobIssueInput,
  JobReceipt,
  LineOutcome,
  LotView,
  ReceiptLine,
  ReceiptLineInput,
} from '@textile/core/job-work'
import { exact, plain, sum, typed } from '@textile/core/money'
import { BLANK_MEASURE } from '@/components/document/measure-draft'
import { NOT_OFFERED } from '@/components/document/offered'
import { draftOf } from '@/lib/form'
import { dotted } from '@/lib/i18n'
import { newId } from '@/lib/new-id'
import type { RecordForm } from '@/lib/record-form'
import { BLANK_TRANSPORT } from '../invoices/invoice-draft'

const FIGURE = /^(qty|rate|cut|fold|weightKg|consumptionPer100)$|(Qty|Pct|Rate)$/

/** A draft whose figures read as they would be typed: "12.5", not "12.500". */
export function typedDraft<Draft extends object>(blank: Draft, values?: object | null): Draft {
  const entries = Object.entries(draftOf(blank, values)).map(([key, value]: [string, unknown]) => [
    key,
    FIGURE.test(key) && typeof value === 'string' && value ? plain(typed(value)) : value,
  ])
  return Object.fromEntries(entries) as Draft
}

export const BLANK_TERMS = {
  jobRate: '',
  chargeOn: 'output',
  allowedShrinkagePct: '',
  consumptionPer100: '',
  wastePct: '',
}
const BLANK_LOT = {
  ...{ id: '', itemId: '', qty: '', rate: '', millLotNo: '', declaredQty: '' },
  ...{ fromLotId: '', fromReceiptLineId: '', reprocessOfLotId: '' },
  ...BLANK_MEASURE,
  ...BLANK_TERMS,
  offered: NOT_OFFERED,
}
const BLANK_CHALLAN = { partyId: '', date: '', challanNo: '', remarks: '', ...BLANK_TRANSPORT }
const BLANK_ISSUE = {
  ...BLANK_CHALLAN,
  process: '',
  ownGoods: true,
  isOpening: false,
  purchaseId: '',
  weaver: '',
  lines: [BLANK_LOT],
}
export type IssueDraft = typeof BLANK_ISSUE
export type IssueForm = RecordForm<IssueDraft, JobIssueInput>

/** A saved lot has its terms, and one sent back to be done again is free. Any other follows its mill. */
export function lotDraft(values?: object): typeof BLANK_LOT {
  const lot = typedDraft(BLANK_LOT, values)
  const to = lot.id || lot.reprocessOfLotId ? null : ''
  return { ...lot, offered: { itemId: lot.itemId, to, values: {} } }
}

export function issueDraft(values: object): IssueDraft {
  const draft = draftOf({ ...BLANK_ISSUE, date: today() }, values)
  return { ...draft, lines: draft.lines.map((lot) => lotDraft(lot)) }
}

const BLANK_OUTPUT = {
  itemId: '',
  qty: '',
  grade: 'fresh' as Grade,
  rate: '',
  pieces: '',
  takas: [] as string[],
}
const BLANK_LINE = {
  ...{
    id: '',
    issueLineId: '',
    clearedQty: '',
    unprocessedQty: '',
    unprocessedPieces: '',
    writtenOffQty: '',
    weightKg: '',
  },
  takaNos: [] as number[],
  outputs: [BLANK_OUTPUT],
}
const BLANK_RECEIPT = { ...BLANK_CHALLAN, challanDate: '', lines: [] as LineDraft[] }
export type LineDraft = typeof BLANK_LINE
export type ReceiptDraft = typeof BLANK_RECEIPT

/** An output starts as whatever this quality last came back as. A process house returns the same quality. */
export function outputDraft(lot: LotView, grade: Grade): typeof BLANK_OUTPUT {
  const usual = lot.usualOutputs.find((output) => output.grade === grade)
  const same = !lot.ownGoods || lot.reprocessOfLotId ? lot.itemId : ''
  return typedDraft(BLANK_OUTPUT, { itemId: same, ...usual, grade })
}

export const lineFor = (lot: LotView): LineDraft => ({
  ...BLANK_LINE,
  issueLineId: lot.id,
  outputs: [outputDraft(lot, 'fresh')],
})

export function receiptDraft(values: Partial<JobReceipt>): ReceiptDraft {
  return {
    ...draftOf({ ...BLANK_RECEIPT, date: today() }, values),
    lines: (values.lines ?? []).map((line) => ({
      ...typedDraft(BLANK_LINE, line),
      outputs: line.outputs.length
        ? line.outputs.map((output) => typedDraft(BLANK_OUTPUT, output))
        : [BLANK_OUTPUT],
    })),
  }
}

/** A line that only returns grey or writes it off leaves its outputs blank. */
export function receiptInputOf(draft: ReceiptDraft): ReceiptDraft {
  const isBlank = ({ clearedQty, outputs }: LineDraft): boolean =>
    exact(typed(clearedQty)).isZero() && outputs.every(({ qty }) => !qty)
  return {
    ...draft,
    lines: draft.lines.map((line) => (isBlank(line) ? { ...line, outputs: [] } : line)),
  }
}

export function liveOutcome(
  lot: LotView,
  line: LineDraft,
  unitOf: (itemId: string) => Unit | undefined,
  saved: ReceiptLine | undefined,
): LineOutcome {
  return workedLine(
    lot,
    {
      clearedQty: line.clearedQty ? typed(line.clearedQty) : null,
      weightKg: typed(line.weightKg),
      outputs: line.outputs.map(({ itemId, qty, pieces }) => ({
        qty: typed(qty),
        unit: unitOf(itemId) ?? lot.unit,
        pieces: Number(typed(pieces)),
      })),
    },
    saved,
  )
}

/** A receipt's goods as they look while it waits for a connection. */
export function queuedGoods(
  entered: ReceiptLineInput[],
  pending: LotView[],
  items: Item[],
  saved: ReceiptLine[],
): object {
  const lots = pending.filter(({ id }) => entered.some(({ issueLineId }) => issueLineId === id))
  const lines = entered.map((line) => {
    const lot = lots.find(({ id }) => id === line.issueLineId)
    if (!lot) return line
    const outputs = line.outputs.map((output) => {
      const item = items.find(({ id }) => id === output.itemId)
      return { ...output, itemName: item?.name, unit: item?.unit ?? lot.unit }
    })
    return {
      ...line,
      id: line.id ?? newId(),
      outputs,
      ...workedLine(
        lot,
        { ...line, outputs },
        saved.find(({ id }) => id === line.id),
      ),
    }
  })
  return { lots, lines, itemNames: dotted(...new Set(lots.map(({ itemName }) => itemName))) }
}

/** The figures that follow from ticked takas, each with its finished length. A fold shortens the grey. */
export function tickedTotals(
  lot: LotView,
  ticked: Map<number, string>,
  outputUnit: Unit,
): { takaNos: number[]; clearedQty: string; takas: string[]; qty: string } {
  const takaNos = [...ticked.keys()].sort((a, b) => a - b)
  const takas = takaNos.map((no) => typed(ticked.get(no))).filter((length) => exact(length).gt(0))
  const grey = sum(takaNos.map((no) => lot.takas[no - 1]))
    .times(lot.fold ?? 100)
    .div(100)
  // Boxes or sets are not told by the takas, so their count is typed.
  const made = isCounted(outputUnit)
    ? exact(isPieceUnit(outputUnit) ? takaNos.length : 0)
    : sum(takas)
  return {
    takaNos,
    takas,
    clearedQty: takaNos.length
      ? plain(isPieceUnit(lot.unit) ? takaNos.length : grey.toDecimalPlaces(3))
      : '',
    qty: made.isZero() ? '' : plain(made),
  }
}
