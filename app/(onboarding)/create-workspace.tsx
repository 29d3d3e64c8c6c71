export { CreateWorkspaceScreen as default } from '@/src/features/onboarding/create-workspace-screen';
