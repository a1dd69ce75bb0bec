import { sum, toAmount } from '@textile/core/money'
import type { Figures } from '@textile/core/portal'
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
  Irn: z.string(),
  IrnDt: z.string(),
})

const tax = z.number().nullish()
const invoiceData = z.object({
  Irn: z.string(),
  AckNo: z.coerce.string(),
  ValDtls: z.object({ AssVal: z.number(), CgstVal: tax, SgstVal: tax, IgstVal: tax }),
})

const dataOf = (token: string): unknown => JSON.parse(String(decodeJwt(token).data))

/** Reads what the portal signed. Throws if it is not a signed QR, or its IRN is not its document's. */
export function readSigned(signedQr: string, signedInvoice: string | null): Registration {
  const qr = qrData.parse(dataOf(signedQr))
  const whole = signedInvoice ? invoiceData.parse(dataOf(signedInvoice)) : null
  const date = unslashed(qr.DocDt)
  if (
    qr.Irn !== irnHash(qr.SellerGstin, date, qr.DocTyp, qr.DocNo) ||
    (whole && whole.Irn !== qr.Irn)
  )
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
      gstin: qr.BuyerGstin,
      date,
      total: toAmount(qr.TotInvVal),
      ...(whole && {
        taxable: toAmount(AssVal ?? 0),
        tax: toAmount(sum([CgstVal, SgstVal, IgstVal])),
      }),
    },
  }
}

/** Whatever the portal states must equal ours. */
export function sameFigures(theirs: Figures, ours: Figures): boolean {
  return (Object.keys(theirs) as (keyof Figures)[]).every((key) => theirs[key] === ours[key])
}
