import { Stack } from 'expo-router';

import { AccountAlarmBanner } from '@/src/features/alarm/account-alarm-banner';
import { OnboardingGuard } from '@/src/root/onboarding-guard';
import { SessionGuard } from '@/src/root/session-guard';
import { stackOptions } from '@/src/root/stack-options';

export default function OnboardingLayout() {
  return (
    <SessionGuard>
      <OnboardingGuard>
        <AccountAlarmBanner />
        <Stack screenOptions={stackOptions} />
      </OnboardingGuard>
    </SessionGuard>
  );
}
