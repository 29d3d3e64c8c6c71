import { fireEvent, screen } from '@testing-library/react-native';

import type { ActivityEntry } from '@/src/api/schema';
import { DAY_MS } from '@/src/lib/duration';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { resizeWindow } from '@/src/testing/resize-window';
import { installFakeTeam } from '@/src/testing/team-factories';
import { pressButton, pressElement } from '@/src/testing/user-actions';

const ACTIVITY_ROUTE = 'GET /workspaces/workspace-1/activity';
const ACTIVITY_PATH = '/team?segment=activity';
const KARAK = { nameEn: 'Karak tea', nameAr: 'شاي كرك' };
const PRICE_CHANGE = { kind: 'price_changed', product: KARAK, oldPriceQar: '4.00', newPriceQar: '5.00' } as const;

function buildEntry(overrides: Partial<ActivityEntry> = {}): ActivityEntry {
  return {
    id: 'entry-1',
    kind: 'resumed',
    createdAt: '2021-01-14T09:00:00.000Z',
    actorName: 'Karim',
    branches: [],
    product: null,
    option: null,
    oldPriceQar: null,
    newPriceQar: null,
    until: null,
    extraPrepMinutes: null,
    weekdays: [],
    memberName: null,
    inviteEmail: null,
    role: null,
    ...overrides,
  };
}

function installFakeActivity(entries: ActivityEntry[]) {
  const api = installFakeTeam();
  api.setRoute(ACTIVITY_ROUTE, () => ({ results: entries, next: null }));
  return api;
}

function installTwoPages() {
  const api = installFakeTeam();
  api.setRoute(ACTIVITY_ROUTE, ({ query }) =>
    query.get('cursor') === 'entry-1'
      ? { results: [buildEntry({ id: 'entry-2', actorName: 'Hessa' })], next: null }
      : { results: [buildEntry()], next: 'entry-1' },
  );
  return api;
}

/** Ignores the invisible characters that set the direction of names. */
function querySentence(text: string) {
  return screen.queryByText(text, { normalizer: (content) => content.replace(/[\u200E\u200F\u2066-\u2069]/g, '') });
}

beforeEach(() => resizeWindow(390));

test.each<[Partial<ActivityEntry>, string]>([
  [PRICE_CHANGE, 'Karim changed the price of Karak tea'],
  [PRICE_CHANGE, 'From 4.00 QAR to 5.00 QAR'],
  [
    { kind: 'made_unavailable', product: KARAK, option: { nameEn: 'Large', nameAr: '' } },
    'Karim made Large (Karak tea) unavailable',
  ],
  [{ kind: 'hours_changed', weekdays: [0, 5] }, 'Sunday, Friday'],
  [{ kind: 'paused' }, 'Until resumed'],
  [{ kind: 'paused', until: '2021-01-14T09:30:00.000Z' }, 'Until 12:30'],
  [{ kind: 'paused', until: '2021-01-14T21:00:00.000Z' }, 'Until 15 Jan, 00:00'],
  [{ kind: 'busy_started', extraPrepMinutes: 20 }, 'Karim added 20 min to the prep time'],
  [{ kind: 'invite_sent', inviteEmail: null }, 'Karim invited a deleted account'],
  [{ kind: 'role_changed', memberName: 'Maria', role: 'manager' }, 'Role: Manager'],
  [
    { kind: 'member_assigned', memberName: 'Maria', branches: [{ nameEn: 'Lusail', nameAr: '' }] },
    'Karim added Maria to Lusail',
  ],
])('entry %# reads as its expected text', async (fields, expectedText) => {
  installFakeActivity([buildEntry(fields)]);

  await renderApp({ path: ACTIVITY_PATH });

  expect(querySentence(expectedText)).toBeOnTheScreen();
});

test('an Arabic sentence uses the Arabic name', async () => {
  installFakeActivity([buildEntry(PRICE_CHANGE)]);

  await renderApp({ path: ACTIVITY_PATH, language: 'ar' });

  expect(querySentence('تم تغيير سعر شاي كرك بواسطة Karim')).toBeOnTheScreen();
});

test('entries have one heading for each Qatar day', async () => {
  const instants = [Date.now(), Date.now() - DAY_MS, '2021-01-14T21:01Z', '2021-01-14T20:59Z', '2021-01-14T09:00Z'];
  installFakeActivity(
    instants.map((instant, index) => buildEntry({ id: `entry-${index}`, createdAt: new Date(instant).toISOString() })),
  );

  await renderApp({ path: ACTIVITY_PATH });

  for (const name of ['Today', 'Yesterday', 'Friday, 15 Jan 2021', 'Thursday, 14 Jan 2021']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('scrolling to the end appends the next page', async () => {
  installTwoPages();
  await renderApp({ path: ACTIVITY_PATH });

  fireEvent(screen.getByText('Thursday, 14 Jan 2021'), 'endReached');
  await advanceTime();

  expect(screen.getAllByText(/resumed orders/)).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Load older activity' })).toBeNull();
});

test('a failed next page keeps the rows and the button that loads it', async () => {
  const api = installTwoPages();
  await renderApp({ path: ACTIVITY_PATH });
  api.setRoute(ACTIVITY_ROUTE, () => buildErrorResponse(429, { code: 'too_many_requests' }));

  await pressButton('Load older activity');

  expect(querySentence('Karim resumed orders')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Load older activity' })).toBeEnabled();
});

test('returning to the list refetches only its first page', async () => {
  const api = installTwoPages();
  await renderApp({ path: ACTIVITY_PATH });
  await pressButton('Load older activity');
  await pressElement('tab', /Members/);

  await pressElement('tab', 'Activity');

  expect(api.getRequests(ACTIVITY_ROUTE).map(({ query }) => query.get('cursor'))).toEqual([null, 'entry-1', null]);
});

test('a change on another device appears without a refresh', async () => {
  const entries: ActivityEntry[] = [];
  installFakeActivity(entries);
  await renderApp({ path: ACTIVITY_PATH });
  entries.push(buildEntry());

  await sendStreamEvent('resource.changed', { resource: 'branches', workspaceId: 'workspace-1' });

  expect(querySentence('Karim resumed orders')).toBeOnTheScreen();
});

test('an empty list says what will appear in it', async () => {
  installFakeActivity([]);

  await renderApp({ path: ACTIVITY_PATH });

  expect(screen.getByText('No changes yet')).toBeOnTheScreen();
});

test('a skeleton is shown while the entries load', async () => {
  installFakeTeam().setRoute(ACTIVITY_ROUTE, neverRespond);

  await renderApp({ path: ACTIVITY_PATH });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a link to the activity shows staff the members instead', async () => {
  const api = installFakeTeam({ role: 'staff' });

  await renderApp({ path: ACTIVITY_PATH });

  expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
  expect(api.getRequests(ACTIVITY_ROUTE)).toEqual([]);
});

test('on a tablet, Activity replaces both people lists', async () => {
  installFakeActivity([buildEntry()]);
  resizeWindow(1024);
  await renderApp({ path: '/team' });

  await pressElement('tab', 'Activity');

  expect(querySentence('Karim resumed orders')).toBeOnTheScreen();
  expect(screen.queryByText('Maria Santos')).toBeNull();
});
