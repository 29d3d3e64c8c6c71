import { Stack } from 'expo-router';

import { SessionGuard } from '@/src/root/session-guard';
import { stackOptions } from '@/src/root/stack-options';
import { WorkspaceGuard } from '@/src/root/workspace-guard';

export const unstable_settings = { anchor: '(tabs)' };

export default function WorkspaceLayout() {
  return (
    <SessionGuard>
      <WorkspaceGuard>
        <Stack screenOptions={stackOptions} />
      </WorkspaceGuard>
    </SessionGuard>
  );
}
