export { OrderListScreen as default } from '@/features/orders/order-list-screen'
