import { say, type Phrase } from '@textile/core/phrase'
import { invalid, type Refusal } from '@textile/core/refusal'
import { decodeJwt } from 'jose'

const MAX_RESULTS = 500

/** What a download holds for one document, before anything of it is checked. */
export interface RawResult {
  /** Empty if the QR is too damaged to tell. */
  number: string
  signedQr: string
  signedInvoice: string | null
  /** The unsigned fields beside the QR: its Ack number, status and e-way bill. */
  reply: Record<string, unknown>
}

export const badResult = (code: string, phrase: Phrase): Refusal => invalid(code, phrase, 'text')

export function orNull<Value>(read: () => Value): Value | null {
  try {
    return read()
  } catch {
    return null
  }
}

/** Finds the signed QRs in any text, since the website's downloads have no documented layout. */
export function resultsIn(text: string): RawResult[] {
  const tokens = new Set<string>()
  for (const [token] of text.matchAll(/(?<![\w.-])eyJ[\w.-]*/g))
    if (token.includes('.') && tokens.add(token).size > 2 * MAX_RESULTS)
      throw badResult(
        'tooMany',
        say('Take in at most {{max}} results at a time.', { max: MAX_RESULTS }),
      )
  const signed = [...tokens].map((token) => ({
    token,
    data: orNull(() => JSON.parse(String(decodeJwt(token).data))),
  }))
  const replies = (text.match(/\{(?=[^{}]*"SignedQRCode")[^{}]*\}/g) ?? [])
    .slice(0, 2 * MAX_RESULTS)
    .map((flat) => orNull(() => JSON.parse(flat)))

  const results = signed
    .filter(({ data }) => !data?.ValDtls)
    .map(({ token, data }) => ({
      number: String(data?.DocNo ?? '').slice(0, 30),
      signedQr: token,
      signedInvoice:
        signed.find((other) => other.data?.ValDtls && other.data.Irn === data?.Irn)?.token ?? null,
      // A zip can hold both the JSON and the spreadsheet.
      reply: Object.fromEntries(
        replies
          .filter((each) => each?.SignedQRCode === token)
          .flatMap((each) => Object.entries(each).filter(([, value]) => value)),
      ),
    }))
  if (results.length) return results
  throw badResult(
    'noResult',
    say("No signed QR was found. Use the portal's signed JSON, or paste the whole text of the QR."),
  )
}
