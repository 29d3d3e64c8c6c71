import { expect } from '@playwright/test';

import { LANGUAGES } from '@/src/lib/language';

import type { App } from '../fixtures/app';
import { test } from '../fixtures/test';
import { VIEWPORTS } from '../harness/viewports';

function getTabBounds(app: App, tab: 'menu' | 'settings'): Promise<DOMRect> {
  return app.getTab(app.t(`common.tabs.${tab}`)).evaluate((element) => element.getBoundingClientRect());
}

test.use({ viewport: VIEWPORTS.tablet });

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ language });

    test('the tabs form a column at the start side', async ({ app, restaurant }) => {
      await app.open({ account: restaurant.owner });

      const menu = await getTabBounds(app, 'menu');
      const settings = await getTabBounds(app, 'settings');

      const startOffset = language === 'ar' ? VIEWPORTS.tablet.width - menu.right : menu.left;
      expect(startOffset).toBeLessThan(menu.width);
      expect(settings.left).toBe(menu.left);
      expect(settings.top).toBeGreaterThan(menu.bottom);
    });
  });
}

test('a rail tab opens its screen', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.owner });

  await app.getTab(app.t('common.tabs.settings')).click();

  await expect(app.getButton(app.t('settings.profile.edit'))).toBeVisible();
});

test('an open sheet stays open when the tab bar replaces the rail', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.owner, path: '/settings' });
  await app.getText(app.t('settings.signOut')).click();

  await app.page.setViewportSize(VIEWPORTS.phone);

  await expect(app.page.getByRole('tablist', { includeHidden: true })).toHaveCSS('flex-direction', 'row');
  await expect(app.getDialogButton(app.t('settings.signOut'))).toBeVisible();
});
