import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button } from './Button';
import { useToast } from './Toast';
import { renderComponent } from './__tests__/renderComponent';

function CopyButton() {
  const { showToast } = useToast();
  return <Button label="Copy" onPress={() => showToast('Link copied')} />;
}

function pressCopyAndAdvance(milliseconds: number) {
  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
  act(() => jest.advanceTimersByTime(milliseconds));
}

beforeEach(() => {
  jest.useFakeTimers();
  renderComponent(<CopyButton />);
});
afterEach(() => jest.useRealTimers());

it('announces the message', () => {
  pressCopyAndAdvance(0);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Link copied',
  );
});

it('disappears after four seconds', () => {
  pressCopyAndAdvance(4000);

  expect(screen.queryByText('Link copied')).toBeNull();
});

it('restarts the timeout for a later toast', () => {
  pressCopyAndAdvance(3000);
  pressCopyAndAdvance(3000);

  expect(screen.getByText('Link copied')).toBeOnTheScreen();
});
