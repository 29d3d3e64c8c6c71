export { CategoriesScreen as default } from '@/src/features/menu/categories/categories-screen';
