import { MINUTE_MS } from '@/src/lib/duration';
import { buildOrder } from '@/src/testing/factories';

import { getOrderUrgency } from './order-urgency';

test.each([
  [1.9, 'success'],
  [2, 'warning'],
  [5, 'error'],
])('a new order that is %d minutes old has the %s tone', (ageMinutes, expectedTone) => {
  const order = buildOrder();

  expect(getOrderUrgency(order, Date.parse(order.createdAt) + ageMinutes * MINUTE_MS).tone).toBe(expectedTone);
});

test.each([
  [5.1, 'onTime'],
  [5, 'dueSoon'],
  [-0.1, 'late'],
])('an accepted order with %d minutes to pickup is %s', (remainingMinutes, expectedLevel) => {
  const order = buildOrder({ status: 'accepted' });

  expect(getOrderUrgency(order, Date.parse(order.pickupAt) - remainingMinutes * MINUTE_MS).level).toBe(expectedLevel);
});
