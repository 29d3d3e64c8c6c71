import type { Page } from '@playwright/test';

import type { App } from '../fixtures/app';

/** Prints from the open ticket sheet, and returns the tab in which the preview shows the ticket. */
export async function printTicket(app: App): Promise<Page> {
  const [ticketPage] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.page
      .getByRole('dialog')
      .getByRole('button', { name: app.t('ticket.print.detail') })
      .click(),
  ]);
  await ticketPage.waitForLoadState();
  return ticketPage;
}
