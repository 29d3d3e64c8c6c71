export { BranchScreen as default } from '@/src/features/branches/branch-screen';
