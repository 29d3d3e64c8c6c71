import { router } from 'expo-router';

export function openNewBranchForm(): void {
  router.navigate('/branches/new');
}

export function returnToBranches(): void {
  router.dismissTo('/branches');
}
