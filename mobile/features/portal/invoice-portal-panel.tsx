import { daysBetween, formatMoment, today } from '@textile/core/dates'
import { isHeldByPortal, type Invoice } from '@textile/core/invoice'
import { irnBar, IRN_DAYS, needsIrn } from '@textile/core/irn-rules'
import { cancelDeadline, mayCancel } from '@textile/core/portal'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Section, Stacked } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useCan, useCompany } from '@/lib/company'
import { dotted, t } from '@/lib/i18n'
import { notify } from '@/lib/notify'
import { DoubtPanel, type PanelProps } from './doubt-panel'
import { EwaySection, WithStatus } from './eway-panel'
import { GstinChoice } from './gstin-choice'
import { IrnCard } from './irn-card'
import { PortalFault, useAttempt } from './portal-fault'
import { ask, usePortalLink } from './portal-link'
import { UploadSheet, type UploadFile } from './upload-sheet'

export function irnDeadline(date: string): string {
  const days = IRN_DAYS - daysBetween(date, today())
  return days < 0 ? t('Past the 30-day limit') : t('Days left of 30: {{days}}', { days })
}

function Unregistered({ address, document: invoice, status }: PanelProps<Invoice>): ReactElement {
  const { direct, call } = usePortalLink(status.portal)
  const [company, canAdd] = [useCompany(), useCan('canAdd')]
  const attempt = useAttempt()
  const [file, setFile] = useState<UploadFile | null>(null)
  const generate = (): Promise<void> =>
    attempt.submit(async () => {
      if (direct) {
        await call(`${address}/einvoice`)
        return notify(t('E-invoice generated'))
      }
      const content = await ask(`${address}/einvoice/upload`, undefined, 'GET')
      setFile({ about: 'irn', name: `e-invoice ${invoice.number}`, content })
    })
  const awaited = status.doubts.some(({ about }) => about === 'irn')
  const due = needsIrn(company, invoice)
  return (
    <>
      <Text color={due ? 'danger' : 'muted'}>
        {due
          ? dotted(t('Not valid without an IRN'), irnDeadline(invoice.date))
          : t('An IRN is needed only above ₹5 crore of turnover. It locks the bill.')}
      </Text>
      {!status.clash && <PortalFault form={attempt} address={address} document={invoice} />}
      {canAdd && !status.clash && (
        <Button
          look={due && (direct || !awaited) ? 'filled' : 'outlined'}
          icon="qr-code-outline"
          label={t('Generate e-invoice')}
          onPress={generate}
        />
      )}
      {canAdd && (awaited || !direct) && (
        <Button
          look={awaited && !direct ? 'filled' : 'link'}
          label={t('Take in the signed result')}
          onPress={() => router.push(`/portal${address}/result`)}
        />
      )}
      {canAdd && status.portal && !direct && (
        <Button
          look="link"
          label={t('Enter the portal login, for one tap')}
          onPress={() => router.push('/portal/login')}
        />
      )}
      <UploadSheet file={file} onClose={() => setFile(null)} />
    </>
  )
}

/** The way out of a bill that the portal holds, or may hold. */
function WayOut({ address, document: invoice, status }: PanelProps<Invoice>): ReactElement | null {
  const [canAdd, canDelete, now] = [useCan('canAdd'), useCan('canDelete'), new Date()]
  const { ackDate, id } = invoice
  const { irnCancelled } = status
  if (
    invoice.status !== 'posted' ||
    !(isHeldByPortal(invoice, now) || invoice.outcomeUnknown || irnCancelled)
  )
    return null
  const cancel = (): void => router.push(`/portal${address}/cancel`)
  if (ackDate && !irnCancelled && !mayCancel(ackDate, now)) {
    const note = `/invoices/new?against=${id}&reason=return`
    return (
      <Stacked>
        <Text color="muted">
          {t('Editing is locked, and the 24 hours for cancelling the IRN are over.')}
        </Text>
        {canAdd && invoice.type === 'invoice' && (
          <Button
            look="outlined"
            label={t('Make a credit note')}
            onPress={() => router.push(note)}
          />
        )}
        {canDelete && (
          <Button
            look="link"
            label={t('It was cancelled on the portal in time')}
            onPress={cancel}
          />
        )}
      </Stacked>
    )
  }
  return (
    <Stacked>
      {ackDate && !irnCancelled && (
        <Text color="muted">
          {t('Editing is locked. The bill can be cancelled until {{moment}}.', {
            moment: formatMoment(cancelDeadline(ackDate)),
          })}
        </Text>
      )}
      {canDelete && <Button look="danger" label={t('Cancel this bill')} onPress={cancel} />}
    </Stacked>
  )
}

export function InvoicePortalPanel({ invoice }: { invoice: Invoice }): ReactElement {
  const company = useCompany()
  const address = `/invoices/${invoice.id}`
  const lacksIrn = !invoice.irn && !irnBar(invoice)
  const irn =
    lacksIrn && invoice.type === 'invoice' && invoice.kind === 'sale'
      ? needsIrn(company, invoice)
        ? 'due'
        : 'possible'
      : null
  // A registered supplier makes the e-way bill for what it sends us.
  const suppliers =
    invoice.kind === 'purchase' &&
    invoice.type === 'invoice' &&
    invoice.party.gstin &&
    !invoice.ewbNo
  const title = t('E-invoice')
  return (
    <>
      {invoice.irn && (
        <Section icon="qr-code-outline" title={title}>
          <IrnCard invoice={invoice} />
        </Section>
      )}
      {invoice.status === 'posted' && invoice.company.gstin && !suppliers && (
        <WithStatus address={address}>
          {(status) => {
            const props = { address, document: invoice, status }
            return (
              <>
                {status.irnCancelled && (
                  <Notice
                    tone="danger"
                    message={t(
                      'The IRN of this number is cancelled on the portal. Cancel the bill here too, and make a new one.',
                    )}
                  />
                )}
                <GstinChoice {...props} />
                <DoubtPanel {...props} />
                {lacksIrn && !status.irnCancelled && (
                  <Section icon="qr-code-outline" title={title}>
                    <Unregistered {...props} />
                  </Section>
                )}
                <EwaySection {...props} irn={irn} />
                <WayOut {...props} />
              </>
            )
          }}
        </WithStatus>
      )}
    </>
  )
}
