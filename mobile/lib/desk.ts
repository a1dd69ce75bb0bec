import { useWindowDimensions } from 'react-native'

/** From this width there is room for a sidebar, tables, and a whole form on one page. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= 1024
}
