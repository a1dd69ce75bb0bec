export { OpenRecord as default } from '@/features/home/open-record'
