import { formatRate, sum } from '../money'
import { html, isBlank, type Content, type Html } from './html'

export interface Column<Row> {
  heading: string
  cell(row: Row, index: number): Content
  /** `figure` is right-aligned and `short` (dates, codes) never wraps; `wide` takes the spare room. */
  kind?: 'figure' | 'short' | 'wide'
  /** Its cell in the totals row, which comes once, after the last row. */
  total?: Content
  /** Left out when every one of its cells is blank. */
  optional?: boolean
}

export interface TableOptions<Row> {
  /** Smaller type, for many columns. */
  dense?: boolean
  /** Below 1, a dense table's type is that much smaller again. */
  scale?: number
  /** `heading` opens a group and `strong` is a subtotal. */
  rowStyle?(row: Row): 'heading' | 'strong' | undefined
}

const DENSE_POINTS = 7.5

/** A table whose headings repeat on every page. */
export function table<Row>(
  all: Column<Row>[],
  rows: Row[],
  { dense, scale = 1, rowStyle }: TableOptions<Row> = {},
): Html {
  const shown = all.filter(
    (column) => !column.optional || rows.some((row, index) => !isBlank(column.cell(row, index))),
  )
  const line = (style: string | undefined, of: (column: Column<Row>) => Content): Html =>
    html`<tr class="${style}">
      ${shown.map((column) => html`<td class="${column.kind}">${of(column)}</td>`)}
    </tr>`
  const size = dense && `font-size: ${(DENSE_POINTS * scale).toFixed(2)}pt`
  return html`<table class="rows ${dense && 'dense'}" style="${size}">
    <thead>
      <tr>
        ${shown.map(({ kind, heading }) => html`<th class="${kind}">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row, index) => line(rowStyle?.(row), (column) => column.cell(row, index)))}
      ${shown.some(({ total }) => !isBlank(total)) && line('total', ({ total }) => total)}
    </tbody>
  </table>`
}

const GRID_COLUMNS = 10
const GRID_ROWS = 12

function chunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  )
}

/** Takas numbered down the columns, twelve to a column with its total, as a checker reads them. */
export function takaGrid(takas: string[], caption?: Content): Html {
  const numbered = takas.map((length, index) => ({ length, serial: index + 1 }))
  const grids = chunks(chunks(numbered, GRID_ROWS), GRID_COLUMNS).map((grid, at) => {
    const across = (cell: (column: typeof numbered) => Content): Html[] =>
      Array.from({ length: GRID_COLUMNS }, (_, index) => html`<td>${cell(grid[index] ?? [])}</td>`)
    const rows = (grid[0] ?? []).map((_, row) => {
      const cells = across(
        ({ [row]: taka }) => taka && html`<i>${taka.serial}</i>${formatRate(taka.length)}`,
      )
      return html`<tr>
        ${cells}
      </tr>`
    })
    const totals = across(
      (column) => column.length > 0 && formatRate(sum(column.map(({ length }) => length))),
    )
    return html`<div class="takas">
      ${!isBlank(caption) && html`<p>${caption}${at > 0 && ' (continued)'}</p>`}
      <table>
        ${rows}
        <tr class="total">
          ${totals}
        </tr>
      </table>
    </div>`
  })
  return html`${grids}`
}
