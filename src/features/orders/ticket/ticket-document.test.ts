import { buildBranch, buildOrder, buildOrderItem, buildWorkspace } from '@/src/testing/factories';

import { buildTicketDocument } from './ticket-document';

test('an item is named in both languages', () => {
  const items = [buildOrderItem({ nameSnapshot: { en: 'Chicken shawarma', ar: 'شاورما دجاج' } })];

  const { html } = buildTicketDocument(buildOrder({ items }));

  expect(html).toContain('<p lang="en" dir="auto">Chicken shawarma</p><p lang="ar" dir="auto">شاورما دجاج</p>');
});

test('a name in one language is printed once', () => {
  const items = [buildOrderItem({ nameSnapshot: { en: '', ar: 'شاورما دجاج' } })];

  expect(buildTicketDocument(buildOrder({ items })).html.match(/شاورما دجاج/g)).toHaveLength(1);
});

test('the PIN and the token are absent even when the order object has them', () => {
  const order = { ...buildOrder(), pickupPin: '481920', pickupToken: 'secret-token' };

  expect(buildTicketDocument(order).html).not.toMatch(/481920|secret-token/);
});

test('every text that a user wrote is escaped', () => {
  const markup = '<img src="x">';
  const name = { en: markup, ar: markup };
  const options = [{ id: 'option-1', groupName: name, name, priceDeltaQar: '0.00' }];
  const items = [buildOrderItem({ nameSnapshot: name, options, note: markup })];
  const names = { nameEn: markup, nameAr: markup };

  const { html } = buildTicketDocument(
    buildOrder({ customerFirstName: markup, items }),
    buildWorkspace(names),
    buildBranch(names),
  );

  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img src=&#34;x&#34;&#62;/g)).toHaveLength(10);
});

test('the order time is in Qatar time', () => {
  expect(buildTicketDocument(buildOrder({ createdAt: '2027-01-14T21:01:00.000Z' })).html).toContain('2027-01-15 00:01');
});

test.each([
  ['2027-01-14T10:00:00.000Z', false],
  ['2027-01-14T10:10:00.000Z', true],
])('for a 10:00 pickup with estimatedReadyAt %s, the estimate is printed: %s', (estimatedReadyAt, expected) => {
  const { html } = buildTicketDocument(buildOrder({ pickupAt: '2027-01-14T10:00:00.000Z', estimatedReadyAt }));

  expect(html.includes('Ready by')).toBe(expected);
});

test('a cancelled order is stamped', () => {
  expect(buildTicketDocument(buildOrder({ status: 'cancelled' })).html).toContain('Cancelled');
});
