export { EditProductScreen as default } from '@/src/features/menu/editor/edit-product-screen';
