import { Stack } from 'expo-router';

import { AlarmBanner } from '@/src/features/alarm/alarm-banner';
import { AlarmEffects } from '@/src/features/alarm/alarm-effects';
import { SessionGuard } from '@/src/root/session-guard';
import { stackOptions } from '@/src/root/stack-options';
import { WorkspaceGuard } from '@/src/root/workspace-guard';
import { renderWorkspaceScreen } from '@/src/root/workspace-screen-layout';

export const unstable_settings = { anchor: '(tabs)' };

export default function WorkspaceLayout() {
  return (
    <SessionGuard>
      <WorkspaceGuard>
        <AlarmEffects />
        <AlarmBanner />
        <Stack screenOptions={stackOptions} screenLayout={renderWorkspaceScreen} />
      </WorkspaceGuard>
    </SessionGuard>
  );
}
