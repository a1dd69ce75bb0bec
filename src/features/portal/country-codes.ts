const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ']
const plain = (name: string): string => name.toUpperCase().replace(/^THE |[^A-Z]/g, '')

/** As people write them, beside the names that the system knows. */
const ALSO = {
  ...{ USA: 'US', AMERICA: 'US', UNITEDSTATESOFAMERICA: 'US', UK: 'GB', ENGLAND: 'GB' },
  ...{ UAE: 'AE', DUBAI: 'AE', HONGKONG: 'HK', KOREA: 'KR', TURKEY: 'TR', HOLLAND: 'NL' },
}

let codes: Map<string, string> | undefined

function knownCodes(): Map<string, string> {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' })
  const pairs = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    // A retired code still has a name, which belongs to its successor.
    .filter((code) => names.of(code) && new Intl.Locale(`und-${code}`).region === code)
    .flatMap((code) => [code, plain(names.of(code) ?? '')].map((name) => [name, code] as const))
  return new Map([...pairs, ...Object.entries(ALSO)])
}

/** The two-letter ISO code of a country, from its English name or that code. */
export function countryCode(country: string | undefined): string | undefined {
  return (codes ??= knownCodes()).get(plain(country ?? ''))
}
