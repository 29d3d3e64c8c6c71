import type { CrashReporter } from '@/src/services/types';

export const crashReporter: CrashReporter = {
  setUserId: (userId) => console.info('Crash reporter user id:', userId),
  recordError: (error) => console.error('Crash report:', error),
};
