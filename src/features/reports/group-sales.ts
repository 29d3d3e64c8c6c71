import type { DateRange } from '@/src/api/reports';
import type { SalesReport } from '@/src/api/schema';
import { sumAmounts } from '@/src/lib/money';

/** More bars than this are under 3 points wide on a phone. */
const MAX_DAILY_BAR_COUNT = 62;
const DAYS_PER_WEEK = 7;

interface SalesInterval extends DateRange {
  totalQar: string;
  orderCount: number;
}

/** Groups a long range into weeks that are counted back from its last day, so only the first week can be shorter. */
export function groupSales(days: SalesReport['days']): { unit: 'day' | 'week'; intervals: SalesInterval[] } {
  const unit = days.length > MAX_DAILY_BAR_COUNT ? 'week' : 'day';
  const groupSize = unit === 'week' ? DAYS_PER_WEEK : 1;
  const intervals: SalesInterval[] = [];
  days.forEach(({ date, totalQar, orderCount }, index) => {
    const current = intervals.at(-1);
    if (!current || (days.length - index) % groupSize === 0) {
      intervals.push({ from: date, to: date, totalQar, orderCount });
      return;
    }
    current.to = date;
    current.totalQar = sumAmounts([current.totalQar, totalQar]);
    current.orderCount += orderCount;
  });
  return { unit, intervals };
}
