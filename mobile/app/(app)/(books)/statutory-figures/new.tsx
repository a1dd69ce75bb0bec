export { NewFigureScreen as default } from '@/features/statutory/figure-form-screen'
