import { holds, type Right } from '@textile/core/access'
import type { MyCompany } from '@textile/core/company'
import { createContext, useContext } from 'react'

export const CompanyContext = createContext<MyCompany | null>(null)

/** The company whose books are open. */
export function useCompany(): MyCompany {
  const company = useContext(CompanyContext)
  if (!company) throw new Error('This screen needs an open company')
  return company
}

/** Whether the user holds a right here. An action without its right is hidden. */
export function useCan(right: Right): boolean {
  return holds(useCompany().membership, right)
}

/** The same for a document's form, which needs the items and accounts that a broker cannot see. */
export function useCanEnter(right: 'canAdd' | 'canEdit', collection?: string): boolean {
  const { membership } = useCompany()
  return holds(membership, right) && (membership.role !== 'broker' || collection === 'parties')
}
