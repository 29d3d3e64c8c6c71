export { VerifyLinkScreen as default } from '@/src/features/auth/verify-link-screen';
