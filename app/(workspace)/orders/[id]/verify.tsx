export { VerifyPickupScreen as default } from '@/src/features/pickup/verify-pickup-screen';
