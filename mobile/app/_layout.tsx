import '@/theme/global.css'

export { RootLayout as default } from '@/features/home/root-layout'
