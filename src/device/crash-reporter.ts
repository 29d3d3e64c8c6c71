import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/src/services/types';

const disabledCrashReporter: CrashReporter = { setUserId() {}, recordError() {} };

export function createCrashReporter(): CrashReporter {
  // A build without Firebase service files has no default app, and getCrashlytics would throw.
  if (getApps().length === 0) return disabledCrashReporter;
  const crashlytics = getCrashlytics();
  return {
    // Crashlytics clears the user id with an empty string.
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    recordError: (error) => recordError(crashlytics, error),
  };
}
