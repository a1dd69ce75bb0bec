import { fileURLToPath } from 'node:url'

const inPackage = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url))

export const MIGRATIONS = inPackage('drizzle')
export const WEB_APP = inPackage('mobile/dist')
export const WORKBOOK_READER = inPackage('src/features/imports/workbook-reader.mjs')
