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
