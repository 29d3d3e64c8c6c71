import { act, screen } from '@testing-library/react-native';

import { buildOrder } from '@/src/testing/factories';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { renderApp } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

const EXPECTED_DOCUMENT = { name: 'A-1042', widthMm: 80, heightMm: 297, html: expect.stringContaining('West Bay') };

async function openTicketSheet() {
  const order = buildOrder({ code: 'A-1042', status: 'accepted' });
  installFakeRestaurant({ orders: [order] });
  const device = await renderApp({ path: `/orders/${order.id}` });
  await pressButton('Kitchen ticket');
  return device;
}

test('Share as PDF shares the 80 mm ticket', async () => {
  const { services } = await openTicketSheet();

  await pressButton(/^Share as PDF/);

  expect(services.printer.sharePdf).toHaveBeenCalledWith(EXPECTED_DOCUMENT);
});

test('Print works offline', async () => {
  const { services, setOnline } = await openTicketSheet();
  act(() => setOnline(false));

  await pressButton(/^Print/);

  expect(services.printer.print).toHaveBeenCalledWith(EXPECTED_DOCUMENT);
});

test('a second tap does not start a second print job', async () => {
  const { services } = await openTicketSheet();
  services.printer.print.mockReturnValue(new Promise(() => {}));
  await pressButton(/^Print/);

  await pressButton(/^Print/);

  expect(services.printer.print).toHaveBeenCalledTimes(1);
});

test('a failure is shown, and the sheet stays open for a retry', async () => {
  const { services } = await openTicketSheet();
  services.printer.print.mockRejectedValue(new Error('Print job failed'));

  await pressButton(/^Print/);

  expect(screen.getByText('The ticket was not sent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Print/ })).toBeEnabled();
});
