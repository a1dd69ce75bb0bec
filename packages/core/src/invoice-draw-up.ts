import type { Company } from './company'
import { addDays } from './dates'
import type {
  Invoice,
  InvoiceInput,
  InvoiceLine,
  InvoiceLineInput,
  ItemCopy,
  PortalFacts,
} from './invoice'
import { calculateInvoice, isZeroRated, placeOfSupplyOf } from './invoice-tax'
import type { ItemInput } from './item'
import { assertCounts, countFault } from './measure'
import { letterheadOf, type PartyInput } from './party'
import { say } from './phrase'
import { invalid } from './refusal'
import type { DatedFigure } from './statutory'

/** What a bill is drawn up from, besides what was typed. */
export interface InvoiceContext {
  company: Company
  party: PartyInput
  itemOf(itemId: string): ItemInput | undefined
  /** The document as it stood, when this is an edit. */
  before: Invoice | null
  /** The bill that a note corrects. */
  bill: Invoice | null
  ownFigures?: DatedFigure[]
  newLineId(): string
}

/** Everything about a bill that follows from its input; the server adds its id, number and balance. */
export type DrawnInvoice = Omit<
  Invoice,
  keyof PortalFacts | 'id' | 'companyId' | 'version' | 'number' | 'enteredAt' | 'balanceDue'
>

type LineCopy = ItemCopy & Pick<InvoiceLine, 'gstRate' | 'againstLineId'>

const copyOf = ({
  itemName,
  hsn,
  unit,
  isService,
  priceBand,
  accountId,
  gstRate,
}: ItemCopy & { gstRate: string }): LineCopy => ({
  itemName,
  hsn,
  unit,
  isService,
  priceBand,
  accountId,
  gstRate,
  againstLineId: null,
})

function lineCopy(
  line: InvoiceLineInput,
  index: number,
  { itemOf, before, bill }: InvoiceContext,
): LineCopy {
  const field = `lines.${index}.itemId`
  if (bill) {
    const billed = bill.lines.find(
      ({ id, itemId }) =>
        itemId === line.itemId && (!line.againstLineId || id === line.againstLineId),
    )
    if (!billed) throw invalid('notOnBill', say('This item is not on the bill.'), field)
    // A note corrects at the rate that the bill charged, whatever its own price.
    return { ...copyOf(billed), priceBand: false, againstLineId: billed.id }
  }
  const posted =
    before?.status === 'posted' &&
    before.lines.find(({ id, itemId }) => id === line.id && itemId === line.itemId)
  if (posted) return copyOf(posted)
  const item = itemOf(line.itemId)
  if (!item)
    throw invalid(
      'unknownRecord',
      say("This is not in the company's books. Choose it again."),
      field,
    )
  return copyOf({ ...item, itemName: item.name })
}

export const partyCopy = (party: PartyInput): Invoice['party'] => ({
  ...letterheadOf(party),
  registration: party.registration,
  ...(party.registration === 'overseas' && party.country && { country: party.country }),
})

type Terms = Pick<
  Invoice,
  'company' | 'party' | 'placeOfSupply' | 'withoutPayment' | 'sezNotAuthorised' | 'reverseCharge'
>

function termsOf(input: InvoiceInput, context: InvoiceContext): Terms {
  const { before, bill } = context
  if (bill) {
    const { company, party, placeOfSupply, withoutPayment, sezNotAuthorised, reverseCharge } = bill
    return { company, party, placeOfSupply, withoutPayment, sezNotAuthorised, reverseCharge }
  }
  const posted = before?.status === 'posted' && !input.refreshParty ? before : null
  const company = posted?.company ?? letterheadOf(context.company)
  const party = posted?.partyId === input.partyId ? posted.party : partyCopy(context.party)
  const withoutPayment =
    input.withoutPayment && input.kind === 'sale' && isZeroRated(party.registration)
  const { kind, reverseCharge } = input
  const sezNotAuthorised = input.sezNotAuthorised && kind === 'sale' && party.registration === 'sez'
  if (sezNotAuthorised && withoutPayment)
    throw invalid(
      'mustBearTax',
      say('A letter of undertaking covers only authorised operations.'),
      'withoutPayment',
    )
  if (reverseCharge && !company.gstin) {
    throw invalid(
      'unregistered',
      say('Reverse charge needs the company to have a GSTIN.'),
      'reverseCharge',
    )
  }
  // A place of supply that merely followed the party goes on following it.
  const followed =
    before &&
    input.placeOfSupply === before.placeOfSupply &&
    before.placeOfSupply === placeOfSupplyOf({ ...before, placeOfSupply: null })
  const placeOfSupply = placeOfSupplyOf({
    kind,
    company,
    party,
    withoutPayment,
    reverseCharge,
    placeOfSupply: followed ? null : input.placeOfSupply,
  })
  return { company, party, placeOfSupply, withoutPayment, sezNotAuthorised, reverseCharge }
}

/** The phone's review and the server's posting both come from here, so they cannot differ. */
export function drawUpInvoice(input: InvoiceInput, context: InvoiceContext): DrawnInvoice {
  const { party, bill } = context
  const { refreshParty: _asked, ...typed } = input
  const terms = termsOf(input, context)
  const usedIds = new Set<string>()
  const copied = input.lines.map((line, index) => {
    const id = line.id && !usedIds.has(line.id) ? line.id : context.newLineId()
    usedIds.add(id)
    return {
      ...line,
      ...lineCopy(line, index, context),
      id,
      pieces: line.takas.length || line.pieces,
    }
  })
  // What was billed in parts can be taken back in parts.
  const miscounted = new Set(bill?.lines.filter(countFault).map(({ id }) => id))
  assertCounts(
    copied,
    (line) => (miscounted.has(line.againstLineId ?? '') ? undefined : line),
    context.before?.status === 'posted' ? context.before.lines : [],
  )
  const figures = calculateInvoice({
    ...input,
    ...terms,
    lines: copied,
    ownFigures: context.ownFigures,
  })
  const creditDays = input.creditDays ?? party.creditDays
  const usualBroker = input.brokerId === undefined ? party.brokerId : input.brokerId
  return {
    ...typed,
    ...terms,
    ...figures,
    lines: figures.lines.map((line, index) => ({
      ...(copied[index] as (typeof copied)[number]),
      ...line,
    })),
    ...(input.kind === 'sale' && { supplierNo: null, supplierDate: null }),
    brokerId: bill ? bill.brokerId : usualBroker,
    orderId: bill ? null : input.orderId,
    noCredit: (bill ?? input).noCredit,
    goodsReturned: input.type === 'creditNote' && input.goodsReturned,
    against: bill?.number
      ? { number: bill.supplierNo ?? bill.number, date: bill.supplierDate ?? bill.date }
      : null,
    creditDays,
    dueDate: addDays(input.supplierDate ?? input.date, creditDays),
    cancelReason: null,
  }
}
