import type { Color } from '@/theme/tokens'

export const TONES = {
  neutral: { box: 'border-line bg-quiet', color: 'icon' },
  info: { box: 'border-primary-edge bg-primary-tint', color: 'primary-deep' },
  success: { box: 'border-success-edge bg-success-tint', color: 'success' },
  warning: { box: 'border-warning-edge bg-warning-tint', color: 'warning' },
  danger: { box: 'border-danger-edge bg-danger-tint', color: 'danger' },
  stock: { box: 'border-stock-edge bg-stock-tint', color: 'stock' },
} satisfies Record<string, { box: string; color: Color }>

export type Tone = keyof typeof TONES
