import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { HoursOverride } from '@/src/api/schema';
import { buildDayHours, buildOverride } from '@/src/testing/hours-factories';
import { renderWithPicker } from '@/src/testing/render-with-picker';
import { pressButton, pressElement } from '@/src/testing/user-actions';

import { HoursOverridesEditor } from './hours-overrides-editor';

const RAMADAN = buildOverride('2027-02-08', '2027-03-09', buildDayHours('18:00', '02:00'));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T09:00:00Z') }));

function renderEditor(overrides: HoursOverride[] = [], errors?: object) {
  function ControlledEditor() {
    const [value, setValue] = useState(overrides);
    return <HoursOverridesEditor value={value} onChange={setValue} errors={errors} />;
  }
  return renderWithPicker(<ControlledEditor />);
}

test('the Ramadan preset has evening hours on the dates that the user picks', async () => {
  const { pickValue } = renderEditor();
  await pressButton('Ramadan hours');

  await pickValue('First day', '2027-02-08');
  await pickValue('Last day', '2027-03-09');

  expect(screen.getByRole('button', { name: '8 Feb – 9 Mar, 17:00 – 03:00 next day' })).toBeVisible();
});

test('the Eid preset is closed, and starts without dates or errors', async () => {
  renderEditor();

  await pressButton('Closed (Eid)');

  expect(screen.getByRole('button', { name: 'New period, Closed' })).toBeExpanded();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the last day cannot be picked before the first', async () => {
  const { picker, pickValue } = renderEditor([RAMADAN]);
  await pressButton(/^8 Feb/);

  await pickValue('Last day', null);

  expect(picker.open).toHaveBeenCalledWith({ mode: 'date', value: '2027-03-09', minimumDate: '2027-02-08' });
});

test('a first day after the last shows its error before saving', async () => {
  const { pickValue } = renderEditor([RAMADAN]);
  await pressButton(/^8 Feb/);

  await pickValue('First day', '2027-03-10');

  expect(screen.getByRole('alert')).toHaveTextContent('The last day cannot be before the first day');
});

test('a collapsed period shows that it overlaps another', () => {
  renderEditor([RAMADAN, buildOverride('2027-03-09', '2027-03-11')]);

  expect(screen.getByRole('alert')).toHaveTextContent('These dates overlap another period');
});

test.each([
  ['a period', [{ endDate: { message: 'Refused' } }]],
  ['the list', { message: 'Refused' }],
])("the form's error for %s is shown once", (_name, errors) => {
  renderEditor([RAMADAN], errors);

  expect(screen.getByRole('alert')).toHaveTextContent('Refused');
});

test('each period shows its own error from the form', () => {
  const errors = [{ endDate: { message: 'First refusal' } }, { startDate: { message: 'Second refusal' } }];

  renderEditor([RAMADAN, buildOverride('2027-03-10', '2027-03-12')], errors);

  expect(screen.getByText('First refusal')).toBeVisible();
  expect(screen.getByText('Second refusal')).toBeVisible();
});

test('a period that is closed and opened again keeps its hours', async () => {
  renderEditor([RAMADAN]);
  await pressButton(/^8 Feb/);
  await pressElement('checkbox', 'Closed all day');

  await pressElement('checkbox', 'Closed all day');

  expect(screen.getByRole('button', { name: '8 Feb – 9 Mar, 18:00 – 02:00 next day' })).toBeVisible();
});

test('removing a period keeps the others', () => {
  renderEditor([RAMADAN, buildOverride('2027-03-10', '2027-03-10')]);

  fireEvent.press(screen.getAllByRole('button', { name: 'Remove this period' })[0]!);

  expect(screen.queryByRole('button', { name: /^8 Feb/ })).toBeNull();
  expect(screen.getByRole('button', { name: '10 Mar, Closed' })).toBeVisible();
});

test('only a period before today is marked as ended', () => {
  renderEditor([buildOverride('2027-01-12', '2027-01-13'), buildOverride('2027-01-14', '2027-01-14')]);

  expect(screen.getAllByText('Ended')).toHaveLength(1);
});

test('the limit replaces the presets at 50 periods', () => {
  renderEditor(
    Array.from({ length: 50 }, (_, index) => buildOverride(`${2030 + index}-01-01`, `${2030 + index}-01-02`)),
  );

  expect(screen.getByText(/up to 50 periods/)).toBeVisible();
  expect(screen.queryByText('Ramadan hours')).toBeNull();
});
