import { FlashList } from '@shopify/flash-list'
import type { ReportColumn, ReportRow } from '@textile/core/report'
import { isFigure, lineTexts, type TableLine } from '@textile/core/report-table'
import clsx from 'clsx'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import {
  Animated,
  Platform,
  Pressable,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useIsDesk } from '@/lib/desk'
import { t } from '@/lib/i18n'
import { colors, type Color } from '@/theme/tokens'
import { layOut, type Layout } from './report-layout'

const FILLS: Record<TableLine['kind'], Color> = {
  row: 'page',
  group: 'primary-tint',
  subtotal: 'panel',
  total: 'quiet',
}

interface Grid extends Layout {
  columns: ReportColumn[]
  room: number
  isDesk: boolean
  /** How far the table is scrolled sideways. The first column moves by as much, and so stays in view. */
  offset: Animated.Value
}

function Pinned({
  grid,
  style,
  children,
}: {
  grid: Grid
  style: ViewStyle
  children: ReactNode
}): ReactElement {
  return (
    <Animated.View style={[style, { zIndex: 1, transform: [{ translateX: grid.offset }] }]}>
      {children}
    </Animated.View>
  )
}

function Cells({
  grid,
  fill,
  cells,
  headings,
}: {
  grid: Grid
  fill: Color
  headings?: boolean
  cells: ReactNode[]
}): ReactElement {
  const cell = { justifyContent: 'center', paddingHorizontal: 8 } as const
  const edge = {
    paddingLeft: 16,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors[fill],
  }
  return (
    <View
      className={clsx('flex-row border-b border-line', grid.isDesk ? 'min-h-9' : 'min-h-11')}
      style={{ backgroundColor: colors[fill] }}
    >
      <Pinned grid={grid} style={{ ...cell, ...edge, width: grid.widths[0] }}>
        <View className={headings ? 'flex-row flex-wrap gap-x-3' : 'py-1'}>
          {grid.pinned.map((index) => cells[index])}
        </View>
      </Pinned>
      {grid.others.map((index, place) => (
        <View key={index} style={{ ...cell, width: grid.widths[place + 1] }}>
          {cells[index]}
        </View>
      ))}
    </View>
  )
}

function Line({
  grid,
  line,
  onOpen,
}: {
  grid: Grid
  line: TableLine
  onOpen?(row: ReportRow): void
}): ReactElement {
  if (line.kind === 'group') {
    return (
      <Pinned
        grid={grid}
        style={{
          width: grid.room,
          paddingHorizontal: 16,
          paddingVertical: 8,
          backgroundColor: colors[FILLS.group],
        }}
      >
        <Text role="heading" size="label" strong color="primary-deep">
          {line.caption}
        </Text>
      </Pinned>
    )
  }
  const opens = Boolean(line.cells.href)
  const strong = line.kind !== 'row' || line.cells.strong === true
  const texts = lineTexts(line, grid.columns, t)
  // An opening balance has no number, and its particulars may be out of view.
  const [top = 0, under] = grid.pinned
  if (under !== undefined) texts[top] ||= t(String(line.cells.particulars ?? ''))
  const cells = texts.map((text, index) => {
    if (!text) return null
    const isLink = opens && index === top
    const isUnder = index === under && line.kind === 'row'
    const align = isFigure(grid.columns[index] as ReportColumn) ? 'right' : 'left'
    return (
      <Text
        key={index}
        size="label"
        strong={strong}
        color={isLink ? 'primary-deep' : isUnder ? 'muted' : 'ink'}
        align={align}
        // A long text out of view would leave a tall, empty row. The row opens it in full.
        numberOfLines={opens && !grid.isDesk ? 3 : undefined}
        className={grid.pinned.includes(index) ? undefined : 'py-1'}
      >
        {text}
      </Text>
    )
  })
  const row = (
    <Cells
      grid={grid}
      fill={strong && line.kind === 'row' ? 'panel' : FILLS[line.kind]}
      cells={cells}
    />
  )
  if (!opens) return <View>{row}</View>
  return (
    <Pressable role="button" onPress={() => onOpen?.(line.cells)} className="active:opacity-50">
      {row}
    </Pressable>
  )
}

