export { NewProductScreen as default } from '@/src/features/menu/editor/new-product-screen';
