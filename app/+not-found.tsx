export { NotFoundScreen as default } from '@/src/root/not-found-screen';
