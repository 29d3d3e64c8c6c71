import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { WeeklyHours } from '@/src/api/schema';
import { buildDayHours, buildWeek } from '@/src/testing/hours-factories';
import { renderWithPicker } from '@/src/testing/render-with-picker';
import { pressButton, pressElement } from '@/src/testing/user-actions';

import { HoursEditor } from './hours-editor';

const DAYTIME = buildDayHours('08:00', '23:00');

beforeEach(() => jest.useFakeTimers());

function renderEditor(days: Partial<WeeklyHours> = {}, errors?: object) {
  function ControlledEditor() {
    const [value, setValue] = useState(buildWeek(days));
    return <HoursEditor value={value} onChange={setValue} errors={errors} />;
  }
  return renderWithPicker(<ControlledEditor />);
}

function getRow(name: string) {
  return screen.getByRole('button', { name });
}

test('warns when every day is closed', () => {
  renderEditor();

  expect(screen.getByText(/Every day is closed/)).toBeVisible();
});

test('a day that is switched on takes the times of the first open day', () => {
  renderEditor({ 0: buildDayHours('09:00', '21:00', ['14:00', '15:00']) });

  fireEvent.press(screen.getByRole('switch', { name: 'Open on Monday' }));

  expect(getRow('Monday, 09:00 – 21:00')).toBeExpanded();
});

test('a day that is switched off and on again keeps its hours', async () => {
  renderEditor({ 5: buildDayHours('10:00', '22:00', ['11:00', '13:00']) });
  await pressElement('switch', 'Open on Friday');

  await pressElement('switch', 'Open on Friday');

  expect(getRow('Friday, 10:00 – 22:00, Break 11:00 – 13:00')).toBeVisible();
});

test('a closing time before the opening time is labelled next day', async () => {
  const { pickValue } = renderEditor({ 4: buildDayHours('18:00', '23:00') });
  await pressButton(/^Thursday/);

  await pickValue('Closes', '02:00');

  expect(getRow('Thursday, 18:00 – 02:00 next day')).toBeVisible();
  expect(getRow('Closes, 02:00, next day')).toBeVisible();
});

test('a day can be open for 24 hours', async () => {
  renderEditor({ 0: DAYTIME });
  await pressButton(/^Sunday/);

  await pressElement('checkbox', 'Open 24 hours');

  expect(getRow('Sunday, Open 24 hours')).toBeVisible();
});

test('Copy to all days opens every day with the same times and breaks', async () => {
  renderEditor({ 1: buildDayHours('07:00', '22:00', ['14:00', '16:00']) });
  await pressButton(/^Monday/);

  await pressButton('Copy to all days');

  expect(screen.getAllByRole('button', { name: /day, 07:00 – 22:00, Break 14:00 – 16:00$/ })).toHaveLength(7);
});

test('the Friday prayer break can be edited', async () => {
  const { pickValue } = renderEditor({ 5: DAYTIME });
  await pressButton(/^Friday,/);
  await pressButton('Friday prayer break');

  await pickValue('Break until', '13:00');

  expect(getRow('Friday, 08:00 – 23:00, Break 11:15 – 13:00')).toBeVisible();
});

test.each([
  ['on Thursday', /^Thursday,/, { 4: DAYTIME }],
  ['twice', /^Friday,/, { 5: buildDayHours('08:00', '23:00', ['11:00', '13:00']) }],
  ['when Friday opens after the prayer', /^Friday,/, { 5: buildDayHours('13:00', '23:00') }],
])('the Friday prayer break is not offered %s', async (_name, rowName, days) => {
  renderEditor(days);

  await pressButton(rowName);

  expect(screen.queryByRole('button', { name: 'Friday prayer break' })).toBeNull();
});

test('a break can be removed', async () => {
  renderEditor({ 0: buildDayHours('08:00', '23:00', ['11:00', '12:00'], ['15:00', '16:00']) });
  await pressButton(/^Sunday/);

  await pressButton('Remove the break from 11:00 to 12:00');

  expect(getRow('Sunday, 08:00 – 23:00, Break 15:00 – 16:00')).toBeVisible();
});

test('the limit replaces Add a break after the fourth', async () => {
  renderEditor({ 0: DAYTIME });
  await pressButton(/^Sunday/);

  for (let breakCount = 0; breakCount < 4; breakCount++) await pressButton('Add a break');

  expect(screen.getByText('A day can have up to 4 breaks.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add a break' })).toBeNull();
});

test('a break that falls outside new hours shows its error before saving', async () => {
  const { pickValue } = renderEditor({ 5: buildDayHours('08:00', '23:00', ['11:15', '12:45']) });
  await pressButton(/^Friday,/);

  await pickValue('Opens', '12:00');

  expect(screen.getByRole('alert')).toHaveTextContent('A break must be within the opening hours');
});

test("a collapsed day shows the form's error", () => {
  renderEditor({ 2: DAYTIME }, [undefined, undefined, { open: { message: 'Refused by the server' } }]);

  expect(screen.getByRole('alert')).toHaveTextContent('Refused by the server');
});
