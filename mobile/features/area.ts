import type { Right } from '@textile/core/access'
import type { MyCompany } from '@textile/core/company'
import type { Invoice } from '@textile/core/invoice'
import type { Item } from '@textile/core/item'
import type { Party } from '@textile/core/party'
import type { ComponentType } from 'react'
import type { IconName } from '@/components/ui/icon'

/** `create` and `browse` are Home's two grids; `more` and `settings` are the More tab's two lists. */
export type Place = 'create' | 'browse' | 'sales' | 'purchases' | 'stock' | 'more' | 'settings'

export interface Link {
  on: Place[]
  /** Marked with `label`. */
  title: string
  icon: IconName
  href: string
  right?: Right
  /** Shown to brokers too. */
  brokers?: boolean
  when?(company: MyCompany): boolean
}

/** What one business area hangs on the shared screens. A panel that does not apply gives null. */
export interface Area {
  links?: Link[]
  homePanels?: ComponentType[]
  invoicePanels?: ComponentType<{ invoice: Invoice }>[]
  partyPanels?: ComponentType<{ party: Party }>[]
  itemPanels?: ComponentType<{ item: Item }>[]
  /** The screen of each of its kinds of record, by entity: `{ voucher: 'vouchers' }`. */
  collections?: Record<string, string>
}
