import { createContext, type ReactNode } from 'react'

/** What every screen shows under its header, such as the count of pending entries. */
export const BannerSlot = createContext<ReactNode>(null)
