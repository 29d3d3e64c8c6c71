import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/src/testing/render-component';

import { SegmentedControl } from './segmented-control';

const SEGMENTS = [
  { value: 'new', label: 'New', count: 3, isAlert: true },
  { value: 'done', label: 'Done', count: 128 },
];

test('the selected segment is named with its count', () => {
  renderComponent(<SegmentedControl segments={SEGMENTS} value="new" onChange={jest.fn()} />);

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('New, 3');
});

test('a count above 99 is abbreviated', () => {
  renderComponent(<SegmentedControl segments={SEGMENTS} value="new" onChange={jest.fn()} />);

  expect(screen.getByRole('tab', { name: 'Done, 128' })).toHaveTextContent('Done99+');
});

test('a press reports the value of the segment', async () => {
  const onChange = jest.fn();
  renderComponent(<SegmentedControl segments={SEGMENTS} value="new" onChange={onChange} />);

  await userEvent.press(screen.getByRole('tab', { name: 'Done, 128' }));

  expect(onChange).toHaveBeenCalledWith('done');
});
