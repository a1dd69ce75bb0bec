/** The one source of the look. Tailwind's classes are made from it; sizes are points. */
export const colors = {
  page: '#FFFFFF',
  quiet: '#F1F5F9',
  panel: '#F8FBFF',
  scrim: '#0F172A6B',
  ink: '#111827',
  muted: '#56657A',
  icon: '#374151',
  chevron: '#9CA3AF',
  tile: '#EEF2FF',
  line: '#D8E1EC',
  'line-strong': '#CBD5E1',
  primary: '#0066F5',
  'primary-deep': '#0052CC',
  'primary-tint': '#EAF2FF',
  'primary-edge': '#BFDBFE',
  success: '#047857',
  'success-tint': '#ECFDF5',
  'success-edge': '#A7F3D0',
  warning: '#B45309',
  'warning-tint': '#FFFBEB',
  'warning-edge': '#FDE68A',
  danger: '#C81E1E',
  'danger-tint': '#FEF2F2',
  'danger-edge': '#FECACA',
  stock: '#7C3AED',
  'stock-tint': '#F5F3FF',
  'stock-edge': '#DDD6FE',
}
export type Color = keyof typeof colors

/** By language. Indian scripts rise and hang further than Latin, so their lines are taller. */
export const typefaces = {
  en: { family: 'IBMPlexSans', leading: 1.4 },
  hi: { family: 'IBMPlexSansDevanagari', leading: 1.55 },
  gu: { family: 'NotoSansGujarati', leading: 1.55 },
}

export const textSizes = {
  caption: 11,
  label: 12,
  body: 14,
  section: 15,
  total: 18,
  sheet: 19,
  title: 20,
  tab: 24,
  hero: 30,
}
export type TextSize = keyof typeof textSizes

export const radii = { control: '12px', tile: '14px', sheet: '28px' }
