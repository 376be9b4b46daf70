import { screen } from '@testing-library/react-native';
import { ProgressBar } from './ProgressBar';
import { renderComponent } from './__tests__/renderComponent';

it.each([
  [90, 100, 90],
  [999, 1000, 99],
  [150, 100, 100],
  [0, 0, 0],
])('exposes %d of %d as %d percent', (value, max, expected) => {
  renderComponent(<ProgressBar label="Match ball" value={value} max={max} />);

  expect(
    screen.getByRole('progressbar', { name: 'Match ball' }),
  ).toHaveAccessibilityValue({ now: expected });
});
