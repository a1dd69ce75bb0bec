import { netRate, typedRate, type BillPosition } from '@textile/core/bill-position'
import { formatDay } from '@textile/core/dates'
import { invoiceTitle, type InvoiceLine } from '@textile/core/invoice'
import type { DrawnInvoice } from '@textile/core/invoice-draw-up'
import { assessable, carriesTax, lineValue } from '@textile/core/invoice-tax'
import { exact, formatQty, formatRate, formatRupees, plain, sum } from '@textile/core/money'
import { stateName, stateTaxName } from '@textile/core/states'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Fact, TotalsPanel } from '@/components/data/facts'
import { describeMeasure } from '@/components/document/measure-fields'
import { Section } from '@/components/layout/section'
import { Badge, Badges, type BadgeProps } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { IconTile } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { dotted, t } from '@/lib/i18n'

/** "100 m × ₹200.00 · less 2%" */
function describeLine({ qty, unit, rate, discountPct }: InvoiceLine): string {
  return dotted(
    `${formatQty(qty)} ${unit} × ₹${formatRate(rate)}`,
    exact(discountPct).gt(0) && t('less {{percent}}%', { percent: plain(discountPct) }),
  )
}

export const lineName = ({ itemName, design, shade }: InvoiceLine): string =>
  dotted(itemName, design, shade)

/** What the notes have left of a line: "50 m × ₹90.00". Null while it stands as billed. */
export function describeKept(billed: InvoiceLine, position: BillPosition): string | null {
  const stands = position.lines.get(billed.id)
  if (!stands || (stands.qty.eq(billed.qty) && stands.rate.eq(netRate(billed)))) return null
  if (stands.qty.isZero()) return t('All returned')
  return `${formatQty(stands.qty)} ${billed.unit} × ₹${formatRate(typedRate(stands.rate))}`
}

export function describePosition(billed: InvoiceLine, position: BillPosition): string {
  const kept = describeKept(billed, position)
  const lines = [
    t('Billed: {{line}}', { line: describeLine(billed) }),
    kept && t('After notes: {{line}}', { line: kept }),
  ]
  return lines.filter(Boolean).join('\n')
}

export function BillHeading({
  bill,
  badges,
}: {
  bill: DrawnInvoice
  badges: BadgeProps[]
}): ReactElement {
  const due =
    bill.type === 'invoice' &&
    bill.dueDate !== bill.date &&
    t('due {{day}}', { day: formatDay(bill.dueDate) })
  return (
    <View className="gap-1">
      <Text size="label" strong color="primary-deep">
        {t(invoiceTitle(bill)).toUpperCase()}
      </Text>
      <Text size="title" strong>
        {bill.party.name}
      </Text>
      <Text color="muted">{dotted(formatDay(bill.date), due, bill.supplierNo)}</Text>
      <Badges badges={badges} />
    </View>
  )
}

const unlessZero = (amount: string): string | null =>
  exact(amount).isZero() ? null : formatRupees(amount)

const FEW_LINES = 4

/** The lines and totals of a bill. With `brief`, a long one leaves room for the actions under it. */
export function BillBody({ bill, brief }: { bill: DrawnInvoice; brief?: boolean }): ReactElement {
  const [isCut, setCut] = useState(Boolean(brief) && bill.lines.length > FEW_LINES)
  const taxed = carriesTax(bill)
  const hasCharges = Boolean(unlessZero(bill.discount) ?? unlessZero(bill.freight))
  const seller = bill.kind === 'sale' ? bill.company : bill.party
  const place = t('Place of supply: {{state}}', { state: stateName(bill.placeOfSupply) })
  return (
    <Section icon="cube-outline" title={t('Items')}>
      {bill.lines.slice(0, isCut ? FEW_LINES - 1 : undefined).map((line) => (
        <View key={line.id} className="flex-row gap-3">
          <IconTile name={line.isService ? 'construct-outline' : 'cube-outline'} color="primary" />
          <View className="flex-1 gap-0.5">
            <Text strong>{line.itemName}</Text>
            <Text size="label" color="muted">
              {dotted(describeLine(line), describeMeasure(line))}
            </Text>
          </View>
          <View className="items-end gap-0.5">
            <Text strong>{formatRupees(lineValue(line))}</Text>
            {taxed && (
              <View>
                <Badge tone="info" label={t('GST {{rate}}%', { rate: line.gstRate })} />
              </View>
            )}
          </View>
        </View>
      ))}
      {isCut && (
        <Button
          look="link"
          label={t('Show all {{count}} lines', { count: bill.lines.length })}
          onPress={() => setCut(false)}
        />
      )}
      <Notice
        icon="location-outline"
        message={dotted(
          place,
          bill.reverseCharge && t('Reverse charge: the tax is not in the total'),
          !taxed && t('No GST is charged'),
        )}
      />
      <TotalsPanel label={t('Total')} total={formatRupees(bill.total)}>
        <Fact
          label={t('Value of items')}
          value={hasCharges && formatRupees(sum(bill.lines.map(lineValue)))}
        />
        <Fact label={t('Bill discount')} value={unlessZero(exact(bill.discount).neg().toFixed())} />
        <Fact label={t('Freight')} value={unlessZero(bill.freight)} />
        <Fact label={t('Taxable value')} value={formatRupees(assessable(bill))} />
        <Fact label={t('CGST')} value={unlessZero(bill.cgst)} />
        <Fact label={stateTaxName(seller.stateCode)} value={unlessZero(bill.sgst)} />
        <Fact label={t('IGST')} value={unlessZero(bill.igst)} />
        <Fact label={t('Round off')} value={unlessZero(bill.roundOff)} />
      </TotalsPanel>
    </Section>
  )
}
