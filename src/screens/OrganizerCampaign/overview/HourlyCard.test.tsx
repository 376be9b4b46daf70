import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../__tests__/pressButton';
import { renderWithProviders } from '../../../__tests__/renderWithProviders';
import { HourlyCard } from './HourlyCard';

const COUNTS = [
  { hour: '2020-06-13T15:00:00Z', count: 4 },
  { hour: '2020-06-14T21:00:00Z', count: 1200 },
];

const renderCard = () =>
  renderWithProviders(
    <HourlyCard
      counts={COUNTS}
      timeZone="America/Sao_Paulo"
      hasEnded={false}
    />,
  );

test('the chart describes the latest day in the campaign’s time zone', async () => {
  await renderCard();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    /June 14, 2020\. 6:00\sPM: 1,200$/,
  );
});

test('the previous day replaces the chart', async () => {
  await renderCard();

  await pressButton('Previous day');

  expect(screen.getByRole('img')).toHaveAccessibleName(
    /June 13, 2020\. 12:00\sPM: 4$/,
  );
});

test('an ended campaign without finds does not suggest the poster', async () => {
  await renderWithProviders(<HourlyCard counts={[]} timeZone="UTC" hasEnded />);

  expect(screen.getByText(/ended before anyone found/)).toBeOnTheScreen();
});
