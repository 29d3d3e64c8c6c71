import { Stack } from 'expo-router';

import { OnboardingGuard } from '@/src/root/onboarding-guard';
import { SessionGuard } from '@/src/root/session-guard';
import { stackOptions } from '@/src/root/stack-options';

export default function OnboardingLayout() {
  return (
    <SessionGuard>
      <OnboardingGuard>
        <Stack screenOptions={stackOptions} />
      </OnboardingGuard>
    </SessionGuard>
  );
}
