import { sum, toAmount, toQty } from '@textile/core/money'
import type { Figures } from '@textile/core/portal-figures'
import { decodeJwt } from 'jose'
import { z } from 'zod'
import { irnHash, portalMoment, unslashed } from './portal-format'

export const STAND_IN_ISSUER = 'Stand-in portal'

/** An IRN as the portal holds it. */
export interface Registration {
  irn: string
  ackNo: string | null
  ackDate: string
  signedQr: string
  signedInvoice: string | null
  cancelled: boolean
  /** From the stand-in or a sandbox. */
  test: boolean
  number: string
  figures: Figures
}

const qrData = z.object({
  SellerGstin: z.string(),
  BuyerGstin: z.string(),
  DocNo: z.string(),
  DocTyp: z.string(),
  DocDt: z.string().regex(/^\d\d\/\d\d\/\d{4}$/),
  TotInvVal: z.coerce.number(),
  ItemCnt: z.coerce.number().nullish(),
  MainHsnCode: z.coerce.string().nullish(),
  Irn: z.string(),
  IrnDt: z.string(),
})

const tax = z.number().nullish()
const invoiceData = z.object({
  Irn: z.string(),
  AckNo: z.coerce.string(),
  BuyerDtls: z.object({ Pos: z.coerce.string() }),
  ItemList: z.array(
    z.object({
      HsnCd: z.coerce.string(),
      Qty: z.number().nullish(),
      Unit: z.string().nullish(),
      AssAmt: z.number(),
    }),
  ),
  ValDtls: z.object({ AssVal: z.number(), CgstVal: tax, SgstVal: tax, IgstVal: tax }),
})

const dataOf = (token: string): unknown => JSON.parse(String(decodeJwt(token).data))

/** The document that a QR is for, in the form of `irnHash`. A self-invoice is its buyer's. */
export function signedDocument(signedQr: string): string {
  const { SellerGstin, BuyerGstin, DocDt, DocTyp, DocNo } = qrData.parse(dataOf(signedQr))
  return irnHash(SellerGstin === 'URP' ? BuyerGstin : SellerGstin, unslashed(DocDt), DocTyp, DocNo)
}

/** Reads what the portal signed. Throws if it is not a signed QR, or its IRN is not its document's. */
export function readSigned(signedQr: string, signedInvoice: string | null): Registration {
  const qr = qrData.parse(dataOf(signedQr))
  const whole = signedInvoice ? invoiceData.parse(dataOf(signedInvoice)) : null
  const date = unslashed(qr.DocDt)
  const isSelfInvoice = qr.SellerGstin === 'URP'
  // What the portal hashes for a self-invoice is not published, so its IRN is taken as signed.
  if ((!isSelfInvoice && qr.Irn !== signedDocument(signedQr)) || (whole && whole.Irn !== qr.Irn))
    throw new Error('The IRN does not belong to the signed document')
  const issuer = decodeJwt(signedQr).iss ?? ''
  const { AssVal, CgstVal, SgstVal, IgstVal } = whole?.ValDtls ?? {}
  return {
    irn: qr.Irn,
    ackNo: whole?.AckNo ?? null,
    ackDate: portalMoment(qr.IrnDt),
    signedQr,
    signedInvoice,
    cancelled: false,
    test: issuer === STAND_IN_ISSUER || /sandbox/i.test(issuer),
    number: qr.DocNo,
    figures: {
      gstin: isSelfInvoice ? 'URP' : qr.BuyerGstin,
      date,
      total: toAmount(qr.TotInvVal),
      lineCount: qr.ItemCnt ?? undefined,
      mainHsn: qr.MainHsnCode ?? undefined,
      ...(whole && {
        taxable: toAmount(AssVal ?? 0),
        tax: toAmount(sum([CgstVal, SgstVal, IgstVal])),
        placeOfSupply: whole.BuyerDtls.Pos.padStart(2, '0'),
        goods: whole.ItemList.map(({ HsnCd, Qty, Unit, AssAmt }) => ({
          hsn: HsnCd,
          qty: toQty(Qty ?? 0),
          unit: Unit ?? '',
          value: toAmount(AssAmt),
        })),
      }),
    },
  }
}
