import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { Notice } from './notice'
import { Text } from './text'

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View
        role="status"
        className="max-w-[70%] rounded-sheet bg-ink px-4 py-2"
        style={{ pointerEvents: 'none' }}
      >
        <Text strong color="page" align="center">
          {text1}
        </Text>
      </View>
    ),
  error: ({ text1 = '', isVisible, hide }) =>
    isVisible && (
      <View
        role="alert"
        className="mt-12 w-full max-w-[640px] px-4"
        style={{ pointerEvents: 'box-none' }}
      >
        <Notice tone="danger" message={text1} onPress={() => hide()} dismisses />
      </View>
    ),
}

/** A modal covers the root's toasts, so each sheet has its own. */
export function Toasts(): ReactElement {
  const { top, bottom } = useSafeAreaInsets()
  // Good news floats above the tab bar or a footer, and an error under the title.
  return <Toast config={CONFIG} topOffset={top + 10} bottomOffset={bottom + 84} />
}
