import type { BillPosition } from '@textile/core/bill-position'
import { formatDay } from '@textile/core/dates'
import type { Invoice } from '@textile/core/invoice'
import { formatRupees } from '@textile/core/money'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { Row } from '@/components/data/row'
import { DateField } from '@/components/form/fields'
import { Section, Stacked } from '@/components/layout/section'
import { Toggle } from '@/components/ui/toggle'
import { setField } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { describePosition, lineName } from './bill-view'
import { isKept, noteLine } from './invoice-draft'
import type { InvoiceEntry } from './invoice-form'
import { SupplierFields } from './party-step'

/** A note's first step: its date, and which of the bill's lines it is about. */
export function NoteStep(
  entry: InvoiceEntry & { bill: Invoice; position: BillPosition },
): ReactElement {
  const { form, bill, position } = entry
  const [lines, goodsReturned] = useWatch({
    control: form.control,
    name: ['lines', 'goodsReturned'],
  })
  return (
    <>
      <Stacked>
        <Row
          title={bill.party.name}
          subtitle={dotted(bill.number, formatDay(bill.date))}
          figure={formatRupees(bill.total)}
        />
        <DateField form={form} name="date" label={t('Date')} />
        {bill.kind === 'purchase' && <SupplierFields {...entry} />}
      </Stacked>
      <Section
        icon="cube-outline"
        title={goodsReturned ? t('What is returned?') : t('Whose rate changes?')}
      >
        {bill.lines.map((billed) => {
          const others = lines.filter(({ againstLineId }) => againstLineId !== billed.id)
          const [label, hint] = [lineName(billed), describePosition(billed, position)]
          if (!isKept(billed, position) && others.length === lines.length)
            return <Row key={billed.id} title={label} subtitle={hint} />
          return (
            <Toggle
              tick
              key={billed.id}
              label={label}
              hint={hint}
              value={others.length < lines.length}
              onChange={(ticked) =>
                setField(
                  form,
                  'lines',
                  ticked ? [...others, noteLine(billed, position, goodsReturned)] : others,
                )
              }
            />
          )
        })}
      </Section>
    </>
  )
}
