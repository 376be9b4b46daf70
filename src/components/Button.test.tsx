import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { renderComponent } from './__tests__/renderComponent';

it('calls onPress without the press event', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Join" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Join' }));

  expect(onPress).toHaveBeenCalledWith();
});

it.each(['loading', 'disabled'])('is disabled while %s', prop => {
  renderComponent(
    <Button label="Join" onPress={jest.fn()} {...{ [prop]: true }} />,
  );

  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});
