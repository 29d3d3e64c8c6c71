export { OrderDetailScreen as default } from '@/src/features/orders/detail/order-detail-screen';
