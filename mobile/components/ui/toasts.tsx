import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { Notice } from './notice'
import type { Tone } from './tone'

const strip =
  (tone: Tone): ToastConfig[string] =>
  ({ text1 = '', isVisible }) =>
    isVisible && (
      <View className="w-full max-w-[640px] px-4">
        <Notice tone={tone} message={text1} />
      </View>
    )

const CONFIG: ToastConfig = { success: strip('success'), error: strip('danger') }

/** A modal covers the root's toasts, so each sheet has its own. */
export function Toasts(): ReactElement {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 56} />
}
