export { ItemListScreen as default } from '@/features/items/item-list-screen'
