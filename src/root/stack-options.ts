import { colors } from '@/src/theme/colors';

/** Screens draw their own headers. */
export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
