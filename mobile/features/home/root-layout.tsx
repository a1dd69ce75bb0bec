import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular'
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { BannerSlot } from '@/components/layout/banner-slot'
import { ConfirmHost } from '@/components/ui/confirm'
import { Toasts } from '@/components/ui/toasts'
import { useControlKeys } from '@/lib/keys'
import { notifyError } from '@/lib/notify'
import { startOutbox } from '@/lib/outbox'
import { queryClient } from '@/lib/query-client'
import { resumeSession, session } from '@/lib/session'
import { useStore } from '@/lib/store'
import { PendingBanner } from '../offline/pending-banner'
import { STACK_OPTIONS } from './stack-options'

export function RootLayout(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_600SemiBold,
    ...Ionicons.font,
  })
  const [resumed, setResumed] = useState(false)
  const signedIn = useStore(session) !== null
  useControlKeys()
  useEffect(startOutbox, [])
  useEffect(() => {
    void resumeSession()
      .catch(notifyError)
      .finally(() => setResumed(true))
  }, [])
  if (!resumed || !(fontsLoaded || fontError)) return null
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <BannerSlot value={signedIn && <PendingBanner />}>
          <Stack screenOptions={STACK_OPTIONS}>
            <Stack.Protected guard={signedIn}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!signedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        </BannerSlot>
        <ConfirmHost />
        <Toasts />
      </QueryClientProvider>
    </GestureHandlerRootView>
  )
}
