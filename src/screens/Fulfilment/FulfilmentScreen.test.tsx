import { act, screen } from '@testing-library/react-native';
import { Stack } from '../../navigation/Stack';
import { buildFulfilledRedemption } from '../../__tests__/buildFulfilledRedemption';
import { buildCampaign } from '../../__tests__/fixtures';
import { buildProblem, failConnection } from '../../__tests__/mockApi';
import { pressButton } from '../../__tests__/pressButton';
import { renderWithProviders } from '../../__tests__/renderWithProviders';
import { FulfilmentScreen } from './FulfilmentScreen';

const CODE = '7KQ4M2XD';
const FULFIL = `POST /redemptions/${CODE}/fulfil`;
const STAFF_CAMPAIGNS = 'GET /me/staff-campaigns';
const UNDO_NAME = /^Undo handover/;

async function renderDesk(
  response: object = buildFulfilledRedemption(),
  campaignId?: string,
) {
  const view = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        name="Fulfilment"
        component={FulfilmentScreen}
        initialParams={{ campaignId }}
      />
    </Stack.Navigator>,
    {
      routes: {
        [FULFIL]: response,
        [`POST /redemptions/${CODE}/undo`]: {},
        [STAFF_CAMPAIGNS]: { items: [buildCampaign()] },
      },
    },
  );
  async function scanText(qrCodeText: string, expectedText: string | RegExp) {
    await act(async () => view.device.update({ qrCodeText }));
    await screen.findByText(expectedText);
  }
  return { ...view, scanText };
}

const buildDuplicate = (
  options: Parameters<typeof buildFulfilledRedemption>[0],
) =>
  buildProblem(409, 'already_fulfilled', {
    result: buildFulfilledRedemption(options),
  });

test.each([
  ['Handed over', buildFulfilledRedemption(), 'success'],
  ['Already used', buildDuplicate({}), 'error'],
  ['Code expired', buildProblem(422, 'redemption_expired'), 'error'],
  ['Unknown code', buildProblem(404, 'not_found'), 'error'],
  ['Too many attempts', buildProblem(429, 'rate_limited'), 'error'],
  ['Couldn’t check', buildProblem(500, 'internal_error'), 'error'],
  ['No connection', failConnection, 'error'],
])('shows "%s" with its haptic feedback', async (title, response, expected) => {
  const { scanText, device } = await renderDesk(response);

  await scanText(CODE, title);

  expect(device.getState().hapticFeedbacks).toEqual([expected]);
});

test('a handed-over code that stays in view is not sent again', async () => {
  const { scanText, api } = await renderDesk();
  await scanText(CODE, 'Handed over');

  await scanText(CODE, /^Same code scanned again/);

  expect(screen.getByText('Handed over')).toBeOnTheScreen();
  expect(api.getRequests(FULFIL)).toHaveLength(1);
});

test('an undone code that stays in view is not fulfilled again', async () => {
  const { scanText, api } = await renderDesk();
  await scanText(CODE, 'Handed over');
  await pressButton(UNDO_NAME);

  await scanText(CODE, 'Handover undone');

  expect(api.getRequests(FULFIL)).toHaveLength(1);
});

test('the same code from the next fan is checked again', async () => {
  const { scanText, api } = await renderDesk();
  await scanText(CODE, 'Handed over');
  await pressButton('Next fan');
  api.routes[FULFIL] = buildDuplicate({});

  await scanText(CODE, 'Already used');

  expect(api.getRequests(FULFIL)).toHaveLength(2);
});

test('a QR code of another kind is refused without replacing the result', async () => {
  const { scanText, device } = await renderDesk();
  await scanText(CODE, 'Handed over');

  await scanText('https://perambo.test/c/derby', /isn’t a prize code/);

  expect(screen.getByText('Handed over')).toBeOnTheScreen();
  expect(device.getState().hapticFeedbacks).toEqual(['success', 'error']);
});

test('undo shows the time that remains', async () => {
  const { scanText } = await renderDesk(buildDuplicate({ ageMs: 65_000 }));

  await scanText(CODE, 'Already used');

  expect(screen.getByRole('button', { name: UNDO_NAME })).toHaveAccessibleName(
    /· 0:\d\d$/,
  );
});

test.each([
  ['after two minutes', { ageMs: 121_000 }],
  ['for another user’s handover', { fulfilledById: 'user-2' }],
])('undo is not offered %s', async (_name, options) => {
  const { scanText } = await renderDesk(buildDuplicate(options));

  await scanText(CODE, 'Already used');

  expect(screen.queryByRole('button', { name: UNDO_NAME })).toBeNull();
});

test('a prize of another campaign is pointed out', async () => {
  const { scanText } = await renderDesk(undefined, 'campaign-2');

  await scanText(CODE, 'Handed over');

  expect(screen.getByText(/another campaign: Baixa/)).toBeOnTheScreen();
});

test('revoked staff learn why the code is unknown', async () => {
  const { device, api } = await renderDesk(buildProblem(404, 'not_found'));
  api.routes[STAFF_CAMPAIGNS] = { items: [] };

  await act(async () => device.update({ qrCodeText: CODE }));

  expect(
    await screen.findByText('You’re no longer on a prize desk'),
  ).toBeOnTheScreen();
});
