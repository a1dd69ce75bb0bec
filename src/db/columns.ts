import { customType, date, numeric } from 'drizzle-orm/pg-core'

type Numeric = ReturnType<typeof numeric<'string'>>

export const amount = (): Numeric => numeric({ precision: 14, scale: 2 })
/** Quantities, rates and percentages. */
export const measure = (): Numeric => numeric({ precision: 15, scale: 3 })
export const day = (): ReturnType<typeof date<'string'>> => date({ mode: 'string' })

/** ISO 8601 in the code, whatever the database's time zone. */
export const moment = customType<{ data: string }>({
  dataType: () => 'timestamptz',
  fromDriver: (value) => new Date(value as string).toISOString(),
})
