import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold'
import { IBMPlexSansDevanagari_400Regular } from '@expo-google-fonts/ibm-plex-sans-devanagari/400Regular'
import { IBMPlexSansDevanagari_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-devanagari/600SemiBold'
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular'
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold'
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular'
import { NotoSansGujarati_600SemiBold } from '@expo-google-fonts/noto-sans-gujarati/600SemiBold'
import { NotoSansGurmukhi_400Regular } from '@expo-google-fonts/noto-sans-gurmukhi/400Regular'
import { NotoSansGurmukhi_600SemiBold } from '@expo-google-fonts/noto-sans-gurmukhi/600SemiBold'
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular'
import { NotoSansKannada_600SemiBold } from '@expo-google-fonts/noto-sans-kannada/600SemiBold'
import { NotoSansMalayalam_400Regular } from '@expo-google-fonts/noto-sans-malayalam/400Regular'
import { NotoSansMalayalam_600SemiBold } from '@expo-google-fonts/noto-sans-malayalam/600SemiBold'
import { NotoSansOriya_400Regular } from '@expo-google-fonts/noto-sans-oriya/400Regular'
import { NotoSansOriya_600SemiBold } from '@expo-google-fonts/noto-sans-oriya/600SemiBold'
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular'
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold'
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular'
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold'
import { Asset } from 'expo-asset'

export interface PdfFont {
  name: string
  weight: number
  url: string
  /** It is fetched only for a document with a character in these ranges; without them, always. */
  ranges?: [first: number, last: number][]
}

/** Unicode gives each Indian script a block of this many characters. */
const BLOCK = 0x80

const SCRIPTS: [name: string, regular: number, bold: number, blockStart?: number][] = [
  ['Latin', IBMPlexSans_400Regular, IBMPlexSans_600SemiBold],
  ['Devanagari', IBMPlexSansDevanagari_400Regular, IBMPlexSansDevanagari_600SemiBold, 0x0900],
  ['Bengali', NotoSansBengali_400Regular, NotoSansBengali_600SemiBold, 0x0980],
  ['Gurmukhi', NotoSansGurmukhi_400Regular, NotoSansGurmukhi_600SemiBold, 0x0a00],
  ['Gujarati', NotoSansGujarati_400Regular, NotoSansGujarati_600SemiBold, 0x0a80],
  ['Oriya', NotoSansOriya_400Regular, NotoSansOriya_600SemiBold, 0x0b00],
  ['Tamil', NotoSansTamil_400Regular, NotoSansTamil_600SemiBold, 0x0b80],
  ['Telugu', NotoSansTelugu_400Regular, NotoSansTelugu_600SemiBold, 0x0c00],
  ['Kannada', NotoSansKannada_400Regular, NotoSansKannada_600SemiBold, 0x0c80],
  ['Malayalam', NotoSansMalayalam_400Regular, NotoSansMalayalam_600SemiBold, 0x0d00],
]

/** In the order that they are tried. The bold ones are the screens' own, so the browser has them. */
export const PDF_FONTS: PdfFont[] = SCRIPTS.flatMap(([name, regular, bold, start]) => {
  const ranges: PdfFont['ranges'] = start ? [[start, start + BLOCK - 1]] : undefined
  return [
    { name, ranges, weight: 400, url: Asset.fromModule(regular).uri },
    { name, ranges, weight: 700, url: Asset.fromModule(bold).uri },
  ]
})
