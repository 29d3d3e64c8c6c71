export { MemberScreen as default } from '@/src/features/team/member-screen';
