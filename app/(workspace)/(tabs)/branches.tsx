export { BranchesScreen as default } from '@/src/features/branches/branches-screen';
