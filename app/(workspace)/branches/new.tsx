export { NewBranchScreen as default } from '@/src/features/branches/new-branch-screen';
