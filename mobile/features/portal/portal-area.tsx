import { label } from '@textile/core/phrase'
import type { Area } from '../area'
import { InvoicePortalPanel } from './invoice-portal-panel'

export const portalArea: Area = {
  links: [
    {
      on: ['sales', 'more'],
      title: label('E-invoice and e-way bill'),
      icon: 'qr-code-outline',
      href: '/portal',
    },
    {
      on: ['settings'],
      title: label('Portal login'),
      icon: 'key-outline',
      href: '/portal/login',
      right: 'canAdd',
    },
    {
      on: ['settings'],
      title: label("The portals' signing keys"),
      icon: 'shield-checkmark-outline',
      href: '/portal/keys',
      right: 'owner',
    },
  ],
  invoicePanels: [InvoicePortalPanel],
}
