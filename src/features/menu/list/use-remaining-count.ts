import type { Product } from '@/src/api/schema';
import { getQatarDate } from '@/src/lib/qatar-time';
import { convertToServerTime } from '@/src/lib/server-clock';
import { useQatarDate } from '@/src/lib/use-qatar-date';

/**
 * Returns a function that gives a product's remaining count at `branchId`, or null without a limit. `soldToday` belongs
 * to the Qatar date of `fetchedAtMs`, so it counts as 0 from the next midnight, also offline.
 */
export function useRemainingCount(branchId: string | undefined, fetchedAtMs: number) {
  const areCountsCurrent = useQatarDate() <= getQatarDate(convertToServerTime(fetchedAtMs));

  return function getRemainingCount({ dailyLimit, soldToday }: Product): number | null {
    if (dailyLimit === null || branchId === undefined) return null;
    const soldCount = areCountsCurrent ? (soldToday[branchId] ?? 0) : 0;
    return Math.max(0, dailyLimit - soldCount);
  };
}
