import { screen } from '@testing-library/react-native';

import { buildDayHours, buildOverride, buildWeek } from '@/src/testing/hours-factories';
import { renderComponent } from '@/src/testing/render-component';

import { HoursSummary } from './hours-summary';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T09:00:00Z') }));

test.each([
  [null, 'Friday, Closed'],
  [buildDayHours('00:00', '00:00'), 'Friday, Open 24 hours'],
  [buildDayHours('06:00', '06:00'), 'Friday, 06:00 – 06:00 next day'],
  [buildDayHours('08:00', '23:00', ['11:00', '13:00']), 'Friday, 08:00 – 23:00, Break 11:00 – 13:00'],
])('describes %j as "%s"', (hours, expectedLabel) => {
  renderComponent(<HoursSummary hours={buildWeek({ 5: hours })} overrides={[]} />);

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

test('lists the periods that have not ended, earliest first', () => {
  const overrides = [
    buildOverride('2027-03-10', '2027-03-12'),
    buildOverride('2027-01-01', '2027-01-13'),
    buildOverride('2027-01-14', '2027-01-14'),
  ];

  renderComponent(<HoursSummary hours={buildWeek()} overrides={overrides} />);

  const labels = screen.getAllByLabelText(/^\d/).map((row) => row.props['aria-label']);
  expect(labels).toEqual(['14 Jan, Closed', '10 Mar – 12 Mar, Closed']);
});
