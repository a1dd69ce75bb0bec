import { cssString, html, trusted, unescaped, type Content } from './html'
import { PAPER, STYLES } from './styles'

export interface Page {
  /** Names the PDF, and runs along the foot of every page beside the page number. */
  title: string
  /** Each sheet starts on a new page, and runs over as many as it needs. */
  sheets: Content[]
  /** Written faintly across every page: "Draft", "Cancelled". */
  stamp?: string | null
  landscape?: boolean
}

const FOOT = 'font-size: 7pt; font-family: sans-serif; color: #515a68'

/** A whole A4 document. It loads nothing and runs nothing. */
export function page({ title, sheets, stamp, landscape }: Page): string {
  const paper = `@page {
    size: A4 ${landscape ? 'landscape' : 'portrait'}; margin: ${PAPER.margin}pt;
    @bottom-left { content: ${cssString(title)}; ${FOOT} }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); ${FOOT} }
  }`
  return html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${trusted(`<style>${paper}${STYLES}</style>`)}
      </head>
      <body>
        ${stamp && html`<div class="stamp">${stamp}</div>`}
        ${sheets.map((sheet) => html`<section class="sheet">${sheet}</section>`)}
      </body>
    </html>`.toString()
}

/** The copies that the CGST rules ask for: rule 48 for invoices, rule 55 for challans. */
export const COPIES = {
  goods: ['Original for recipient', 'Duplicate for transporter', 'Triplicate for supplier'],
  services: ['Original for recipient', 'Duplicate for supplier'],
  challan: ['Original for consignee', 'Duplicate for transporter', 'Triplicate for consigner'],
} as const

/** The paper that a document from `page` asks for, in points. */
export function paperOf(document: string): { width: number; height: number; margin: number } {
  const { width, height } = PAPER
  const turned = /size: A4 (\w+)/.exec(document.slice(document.indexOf('<style>')))?.[1]
  return turned === 'landscape' ? { ...PAPER, width: height, height: width } : PAPER
}

export const titleOf = (document: string): string =>
  unescaped(/<title>([^<]*)/.exec(document)?.[1] ?? '')

/** The foot of a document's pages as markup, for takumi-pdf, which reads no `@page`. */
export function footerOf(document: string): string {
  const row = `display: flex; gap: 12pt; width: 100%; padding: 0 ${PAPER.margin}pt; ${FOOT}`
  return html`<div style="${row}">
    <div style="flex: 1; min-width: 0; overflow: hidden; white-space: nowrap">
      ${titleOf(document)}
    </div>
    <div>Page <span class="pageNumber"></span> of <span class="totalPages"></span></div>
  </div>`.toString()
}
