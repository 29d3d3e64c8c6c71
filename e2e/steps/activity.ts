import type { Locator } from '@playwright/test';

import type { App } from '../fixtures/app';

export const ACTIVITY_PATH = '/team?segment=activity';

export function getActivityRows(app: App): Locator {
  return app.page.getByRole('listitem');
}
