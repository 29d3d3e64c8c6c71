export { InvitationsScreen as default } from '@/src/features/onboarding/invitations/invitations-screen';
