import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCampaign, buildDrop, buildUser } from '../../__tests__/fixtures';
import { buildProblem } from '../../__tests__/mockApi';
import { pressButton } from '../../__tests__/pressButton';
import { renderApp } from '../../__tests__/renderApp';

const campaign = buildCampaign({ status: 'draft' });
const drop = buildDrop({ lat: campaign.centerLat, lng: campaign.centerLng });
const SAVE_ROUTE = `PATCH /organizer/drops/${drop.id}`;

async function openDropEditor() {
  const { api } = await renderApp({
    user: buildUser({ role: 'organizer' }),
    routes: {
      'GET /organizer/campaigns': { items: [campaign] },
      [`GET /organizer/campaigns/${campaign.id}`]: campaign,
      [`GET /organizer/campaigns/${campaign.id}/drops`]: { items: [drop] },
      [`GET /campaigns/${campaign.id}/rewards`]: { items: [] },
    },
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Organizer' }));
  await pressButton(new RegExp(campaign.name));
  fireEvent.press(await screen.findByRole('tab', { name: 'Drops' }));
  const title = await screen.findByText(drop.title);
  await act(async () => fireEvent.press(title));
  return api;
}

beforeEach(() => jest.useFakeTimers());

it('shows the server’s error for lat at the position field', async () => {
  const api = await openDropEditor();
  api.routes[SAVE_ROUTE] = buildProblem(422, 'validation_failed', {
    errors: [{ field: 'lat', code: 'outside_area' }],
  });

  await pressButton('Save drop');

  expect(
    await screen.findByText('Drop must be inside the campaign area'),
  ).toBeOnTheScreen();
});

it('shows a general error when the server rejects a field that the form lacks', async () => {
  const api = await openDropEditor();
  api.routes[SAVE_ROUTE] = buildProblem(422, 'validation_failed', {
    errors: [{ field: 'active', code: 'invalid' }],
  });

  await pressButton('Save drop');

  expect(await screen.findByText(/Some details need fixing/)).toBeOnTheScreen();
});

it('reports success when an earlier attempt already deleted the drop', async () => {
  const api = await openDropEditor();
  api.routes[`DELETE /organizer/drops/${drop.id}`] = buildProblem(
    404,
    'not_found',
  );

  await pressButton('Delete drop');
  await pressButton('Delete');

  expect(await screen.findByText('Drop deleted')).toBeOnTheScreen();
});
