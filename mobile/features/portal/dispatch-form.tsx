import { assertDispatch, dispatchInput, type Dispatch } from '@textile/core/portal'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { CodeField, NumberField, SwitchField, TextField } from '@/components/form/fields'
import { useHasError } from '@/components/form/use-field'
import { FieldRow, Fold } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { draftOf, useEntryForm } from '@/lib/form'
import { dotted, t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import type { PanelProps } from './doubt-panel'
import { BLANK_LEG, LegFields } from './leg-fields'
import { PortalFault } from './portal-fault'
import { ask, usePortalLink } from './portal-link'
import type { UploadFile } from './upload-sheet'

const BLANK = { ...BLANK_LEG, distanceKm: '', transporter: '', transporterId: '', partAOnly: false }

/** Whether the document could have an IRN that it lacks, or must have it first. */
export type IrnStep = 'possible' | 'due' | null

interface DispatchFormProps extends PanelProps {
  irn: IrnStep
  onFile(about: UploadFile['about'], content: unknown): void
}

export function DispatchForm({
  address,
  document,
  status,
  irn,
  onFile,
}: DispatchFormProps): ReactElement {
  const { direct, call } = usePortalLink(status.portal)
  const form = useEntryForm({ schema: dispatchInput, initial: draftOf(BLANK, status.dispatch) })
  const { mode, partAOnly, transporter, lrNo } = useWatch({ control: form.control })
  const foldHasError = useHasError(form, ['transporter', 'transporterId', 'lrNo', 'lrDate'])

  const sending = (work: (dispatch: Dispatch) => Promise<unknown>) => (): Promise<void> =>
    form.submit((dispatch) => {
      assertDispatch(dispatch)
      return work(dispatch)
    })
  const generate = sending(async (dispatch) => {
    if (!direct) return onFile('eway', await ask(`${address}/ewaybill/upload`, dispatch))
    await call(`${address}/ewaybill`, dispatch)
    notify(t('E-way bill generated'))
  })
  const generateBoth = sending(async (ewayBill) => {
    if (!direct) return onFile('irn', await ask(`${address}/einvoice/upload`, ewayBill))
    await call(`${address}/einvoice`, { ewayBill })
    notify(t('IRN and e-way bill generated'))
  })

  return (
    <>
      <FieldRow>
        {mode === 'road' && !partAOnly && (
          <CodeField grow form={form} name="vehicleNo" label={t('Vehicle number')} />
        )}
        <NumberField grow whole form={form} name="distanceKm" label={t('Distance')} suffix="km" />
      </FieldRow>
      <Fold
        title={t('Transporter, LR and Part A')}
        summary={dotted(transporter, lrNo, partAOnly && t('Part A only'))}
        open={foldHasError}
      >
        <TextField form={form} name="transporter" label={t('Transporter')} autoCapitalize="words" />
        <CodeField
          form={form}
          name="transporterId"
          label={t("Transporter's GSTIN or ID")}
          maxLength={15}
        />
        <SwitchField
          form={form}
          name="partAOnly"
          label={t('Part A only')}
          hint={t('The vehicle is added later. Until then the goods may not set out.')}
        />
        {!partAOnly && <LegFields form={form} />}
      </Fold>
      <PortalFault form={form} address={address} document={document} />
      {irn !== 'due' && (
        <Button
          icon="car-outline"
          label={t('Generate e-way bill')}
          disabled={form.busy}
          onPress={generate}
        />
      )}
      {irn && (
        <Button
          look={irn === 'due' ? 'filled' : 'tinted'}
          label={t('E-invoice and e-way bill together')}
          disabled={form.busy}
          onPress={generateBoth}
        />
      )}
    </>
  )
}
