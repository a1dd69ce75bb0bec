import { createHash, generateKeyPairSync } from 'node:crypto'
import { indianClock } from '@textile/core/dates'
import { SignJWT } from 'jose'

export const websiteKeys = generateKeyPairSync('rsa', { modulusLength: 2048 })

/** What the e-invoice website gives for an upload file. It shares no code with the server. */
export function website(file, now, { issuer = 'NIC', key = websiteKeys.privateKey } = {}) {
  const sign = (data) =>
    new SignJWT({ data: JSON.stringify(data), iss: issuer })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(key)
  const replies = file.map(async (invoice, index) => {
    const { SellerDtls, BuyerDtls, DocDtls, ValDtls } = invoice
    const [, month, year] = DocDtls.Dt.split('/').map(Number)
    const first = month < 4 ? year - 1 : year
    const Irn = createHash('sha256')
      .update(`${SellerDtls.Gstin}${first}-${(first + 1) % 100}${DocDtls.Typ}${DocDtls.No}`)
      .digest('hex')
    const ack = { AckNo: 162610000000001 + index, AckDt: indianClock(now).replace('T', ' '), Irn }
    const qr = {
      SellerGstin: SellerDtls.Gstin,
      BuyerGstin: BuyerDtls.Gstin,
      DocNo: DocDtls.No,
      DocTyp: DocDtls.Typ,
      DocDt: DocDtls.Dt,
      TotInvVal: ValDtls.TotInvVal,
      Irn,
      IrnDt: ack.AckDt,
    }
    return {
      ...ack,
      Status: 'ACT',
      SignedInvoice: await sign({ ...ack, ...invoice }),
      SignedQRCode: await sign(qr),
    }
  })
  return Promise.all(replies)
}
