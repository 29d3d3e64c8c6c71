export { ScanScreen as default } from '@/src/features/pickup/scan/scan-screen';
