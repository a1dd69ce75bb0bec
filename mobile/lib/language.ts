import { IBMPlexSansDevanagari_400Regular } from '@expo-google-fonts/ibm-plex-sans-devanagari/400Regular'
import { IBMPlexSansDevanagari_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-devanagari/600SemiBold'
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular'
import { NotoSansGujarati_600SemiBold } from '@expo-google-fonts/noto-sans-gujarati/600SemiBold'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { loadAsync } from 'expo-font'
import gu from '@/locales/gu.json'
import hi from '@/locales/hi.json'
import { i18n, language, type Language } from './i18n'

/** Each is named in itself, so that a user can find their own from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी', gu: 'ગુજરાતી' }

const NEEDS = {
  en: { phrases: {}, fonts: {} },
  hi: {
    phrases: hi,
    fonts: { IBMPlexSansDevanagari_400Regular, IBMPlexSansDevanagari_600SemiBold },
  },
  gu: { phrases: gu, fonts: { NotoSansGujarati_400Regular, NotoSansGujarati_600SemiBold } },
}

async function speak(next: Language): Promise<void> {
  await loadAsync(NEEDS[next].fonts)
  i18n.addResourceBundle(next, 'translation', NEEDS[next].phrases)
  await i18n.changeLanguage(next)
  language.set(next)
}

export async function changeLanguage(next: Language): Promise<void> {
  await AsyncStorage.setItem('language', next)
  await speak(next)
}

export async function resumeLanguage(): Promise<void> {
  const kept = await AsyncStorage.getItem('language')
  if (kept === 'hi' || kept === 'gu') await speak(kept)
}
