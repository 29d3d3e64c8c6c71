import { screen } from '@testing-library/react-native';

import { buildBranch } from '@/src/testing/factories';
import { installFakeBranches } from '@/src/testing/fake-branches';
import { renderApp } from '@/src/testing/render-app';
import { fillField, pressElement } from '@/src/testing/user-actions';

function buildBranches(branchCount: number) {
  return Array.from({ length: branchCount }, (_, index) =>
    buildBranch({ id: `branch-${index}`, nameEn: `Kiosk ${index}` }),
  );
}

test('a closed branch shows its next opening in Qatar time', async () => {
  installFakeBranches({ branches: [buildBranch({ openState: 'closed', nextOpeningAt: '2099-03-05T05:00:00.000Z' })] });

  await renderApp({ path: '/branches' });

  expect(screen.getByRole('link')).toHaveTextContent(/Closed.*Opens 5 Mar 2099, 08:00/);
});

test('a pause on another device appears without a refresh', async () => {
  const api = installFakeBranches();
  await renderApp({ path: '/branches' });

  await api.replaceBranches([buildBranch({ openState: 'paused', pickupPaused: true })]);

  expect(screen.getByRole('link')).toHaveTextContent(/Paused.*Not taking orders/);
});

test.each(['manager', 'staff'] as const)('role %s has no Add button', async (role) => {
  installFakeBranches({ role });

  await renderApp({ path: '/branches' });

  expect(screen.getByRole('link')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add branch' })).toBeNull();
});

test('search narrows a long list', async () => {
  installFakeBranches({ branches: buildBranches(8) });
  await renderApp({ path: '/branches' });

  await fillField('Search by name or area', 'kiosk 7');

  expect(screen.getByRole('link')).toHaveTextContent(/Kiosk 7/);
});

test('Add is disabled at 100 branches, with the reason', async () => {
  installFakeBranches({ branches: buildBranches(100) });

  await renderApp({ path: '/branches' });

  expect(screen.getByText(/limit of 100 branches/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add branch' })).toBeDisabled();
});

test('staff get a read-only detail', async () => {
  installFakeBranches({ role: 'staff' });
  await renderApp({ path: '/branches' });

  await pressElement('link', /West Bay/);

  expect(screen.getByText('Only the owner and managers can change this branch.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});

test('a manager cannot open the form for a new branch', async () => {
  installFakeBranches({ role: 'manager' });

  await renderApp({ path: '/branches/new' });

  expect(screen.getByText('Only the owner can add a branch.')).toBeOnTheScreen();
});
