import { createHash, generateKeyPairSync, sign, X509Certificate } from 'node:crypto'
import { indianClock } from '@textile/core/dates'
import { SignJWT } from 'jose'
import { utils, write } from 'xlsx'

export const websiteKeys = generateKeyPairSync('rsa', { modulusLength: 2048 })

function der(tag, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)))
  const length = body.length < 128 ? [body.length] : [0x82, body.length >> 8, body.length & 255]
  return Buffer.concat([Buffer.from([tag, ...length]), body])
}

/** Self-signed, from May 2027 to May 2029. Node reads certificates, but makes none. */
function certificateOf({ publicKey, privateKey }) {
  const algorithm = der(0x30, der(6, Buffer.from('2a864886f70d01010b', 'hex')), der(5))
  const name = der(0x30, der(0x31, der(0x30, der(6, [0x55, 4, 3]), der(0x0c, 'Test portal'))))
  const validity = der(0x30, der(0x17, '270501060000Z'), der(0x17, '290501060000Z'))
  const key = publicKey.export({ type: 'spki', format: 'der' })
  const body = der(0x30, der(2, [1]), algorithm, name, validity, name, key)
  return new X509Certificate(
    der(0x30, body, algorithm, der(3, [0], sign('sha256', body, privateKey))),
  )
}

export const websiteCertificate = certificateOf(websiteKeys)
export const websiteKey = { pem: websiteCertificate.toString() }
const KID = createHash('sha1').update(websiteCertificate.raw).digest('hex').toUpperCase()

/** The website's Excel result for these replies. */
export function resultSheet(replies, bookType = 'xlsx') {
  const rows = [
    [
      'Sl. No',
      'IRN',
      'Ack No',
      'Ack Date',
      'Status',
      'Signed QR Code',
      'EWB No./ If Any Errors While Creating EWB.',
    ],
    ...replies.map(({ Irn, AckNo, AckDt, Status, SignedQRCode, EwbNo }, index) => [
      ...[index + 1, Irn, String(AckNo), AckDt, Status, SignedQRCode, EwbNo ?? ''],
    ]),
  ]
  return write(utils.book_new(utils.aoa_to_sheet(rows), 'Sheet1'), {
    type: 'buffer',
    bookType,
    bookSST: true,
  })
}

/** What the e-invoice website gives for an upload file. It shares no code with the server. */
export function website(
  file,
  now,
  { issuer = 'NIC', key = websiteKeys.privateKey, kid = KID } = {},
) {
  const signed = (data) =>
    new SignJWT({ data: JSON.stringify(data), iss: issuer })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(key)
  const replies = file.map(async (invoice, index) => {
    const { SellerDtls, BuyerDtls, DocDtls, ValDtls, ItemList } = invoice
    const { Gstin } = SellerDtls.Gstin === 'URP' ? BuyerDtls : SellerDtls
    const [, month, year] = DocDtls.Dt.split('/').map(Number)
    const first = month < 4 ? year - 1 : year
    const Irn = createHash('sha256')
      .update(`${Gstin}${first}-${(first + 1) % 100}${DocDtls.Typ}${DocDtls.No}`)
      .digest('hex')
    const ack = { AckNo: 162610000000001 + index, AckDt: indianClock(now).replace('T', ' '), Irn }
    const qr = {
      SellerGstin: SellerDtls.Gstin,
      BuyerGstin: BuyerDtls.Gstin,
      DocNo: DocDtls.No,
      DocTyp: DocDtls.Typ,
      DocDt: DocDtls.Dt,
      TotInvVal: ValDtls.TotInvVal,
      ItemCnt: ItemList.length,
      MainHsnCode: ItemList.toSorted((a, b) => b.AssAmt - a.AssAmt)[0].HsnCd,
      Irn,
      IrnDt: ack.AckDt,
    }
    return {
      ...ack,
      Status: 'ACT',
      SignedInvoice: await signed({ ...ack, ...invoice }),
      SignedQRCode: await signed(qr),
    }
  })
  return Promise.all(replies)
}