interface ReportTableProps {
  columns: ReportColumn[]
  lines: TableLine[]
  total: TableLine | null
  groupBy?: string
  sort?: string
  /** Left out, the rows keep their order. */
  onSort?(column: ReportColumn): void
  onOpen(row: ReportRow): void
  onEnd(): void
  refreshing: boolean
  onRefresh(): void
  /** Under the last row. */
  footer: ReactNode
}

function Heading({
  column,
  sort,
  onSort,
}: { column: ReportColumn } & Pick<ReportTableProps, 'sort' | 'onSort'>): ReactElement {
  const arrow = sort === column.key ? 'arrow-up' : sort === `-${column.key}` && 'arrow-down'
  return (
    <Pressable
      role={onSort && 'button'}
      aria-label={onSort && t('Sort by {{column}}', { column: t(column.label) })}
      disabled={!onSort}
      onPress={() => onSort?.(column)}
      className="min-h-11 max-w-full flex-row items-center gap-0.5 active:opacity-50"
      style={{ justifyContent: isFigure(column) ? 'flex-end' : 'flex-start' }}
    >
      <Text
        size="caption"
        strong
        color={arrow ? 'primary-deep' : 'muted'}
        align={isFigure(column) ? 'right' : 'left'}
        className="shrink"
      >
        {t(column.label)}
      </Text>
      {arrow && <Icon name={arrow} size={12} color="primary-deep" />}
    </Pressable>
  )
}

/** A bar above the headings that shows how much of the table's width is in view, and where. */
function SidewaysBar({
  grid: { offset, room },
  width,
}: {
  grid: Grid
  width: number
}): ReactElement {
  const thumb = {
    width: (room * room) / width,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
  }
  return (
    <View aria-hidden className="h-[3px] bg-line">
      <Animated.View
        style={[thumb, { transform: [{ translateX: Animated.multiply(offset, room / width) }] }]}
      />
    </View>
  )
}

/** Scrolls both ways, and draws only the rows in view. Its headings, totals and first column stay. */
export function ReportTable({
  columns,
  lines,
  total,
  groupBy,
  sort,
  onSort,
  onOpen,
  onEnd,
  footer,
  ...refresh
}: ReportTableProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const [laidOut, setLaidOut] = useState<number | null>(null)
  const [offset] = useState(() => new Animated.Value(0))
  const isDesk = useIsDesk()
  const room = laidOut || windowWidth
  const grid = useMemo(
    () => ({
      columns,
      room,
      isDesk,
      offset,
      ...layOut(columns, total ? [...lines, total] : lines, {
        room,
        scale: Math.min(fontScale, 1.6),
        groupBy,
      }),
    }),
    [columns, lines, total, room, isDesk, offset, fontScale, groupBy],
  )
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: offset } } }], {
        useNativeDriver: Platform.OS !== 'web',
      }),
    [offset],
  )
  const width = grid.widths.reduce((sum, each) => sum + each, 0)
  return (
    <View className="flex-1">
      {width - room > 8 && <SidewaysBar grid={grid} width={width} />}
      <Animated.ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={1}
        onScroll={onScroll}
        onLayout={({ nativeEvent }) => setLaidOut(nativeEvent.layout.width)}
        style={{ flex: 1 }}
      >
        <View className="border-t border-line" style={{ width }}>
          <Cells
            grid={grid}
            headings
            fill="quiet"
            cells={columns.map((column) => (
              <Heading key={column.key} {...{ column, sort, onSort }} />
            ))}
          />
          <View className="flex-1">
            <FlashList
              {...refresh}
              data={lines}
              extraData={grid}
              getItemType={({ kind }) => kind}
              renderItem={({ item }) => <Line grid={grid} line={item} onOpen={onOpen} />}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={onEnd}
              onEndReachedThreshold={2}
              ListFooterComponent={
                <Pinned grid={grid} style={{ width: room, padding: 16, gap: 12 }}>
                  {footer}
                </Pinned>
              }
            />
          </View>
          {total && <Line grid={grid} line={total} />}
        </View>
      </Animated.ScrollView>
    </View>
  )
}
