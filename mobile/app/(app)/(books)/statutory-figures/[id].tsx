export { FiguresScreen as default } from '@/features/statutory/figures-screen'
