export { OwnershipScreen as default } from '@/src/features/settings/closure/ownership-screen';
