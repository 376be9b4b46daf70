import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from './TextField';
import { renderComponent } from './__tests__/renderComponent';

it('replaces the hint with the error', () => {
  renderComponent(
    <TextField label="Title" hint="Shown on the map" error="Enter a title" />,
  );

  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  expect(screen.queryByText('Shown on the map')).toBeNull();
});

it('announces the error', () => {
  renderComponent(<TextField label="Title" error="Enter a title" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a title',
  );
});

it('forwards blur events to the form', () => {
  const onBlur = jest.fn();
  renderComponent(<TextField label="Title" onBlur={onBlur} />);

  fireEvent(screen.getByLabelText('Title'), 'blur');

  expect(onBlur).toHaveBeenCalledTimes(1);
});
