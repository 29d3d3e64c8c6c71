export { DeleteAccountScreen as default } from '@/src/features/settings/closure/delete-account-screen';
