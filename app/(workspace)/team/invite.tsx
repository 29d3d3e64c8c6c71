export { InviteScreen as default } from '@/src/features/team/invite-screen';
