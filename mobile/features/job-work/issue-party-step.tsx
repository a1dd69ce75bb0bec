import { label } from '@textile/core/phrase'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { CodeField, DateField, RemarksField, TextField } from '@/components/form/fields'
import { PartyField } from '@/components/form/master-fields'
import { useHasError } from '@/components/form/use-field'
import { Columns, FieldRow, Fold, Stacked } from '@/components/layout/section'
import { Chips } from '@/components/ui/chips'
import { Notice } from '@/components/ui/notice'
import { setField } from '@/lib/form'
import { t } from '@/lib/i18n'
import { BLANK_TRANSPORT } from '../invoices/invoice-draft'
import { TransportFields } from '../invoices/transport-fields'
import { partyTitle } from './challan-parts'
import type { IssueDraft, IssueForm } from './job-drafts'

const PROCESSES = [
  label('Dyeing'),
  label('Printing'),
  label('Embroidery'),
  label('Weaving'),
  label('Stitching'),
]

export function PartyStep({ form }: { form: IssueForm }): ReactElement {
  const [ownGoods, isOpening, process, purchaseId] = useWatch({
    control: form.control,
    name: ['ownGoods', 'isOpening', 'process', 'purchaseId'],
  })
  return (
    <Stacked>
      {isOpening && (
        <Notice
          message={t(
            'Enter what was still pending on the first day of the books, under its original challan. Leave it out of the item’s opening stock.',
          )}
        />
      )}
      <Columns>
        <PartyField
          form={form}
          name="partyId"
          label={partyTitle(ownGoods)}
          type={ownGoods ? 'processHouse' : 'customer'}
        />
        <>
          <TextField form={form} name="process" label={t('Process')} autoCapitalize="words" />
          <Chips
            options={PROCESSES.map((value) => ({ value, label: t(value) }))}
            value={process}
            onChange={(value) => setField(form, 'process', value)}
          />
        </>
      </Columns>
      <Columns>
        <>
          <FieldRow>
            <DateField grow form={form} name="date" label={t('Date')} />
            {(isOpening || !ownGoods) && (
              <CodeField
                grow
                form={form}
                name="challanNo"
                label={isOpening ? t('Original challan no.') : t('Their challan no.')}
              />
            )}
          </FieldRow>
          {(!ownGoods || purchaseId !== '') && (
            <TextField form={form} name="weaver" label={t('Weaver')} autoCapitalize="words" />
          )}
        </>
        <RemarksField form={form} name="remarks" />
      </Columns>
      <Fold
        title={t('Transport')}
        open={useHasError(form, Object.keys(BLANK_TRANSPORT) as (keyof IssueDraft)[])}
      >
        <TransportFields form={form} />
      </Fold>
    </Stacked>
  )
}
