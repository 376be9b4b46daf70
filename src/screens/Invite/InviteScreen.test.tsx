import { screen } from '@testing-library/react-native';
import { Stack } from '../../navigation/Stack';
import { buildMembership } from '../../__tests__/fixtures';
import { pressButton } from '../../__tests__/pressButton';
import { renderWithProviders } from '../../__tests__/renderWithProviders';
import { InviteScreen } from './InviteScreen';

const url = 'https://perambo.test/c/baixa?ref=7KQ4M2XD';

function renderInvite() {
  return renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        name="Invite"
        component={InviteScreen}
        initialParams={{ campaignId: 'campaign-1' }}
      />
    </Stack.Navigator>,
    {
      routes: {
        'POST /referrals': { token: '7KQ4M2XD', url },
        'GET /me/memberships': {
          items: [buildMembership({ referralCount: 3 })],
        },
      },
    },
  );
}

test('shows the code and the friends who joined', async () => {
  await renderInvite();

  expect(await screen.findByText('7KQ4 M2XD')).toBeOnTheScreen();
  expect(await screen.findByText('3 friends joined')).toBeOnTheScreen();
});

test('shares the link', async () => {
  const { device } = await renderInvite();

  await pressButton('Share invitation');

  expect(device.getState().shares).toEqual([
    { message: expect.stringContaining(url) },
  ]);
});

test('copies the link', async () => {
  const { device } = await renderInvite();

  await pressButton('Copy link');

  expect(device.getState().clipboardText).toBe(url);
});
