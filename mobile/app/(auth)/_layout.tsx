import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { STACK_OPTIONS } from '@/features/home/stack-options'

export default function SignedOutLayout(): ReactElement {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="sign-in" />
    </Stack>
  )
}
