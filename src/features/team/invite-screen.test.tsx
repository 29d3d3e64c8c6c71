import { screen } from '@testing-library/react-native';

import { buildBranch } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { renderApp } from '@/src/testing/render-app';
import { buildInvite, installFakeTeam } from '@/src/testing/team-factories';
import { fillField, pressButton, pressElement } from '@/src/testing/user-actions';

const CREATE_ROUTE = 'POST /workspaces/workspace-1/invites';

async function fillInviteForm(email = 'sami@example.com'): Promise<void> {
  await renderApp({ path: '/team/invite' });
  await fillField('E-mail', email);
  await pressElement('checkbox', 'Lusail');
}

test('an invite carries the trimmed address, the role and the branches', async () => {
  const api = installFakeTeam();
  api.setRoute(CREATE_ROUTE, () => buildInvite());
  await fillInviteForm(' sami@example.com ');
  await pressElement('radio', 'Manager');

  await pressButton('Send invitation');

  expect(api.getRequests(CREATE_ROUTE).map(({ body }) => body)).toEqual([
    { email: 'sami@example.com', role: 'manager', branchIds: ['branch-2'] },
  ]);
});

test('a sent invite is shown in the Invites segment', async () => {
  const api = installFakeTeam();
  api.setRoute(CREATE_ROUTE, () => (api.team.invites = [buildInvite()])[0]);
  await fillInviteForm();

  await pressButton('Send invitation');

  expect(screen.getByRole('tab', { name: 'Invites, 1' })).toBeSelected();
});

test('an invite needs a valid address and a branch', async () => {
  const api = installFakeTeam();
  await renderApp({ path: '/team/invite' });

  await pressButton('Send invitation');

  expect(screen.getByText('Enter an e-mail address, like name@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one branch')).toBeOnTheScreen();
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('a duplicate invite is explained beside the address, and the draft is kept', async () => {
  const fields = { email: ['Already invited'] };
  installFakeTeam().setRoute(CREATE_ROUTE, () => buildErrorResponse(400, { code: 'invalid', fields }));
  await fillInviteForm();

  await pressButton('Send invitation');

  expect(screen.getByLabelText('E-mail')).toHaveProp('accessibilityHint', 'Already invited');
  expect(screen.getByRole('checkbox', { name: 'Lusail' })).toBeChecked();
});

test('a manager can offer only the staff role', async () => {
  installFakeTeam({ role: 'manager' });

  await renderApp({ path: '/team/invite' });

  expect(screen.getByRole('radio')).toHaveTextContent('Staff');
});

test('a single branch is preselected', async () => {
  installFakeTeam().data.branches = [buildBranch()];

  await renderApp({ path: '/team/invite' });

  expect(screen.getByRole('checkbox', { name: 'West Bay' })).toBeChecked();
});

test('an owner without a branch is asked to add one first', async () => {
  installFakeTeam().data.branches = [];

  await renderApp({ path: '/team/invite' });

  expect(screen.getByRole('button', { name: 'Add a branch' })).toBeOnTheScreen();
});

test('staff who follow a link to the form get the permission message', async () => {
  installFakeTeam({ role: 'staff' });

  await renderApp({ path: '/team/invite' });

  expect(screen.getByText('You do not have permission to see this')).toBeOnTheScreen();
});

test('leaving a draft asks for confirmation', async () => {
  installFakeTeam();
  await fillInviteForm();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
