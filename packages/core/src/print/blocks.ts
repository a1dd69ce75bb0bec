import qrcode from 'qrcode-generator'
import { ToWords } from 'to-words/en-IN'
import { toAmount, type Figure } from '../money'
import type { Letterhead } from '../party'
import { stateName } from '../states'
import { html, isBlank, type Content, type Html } from './html'

/** A label and its value. One with a blank value is left out. */
export type Fact = [label: string, value: Content]

const given = (all: Fact[]): Fact[] => all.filter(([, value]) => !isBlank(value))

function addressOf({ address, city, pin }: Letterhead): string {
  return [address, [city, pin].filter(Boolean).join(' ')].filter(Boolean).join(', ')
}

function identity(firm: Letterhead, more: Fact[]): Html {
  const ids = given([
    ['GSTIN', firm.gstin && html`<b>${firm.gstin}</b>`],
    ['State', stateName(firm.stateCode)],
    ['Phone', firm.phone],
    ...more,
  ])
  return html`<p class="typed">${addressOf(firm)}</p>
    <p class="ids">
      ${ids.map(([name, value]) => html`<span><span class="soft">${name}</span> ${value}</span>`)}
    </p>`
}

export interface Heading {
  title: string
  /** Under the title: the copy's name, or a report's period. */
  subtitle?: Content
  /** The firm's Udyam number. */
  msmeNo?: string | null
}

/** The issuing firm and the document's title. A bare name serves for "All companies". */
export function letterhead(firm: Letterhead | string, { title, subtitle, msmeNo }: Heading): Html {
  const name = typeof firm === 'string' ? firm : firm.name
  return html`<header class="letterhead">
    <div class="firm">
      <h1 class="${name.length > 34 && 'long'}">${name}</h1>
      ${typeof firm !== 'string' && identity(firm, [['Udyam', msmeNo]])}
    </div>
    <div class="kind">
      <p class="title">${title}</p>
      <p class="soft">${subtitle}</p>
    </div>
  </header>`
}

/** Content under a small heading; nothing when the content is blank. */
export function section(heading: string, content: Content): Content {
  if (isBlank(content)) return null
  const body = typeof content === 'string' ? html`<p class="typed">${content}</p>` : content
  return html`<div>
    <h2>${heading}</h2>
    ${body}
  </div>`
}

export function partyBox(heading: string, party: Letterhead, more: Fact[] = []): Content {
  return section(heading, [html`<p class="name">${party.name}</p>`, identity(party, more)])
}

const pair = ([name, value]: Fact): Html =>
  html`<dt>${name}</dt>
    <dd>${value}</dd>`

/** Facts one under another. */
export function facts(all: Fact[]): Content {
  const shown = given(all)
  return shown.length > 0 && html`<dl class="facts">${shown.map(pair)}</dl>`
}

/** Facts side by side in a ruled band, such as transport details. */
export function factStrip(all: Fact[]): Content {
  const cells = given(all).map((fact) => html`<div>${pair(fact)}</div>`)
  return cells.length > 0 && html`<dl class="strip">${cells}</dl>`
}

/** Ruled boxes of equal width in a row. Blank ones are left out. */
export function boxes(...parts: Content[]): Content {
  const cells = parts.filter((part) => !isBlank(part)).map((part) => html`<div>${part}</div>`)
  return cells.length > 0 && html`<div class="boxes">${cells}</div>`
}

/** Unruled columns. A null part keeps its place; `weights` sets their widths. */
export function columns(parts: Content[], weights: number[] = []): Html {
  const cells = parts.map((part, at) => html`<div style="flex: ${weights[at] ?? 1}">${part}</div>`)
  return html`<div class="columns">${cells}</div>`
}

/** Parts that a page break must not separate. */
export const together = (...parts: Content[]): Html => html`<div class="whole">${parts}</div>`

/** A second, fainter line inside a cell. */
export const detail = (text: Content): Content => !isBlank(text) && html`<small>${text}</small>`

/** Amounts that lead to one total. */
export function sums(steps: Fact[], total: Fact): Html {
  const row = ([name, value]: Fact, style = ''): Html =>
    html`<tr class="${style}">
      <td>${name}</td>
      <td class="figure">${value}</td>
    </tr>`
  return html`<table class="sums">
    ${given(steps).map((step) => row(step))} ${row(total, 'total')}
  </table>`
}

/** A boxed sentence across the page; `alarm` for what makes the document invalid. */
export function notice(text: Content, tone: 'plain' | 'alarm' = 'plain'): Content {
  return !isBlank(text) && html`<p class="notice ${tone}">${text}</p>`
}

export function signature(firmName: string): Html {
  return html`<div class="signature">
    <p>For <b>${firmName}</b></p>
    <p class="line">Authorised signatory</p>
  </div>`
}

/** A line for the other side to sign on. */
export function countersignature(caption = "Receiver's signature"): Html {
  return html`<div class="signature left">
    <p>&nbsp;</p>
    <p class="line">${caption}</p>
  </div>`
}

/** The clear border that a scanner needs, in modules. */
const QUIET_ZONE = 4

/** A vector QR code, 46 mm wide: a signed e-invoice QR has about 100 modules a side. */
export function qrCode(text: string): Html {
  const code = qrcode(0, 'L')
  code.addData(text)
  code.make()
  const count = code.getModuleCount()
  const modules = Array.from({ length: count }, (_, at) => at)
  const path = modules.flatMap((row) => {
    const dark = modules.map((column) => Number(code.isDark(row, column))).join('')
    return [...dark.matchAll(/1+/g)].map(
      ({ index, 0: { length } }) => `M${index} ${row}h${length}v1h-${length}z`,
    )
  })
  const [from, side] = [-QUIET_ZONE, count + 2 * QUIET_ZONE]
  return html`<svg
    class="qr"
    viewBox="${from} ${from} ${side} ${side}"
    shape-rendering="crispEdges"
  >
    <rect x="${from}" y="${from}" width="${side}" height="${side}" fill="#fff" />
    <path d="${path.join('')}" />
  </svg>`
}

const indianWords = new ToWords()

/** "Fifty Thousand Nine Hundred Twenty Five Rupees Only", in lakhs and crores. */
export function amountInWords(amount: Figure): string {
  return indianWords.convert(toAmount(amount), { currency: true })
}
