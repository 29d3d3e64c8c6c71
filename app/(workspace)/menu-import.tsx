export { MenuImportScreen as default } from '@/src/features/menu/import/menu-import-screen';
