export { FirstBranchScreen as default } from '@/src/features/onboarding/first-branch-screen';
