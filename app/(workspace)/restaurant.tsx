export { RestaurantScreen as default } from '@/src/features/onboarding/restaurant-screen';
