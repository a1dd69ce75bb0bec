export { BooksLayout as default } from '@/features/home/books-layout'
