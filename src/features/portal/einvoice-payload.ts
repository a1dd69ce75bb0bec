import type { Place } from '@textile/core/consignment'
import type { Day } from '@textile/core/dates'
import type { Invoice, InvoiceLine } from '@textile/core/invoice'
import { irnBar, RULES_OF_2027 } from '@textile/core/irn-rules'
import { assessable, taxOf } from '@textile/core/invoice-tax'
import { PORTAL_UNITS } from '@textile/core/item'
import { exact, toAmount } from '@textile/core/money'
import { say } from '@textile/core/phrase'
import type { Figures } from '@textile/core/portal-figures'
import { invalid } from '@textile/core/refusal'
import { OVERSEAS } from '@textile/core/states'
import { countryCode } from './country-codes'
import { assertAddress, irnHash, slashed, tidy, tidyOrOmit } from './portal-format'

const DOC_TYPES = { invoice: 'INV', creditNote: 'CRN', debitNote: 'DBN' }

export function expectedIrn({ company, date, type, number }: Invoice): string {
  return irnHash(company.gstin ?? '', date, DOC_TYPES[type], number ?? '')
}

export function invoiceFigures(invoice: Invoice): Figures {
  const { party, date, total, placeOfSupply, lines } = invoice
  return {
    gstin: party.gstin ?? 'URP',
    date,
    total,
    taxable: assessable(invoice),
    tax: taxOf(invoice),
    placeOfSupply,
    goods: lines.map((line) => ({
      hsn: line.hsn,
      qty: line.qty,
      unit: PORTAL_UNITS[line.unit],
      value: assessable(line),
    })),
  }
}

/** Names what the portal would refuse, before anything is sent. */
export function assertRegistrable(invoice: Invoice, today: Day): void {
  const { company, party, shipTo, lines } = invoice
  const bar = irnBar(invoice)
  if (bar) throw invalid('noIrn', bar.phrase, bar.field)
  if (invoice.date > today)
    throw invalid('portalNeeds', say('The portal takes no document dated after today.'), 'date')
  if (party.gstin === company.gstin)
    throw invalid('portalNeeds', say("The buyer's GSTIN is the company's own."), 'party.gstin')
  assertAddress(company, 'company')
  assertAddress(party.registration === 'overseas' ? { ...party, pin: '999999' } : party, 'party')
  if (invoice.kind === 'purchase') {
    if (party.registration === 'overseas' && !countryCode(party.country)) {
      const phrase = say('The portal needs the country of {{name}}, like Italy or IT.', {
        name: party.name,
      })
      throw invalid('portalNeeds', phrase, 'party.country')
    }
  } else if (shipTo) assertAddress(shipTo, 'shipTo')
  // The IRN locks the address, so without the port these goods could never get their e-way bill.
  else if (
    invoice.type === 'invoice' &&
    party.registration === 'overseas' &&
    lines.some(({ isService }) => !isService)
  )
    throw invalid(
      'portalNeeds',
      say('An e-way bill runs within India. Put the port on the bill as its ship-to address.'),
      'shipTo',
    )
  lines.forEach(({ hsn, itemName: name, isService }, index) => {
    const field = `lines.${index}.hsn`
    if (hsn.length < 6) {
      const phrase = say('An e-invoice needs an HSN code of 6 or 8 digits for {{name}}.', { name })
      throw invalid('portalNeeds', phrase, field)
    }
    if (hsn.startsWith('99') !== isService) {
      const phrase = say(
        'Check the code of {{name}}: services, and only services, start with 99.',
        { name },
      )
      throw invalid('portalNeeds', phrase, field)
    }
  })
}

function firmOf(firm: Place): Record<string, unknown> {
  const address = tidy(firm.address, 200)
  const wrap = address.length > 100 ? Math.max(address.lastIndexOf(' ', 97), 60) : 100
  return {
    Gstin: firm.gstin ?? 'URP',
    LglNm: tidy(firm.name, 100),
    Addr1: tidy(address, wrap),
    Addr2: tidyOrOmit(address.slice(wrap), 100),
    Loc: tidy(firm.city, 50),
    Pin: firm.stateCode === OVERSEAS ? 999999 : Number(firm.pin),
    Stcd: firm.stateCode,
  }
}

function dispatchOf(place: Place): object {
  const { Gstin: _none, LglNm: Nm, ...address } = firmOf(place)
  return { Nm, ...address }
}

