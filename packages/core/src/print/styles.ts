/** A4 in points, and the margin around it. */
export const PAPER = { width: 595, height: 842, margin: 30 } as const

/**
 * Meaning never rests on colour or on a fill, since most of these pages end up on a black-and-white
 * printer. A browser's PDF is drawn by takumi-pdf, which has no `font` shorthand, `max-content`
 * or `zoom`, and whose `+` does not reach across white space. It brings its own fonts; elsewhere
 * they are the device's.
 */
export const STYLES = `
:root { --ink: #14181f; --soft: #515a68; --accent: #1e3a6e; --rule: #b9c1cd; --tint: #eef2f8; --alarm: #a31616; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body {
  font-size: 8.5pt; line-height: 1.35;
  font-family: Roboto, -apple-system, 'Segoe UI', 'Noto Sans', 'Noto Sans Gujarati',
    'Noto Sans Devanagari', 'Nirmala UI', sans-serif;
  color: var(--ink); overflow-wrap: break-word; font-variant-numeric: tabular-nums;
}
.sheet + .sheet { break-before: page; }
.sheet > * + * { margin-top: 7pt; }
.whole { break-inside: avoid; }
.whole > * + * { margin-top: 7pt; }
b { font-weight: 700; }
small, .soft { color: var(--soft); }
small { display: block; font-size: 7.5pt; font-weight: 400; }
h2 { font-size: 7pt; font-weight: 700; letter-spacing: .06em; text-transform: uppercase; color: var(--accent); margin-bottom: 2pt; break-after: avoid; }
.typed { white-space: pre-line; }

.letterhead { display: flex; gap: 12pt; align-items: flex-start; padding-bottom: 6pt; border-bottom: 1.5pt solid var(--accent); }
.letterhead .firm { flex: 1; min-width: 0; }
.letterhead h1 { font-size: 19pt; line-height: 1.25; color: var(--accent); margin-bottom: 2pt; }
.letterhead h1.long { font-size: 13pt; }
.letterhead .kind { max-width: 40%; text-align: right; padding-top: 4pt; }
.letterhead .title { font-size: 13pt; font-weight: 700; letter-spacing: .04em; text-transform: uppercase; line-height: 1.25; }
.ids { display: flex; flex-wrap: wrap; column-gap: 10pt; }

.boxes { display: flex; border: .6pt solid var(--rule); break-inside: avoid; }
.boxes > div { flex: 1; min-width: 0; padding: 5pt 7pt; }
.boxes > div + div { border-left: .6pt solid var(--rule); }
.boxes > div > div + div { margin-top: 5pt; }
.columns { display: flex; gap: 14pt; align-items: flex-start; break-inside: avoid; }
.columns > div { flex: 1; min-width: 0; }
.columns > div > * + * { margin-top: 6pt; }
.name { font-size: 10.5pt; font-weight: 700; }

.facts { display: grid; grid-template-columns: auto minmax(0, 1fr); gap: 1pt 8pt; align-items: baseline; }
.facts dt, .strip dt { color: var(--soft); }
.facts dd, .strip dd { font-weight: 600; }
.strip { display: flex; flex-wrap: wrap; gap: 3pt 14pt; padding: 4pt 7pt; border: .6pt solid var(--rule); break-inside: avoid; }
.strip > div { max-width: 100%; }
.strip dt { font-size: 7pt; }

table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr, td { break-inside: avoid; }
th, td { padding: 3pt 4pt; text-align: left; vertical-align: top; }
.rows th { font-size: 7.5pt; color: var(--accent); background: var(--tint); border-top: .9pt solid var(--accent); border-bottom: .6pt solid var(--accent); vertical-align: bottom; overflow-wrap: normal; }
.rows td { border-bottom: .4pt solid var(--rule); }
.rows .wide { overflow-wrap: anywhere; min-width: 70pt; }
.figure { text-align: right; }
td.figure, td.short { white-space: nowrap; }
.rows .strong td { font-weight: 700; }
.rows .heading td { font-weight: 700; background: var(--tint); }
.rows .heading { break-after: avoid; }
.rows .total { break-before: avoid; }
.rows .total td { font-weight: 700; border-top: .9pt solid var(--accent); border-bottom: .9pt solid var(--accent); }
.rows.dense th { font-size: 1em; }
.rows.dense th, .rows.dense td { padding: .27em .4em; }
.rows.dense .wide { min-width: 9.3em; }
.sums td { padding: 1.5pt 6pt; }
.sums .total td { font-size: 11.5pt; font-weight: 700; padding: 4pt 6pt; color: var(--accent); background: var(--tint); border-top: .9pt solid var(--accent); border-bottom: .9pt solid var(--accent); }

.takas { break-inside: avoid; }
.takas + .takas { margin-top: 5pt; }
.takas table { table-layout: fixed; }
.takas td { border: .4pt solid var(--rule); padding: 1.5pt 3pt; text-align: right; white-space: nowrap; }
.takas i { float: left; font-style: normal; font-size: 6.5pt; line-height: 11.5pt; color: var(--soft); }
.takas .total td { font-weight: 700; background: var(--tint); }
.takas p { margin-bottom: 2pt; }

.notice { padding: 4pt 7pt; border: .9pt solid; font-weight: 700; text-align: center; break-inside: avoid; }
.notice.alarm { color: var(--alarm); }
.stamp { position: fixed; top: 42%; left: 0; right: 0; text-align: center; font-size: 54pt; font-weight: 700; text-transform: uppercase; color: rgba(163, 22, 22, .1); transform: rotate(-28deg); z-index: -1; }
.beside-qr { display: flex; gap: 4pt; align-items: stretch; }
.beside-qr .whole { flex: 1; min-width: 0; display: flex; flex-direction: column; }
.beside-qr .boxes { flex: auto; }
.qr { display: block; flex: none; width: 46mm; height: 46mm; }
.signature { text-align: right; break-inside: avoid; }
.signature .line { display: inline-block; min-width: 120pt; margin-top: 30pt; padding-top: 2pt; border-top: .6pt solid var(--rule); color: var(--soft); }
.signature.left { text-align: left; }
`
