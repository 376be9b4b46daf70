import { screen } from '@testing-library/react-native';
import { Stack } from '../../navigation/Stack';
import { buildDrop } from '../../__tests__/fixtures';
import { pressButton } from '../../__tests__/pressButton';
import { renderWithProviders } from '../../__tests__/renderWithProviders';
import { DropPreviewScreen } from './DropPreviewScreen';

const SLIDER = {
  id: 'slider',
  order: 0,
  type: 'slider',
  prompt: 'How many?',
} as const;

it.each([
  ['collectible', ['Collect']],
  ['quiz', ['Submit answers']],
  ['moment', ['Share a postcard instead', 'Share']],
] as const)(
  'plays a %s without location, requests or a queue entry',
  async (kind, buttonNames) => {
    const drop = buildDrop({ kind, questions: [SLIDER] });
    const { stores } = await renderWithProviders(
      <Stack.Navigator>
        <Stack.Screen
          name="DropPreview"
          component={DropPreviewScreen}
          initialParams={{ drop }}
        />
      </Stack.Navigator>,
      { device: { permissions: { location: 'blocked' }, hasCamera: false } },
    );

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(
      screen.getByText('This is a preview. No coins were earned.'),
    ).toBeOnTheScreen();
    expect(fetch).not.toHaveBeenCalled();
    expect(stores.completionQueue.getState().completions).toEqual([]);
  },
);