function itemOf(line: InvoiceLine, index: number, reverseCharge: boolean): object {
  const value = exact(assessable(line))
  // The portal taxes price less discount and has no place for taxed freight, which raises the price.
  const price = value.div(line.qty).times(1000).ceil().div(1000)
  const billed = exact(toAmount(exact(line.rate).times(line.qty)))
  const [unitPrice, gross] = billed.gte(value)
    ? [exact(line.rate), billed]
    : [price, exact(toAmount(price.times(line.qty)))]
  return {
    SlNo: String(index + 1),
    PrdDesc: tidyOrOmit(line.itemName, 300),
    IsServc: line.isService ? 'Y' : 'N',
    HsnCd: line.hsn,
    Qty: Number(line.qty),
    Unit: PORTAL_UNITS[line.unit],
    UnitPrice: unitPrice.toNumber(),
    TotAmt: gross.toNumber(),
    Discount: gross.minus(value).toNumber(),
    AssAmt: value.toNumber(),
    GstRt: Number(line.gstRate),
    IgstAmt: Number(line.igst),
    CgstAmt: Number(line.cgst),
    SgstAmt: Number(line.sgst),
    TotItemVal: value.plus(reverseCharge ? 0 : taxOf(line)).toNumber(),
  }
}

function supplyType({ kind, date, party, withoutPayment, sezNotAuthorised }: Invoice): string {
  const abroad = party.registration === 'overseas'
  if (kind === 'purchase') return abroad ? 'RCMIMP' : 'RCMDOM'
  if (abroad) return withoutPayment ? 'EXPWOP' : 'EXPWP'
  if (party.registration !== 'sez') return 'B2B'
  if (withoutPayment) return 'SEZWOP'
  if (date < RULES_OF_2027) return 'SEZWP'
  return sezNotAuthorised ? 'SEZWPNA' : 'SEZWPA'
}

/** What an e-invoice says beyond its own document. */
export interface PayloadContext {
  version: string
  dispatchFrom: Place | null
  /** A note's bill, by our own number. */
  against: { number: string | null; date: Day } | null
}

/** Who sells to whom, and where the goods go. On a self-invoice we are the buyer. */
function partiesOf(invoice: Invoice, dispatchFrom: Place | null): object {
  const { kind, company, party, shipTo, placeOfSupply: Pos } = invoice
  if (kind === 'purchase')
    return { SellerDtls: firmOf(party), BuyerDtls: { ...firmOf(company), Pos } }
  const toOwnPlace = party.gstin && shipTo?.gstin === party.gstin
  return {
    SellerDtls: firmOf(company),
    BuyerDtls: { ...firmOf(party), Pos },
    DispDtls: dispatchFrom ? dispatchOf(dispatchFrom) : undefined,
    ShipDtls: shipTo ? { ...firmOf(shipTo), ...(toOwnPlace && { Gstin: undefined }) } : undefined,
  }
}

/** The INV-01 document. Every figure is one that the books hold. */
export function einvoicePayload(
  invoice: Invoice,
  { version, dispatchFrom, against }: PayloadContext,
): object {
  const { party, reverseCharge } = invoice
  const SupTyp = supplyType(invoice)
  const OrgCntry = SupTyp === 'RCMIMP' ? countryCode(party.country) : undefined
  return {
    Version: version,
    TranDtls: { TaxSch: 'GST', SupTyp, RegRev: reverseCharge ? 'Y' : 'N' },
    DocDtls: {
      Typ: DOC_TYPES[invoice.type],
      No: invoice.number?.toUpperCase(),
      Dt: slashed(invoice.date),
    },
    ...partiesOf(invoice, dispatchFrom),
    ItemList: invoice.lines.map((line, index) => ({
      ...itemOf(line, index, reverseCharge),
      OrgCntry,
    })),
    ValDtls: {
      AssVal: Number(assessable(invoice)),
      CgstVal: Number(invoice.cgst),
      SgstVal: Number(invoice.sgst),
      IgstVal: Number(invoice.igst),
      RndOffAmt: Number(invoice.roundOff),
      TotInvVal: Number(invoice.total),
    },
    RefDtls: against
      ? { PrecDocDtls: [{ InvNo: against.number?.toUpperCase(), InvDt: slashed(against.date) }] }
      : undefined,
  }
}
