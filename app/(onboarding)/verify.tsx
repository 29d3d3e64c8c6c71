export { VerifyScreen as default } from '@/src/features/auth/verify-screen';
