import { colors } from '@/theme/tokens'

/** Every screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } }
