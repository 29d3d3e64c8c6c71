import type { DaySales, SalesReport } from '@/src/api/schema';
import { DAY_MS } from '@/src/lib/duration';

import { installFakeRestaurant } from './fake-restaurant';

export const SALES_ROUTE = 'GET /workspaces/workspace-1/reports/sales';

/** `dayCount` consecutive days from 1 January 2027, each with one order of `totalQar`. */
export function buildDays(dayCount: number, totalQar = '10.00'): DaySales[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: new Date(Date.UTC(2027, 0, 1) + index * DAY_MS).toISOString().slice(0, 10),
    totalQar,
    orderCount: 1,
  }));
}

export function buildSalesReport(overrides: Partial<SalesReport> = {}): SalesReport {
  return {
    from: '2027-01-13',
    to: '2027-01-15',
    totalQar: '1200.00',
    orderCount: 30,
    averageOrderQar: '40.00',
    previous: { from: '2027-01-10', to: '2027-01-12', totalQar: '1000.00', orderCount: 20, averageOrderQar: '50.00' },
    days: [
      { date: '2027-01-13', totalQar: '299.50', orderCount: 8 },
      { date: '2027-01-14', totalQar: '700.50', orderCount: 17 },
      { date: '2027-01-15', totalQar: '200.00', orderCount: 5 },
    ],
    hours: Array.from({ length: 24 }, (_, hour) => ({ hour, orderCount: hour === 13 ? 30 : 0 })),
    topProducts: [{ productId: 'product-1', name: { en: 'Karak', ar: 'كرك' }, quantity: 42, totalQar: '210.00' }],
    medianAcceptSeconds: 85,
    onTimeRate: 0.934,
    rejectedCount: 3,
    cancelledCount: 2,
    noShowCount: 1,
    ...overrides,
  };
}

/** A fake restaurant that answers every report request with `report`. */
export function installFakeReports(report = buildSalesReport(), data?: Parameters<typeof installFakeRestaurant>[0]) {
  const api = installFakeRestaurant(data);
  api.setRoute(SALES_ROUTE, () => report);
  return api;
}
