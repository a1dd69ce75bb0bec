const PORTAL_FORMATS = [
  /^[A-Z]{2}\d{2}[A-Z]{0,3}\d{4}$/,
  /^[A-Z]{2}\d{3}[A-Z]\d{4}$/,
  /^[A-Z]{3}\d{4}$/,
  /^\d{2}BH\d{4}[A-Z]{1,2}$/,
  /^(DF|TM|BP|NP)[A-Z0-9]{5,13}$/,
]

/** As the portal wants it: "gj-5 ab 123" becomes "GJ05AB0123". */
export function tidyVehicleNo(text: string): string {
  const upper = text
    .toUpperCase()
    .replace(/[^A-Z0-9]+/g, ' ')
    .trim()
  const parts = /^([A-Z]{2}) ?(\d{1,2})(?: ?([A-Z](?: ?[A-Z]){0,2}) ?| )(\d{1,4})$/.exec(upper)
  if (!parts) return upper.replaceAll(' ', '')
  const [, state, district = '', series = '', number = ''] = parts
  return `${state}${district.padStart(2, '0')}${series.replaceAll(' ', '')}${number.padStart(4, '0')}`
}

export const isVehicleNo = (tidied: string): boolean =>
  PORTAL_FORMATS.some((format) => format.test(tidied))
