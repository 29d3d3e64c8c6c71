import { act, screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/src/lib/duration';
import type { Language } from '@/src/lib/language';
import { buildBranch, buildWorkspace } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond, type FakeApi } from '@/src/testing/fake-api';
import { buildSalesReport, installFakeReports, SALES_ROUTE } from '@/src/testing/fake-reports';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { pressButton, pressElement } from '@/src/testing/user-actions';

const EXPORT_ROUTE = 'GET /workspaces/workspace-1/orders/export';

/** Opens the report at 00:01 on 15 January in Qatar, which is still 14 January in UTC. */
async function openReport(language?: Language) {
  const device = await renderApp({ path: '/reports', language });
  jest.setSystemTime(new Date('2027-01-14T21:01:00Z'));
  await advanceTime(SECOND_MS);
  return device;
}

function getLastQuery(api: FakeApi, route = SALES_ROUTE) {
  return Object.fromEntries(api.getRequests(route).at(-1)?.query ?? []);
}

test.each([
  ['Today', '2027-01-15'],
  ['7 days', '2027-01-09'],
  ['30 days', '2026-12-17'],
])('%s starts on %s and ends on the current Qatar date', async (period, from) => {
  const api = installFakeReports();
  await openReport();

  await pressElement('tab', period);

  expect(getLastQuery(api)).toMatchObject({ from, to: '2027-01-15' });
});

test.each([
  ['2027-01-02', '2027-01-15'],
  ['2025-03-01', '2026-03-01'],
])('a custom range from %s ends on %s, within 366 days', async (from, to) => {
  const api = installFakeReports();
  const { services } = await openReport();
  await pressElement('tab', 'Custom');
  services.dateTimePicker.open.mockResolvedValueOnce(from);

  await pressButton(/^From,/);

  expect(getLastQuery(api)).toMatchObject({ from, to });
});

test.each([
  [/^Lusail/, 'branch-2'],
  ['All my branches', undefined],
])('choosing %s requests branchId %s', async (choice, branchId) => {
  const branches = [buildBranch(), buildBranch({ id: 'branch-2', nameEn: 'Lusail' })];
  const api = installFakeReports(buildSalesReport(), { branches });
  await openReport();
  await pressButton(/^Change branch/);

  await pressElement('radio', choice);

  expect(getLastQuery(api).branchId).toBe(branchId);
});

test.each([
  'Sales, 1,200.00 QAR, Up 20%, Before: 1,000.00 QAR',
  'Orders, 30, Up 50%, Before: 20',
  'Average order, 40.00 QAR, Down 20%, Before: 50.00 QAR',
  'Median time to accept, 1 min 25 s',
  'Ready on time, 93%',
  'Rejected, 3',
  'Cancelled, 2',
  'No-show, 1',
  '13:00 – 14:00, 30 orders',
])('the report states "%s"', async (figure) => {
  installFakeReports();

  await openReport();

  const normalizer = (text: string) => text.replace(/[\u2066\u2069]/g, '');
  expect(screen.getByLabelText(figure, { normalizer })).toBeOnTheScreen();
});

test('a previous period without sales gives no percentage', async () => {
  const previous = { ...buildSalesReport().previous, totalQar: '0.00' };
  installFakeReports(buildSalesReport({ previous }));

  await openReport();

  expect(screen.getByLabelText('Sales, 1,200.00 QAR, Before: 0.00 QAR')).toBeOnTheScreen();
});

test('top products are named in the interface language', async () => {
  installFakeReports();

  await openReport('ar');

  expect(screen.getByText('كرك')).toBeOnTheScreen();
});

test('the chart starts on the best day', async () => {
  installFakeReports();

  await openReport();

  expect(screen.getByRole('radio', { name: '14 Jan, 700.50 QAR, 17 orders' })).toBeChecked();
});

test.each([
  ['radio', /^13 Jan/, '299.50 QAR'],
  ['button', 'Later in Sales by day', '200.00 QAR'],
] as const)("pressing the %s %s shows that day's sales", async (role, name, expectedAmount) => {
  installFakeReports();
  await openReport();

  await pressElement(role, name);

  expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
});

test('a period without sales says so and still counts rejected orders', async () => {
  installFakeReports(buildSalesReport({ orderCount: 0, totalQar: '0.00', topProducts: [] }));

  await openReport();

  expect(screen.getByText('No sales in this period')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rejected, 3')).toBeOnTheScreen();
});

test('a pending report shows a skeleton', async () => {
  installFakeReports().setRoute(SALES_ROUTE, neverRespond);

  await openReport();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads a report that failed', async () => {
  const api = installFakeReports();
  api.setRoute(SALES_ROUTE, () => buildErrorResponse(400, { code: 'invalid' }));
  await openReport();
  api.setRoute(SALES_ROUTE, () => buildSalesReport());

  await pressButton('Retry');

  expect(screen.getByText('1,200.00 QAR')).toBeOnTheScreen();
});

test('going offline keeps the report and disables the export', async () => {
  installFakeReports();
  const { setOnline } = await openReport();

  act(() => setOnline(false));
  await advanceTime();

  expect(screen.getByText('1,200.00 QAR')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export orders' })).toBeDisabled();
});

test('a deep link shows staff the permission message and requests no report', async () => {
  const api = installFakeReports(buildSalesReport(), { workspaces: [buildWorkspace({ role: 'staff' })] });

  await openReport();

  expect(screen.getByText('Sales are shown to the owner and managers only.')).toBeOnTheScreen();
  expect(api.getRequests(SALES_ROUTE)).toEqual([]);
});

test('the export shares the orders of the chosen period and branch', async () => {
  const api = installFakeReports();
  api.setRoute(EXPORT_ROUTE, () => new Response('A-1001,مريم'));
  const { services } = await openReport();
  await pressElement('tab', '7 days');

  await pressButton('Export orders');

  expect(getLastQuery(api, EXPORT_ROUTE)).toEqual({ from: '2027-01-09', to: '2027-01-15', branchId: 'branch-1' });
  expect(services.fileSharer.sharedFiles).toEqual([
    { fileName: 'orders-2027-01-09-2027-01-15.csv', mimeType: 'text/csv', text: 'A-1001,مريم' },
  ]);
});

test('the export button is busy during the download', async () => {
  installFakeReports().setRoute(EXPORT_ROUTE, neverRespond);
  await openReport();

  await pressButton('Export orders');

  expect(screen.getByRole('button', { name: 'Export orders' })).toBeBusy();
});

test('a failed export offers Retry', async () => {
  installFakeReports().setRoute(EXPORT_ROUTE, () => new Response(null, { status: 500 }));
  await openReport();

  await pressButton('Export orders');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
