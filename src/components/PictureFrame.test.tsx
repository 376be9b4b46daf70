import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { Text } from './Text';
import { PictureFrame } from './PictureFrame';
import { renderComponent } from './__tests__/renderComponent';

beforeEach(() => {
  renderComponent(
    <PictureFrame
      label="Scarf"
      uri="https://media.test/scarf.png"
      fallback={<Text>Fallback</Text>}
    />,
  );
});

it('shows the fallback until the image loads', () => {
  expect(screen.getByText('Fallback')).toBeOnTheScreen();
});

it('removes the fallback from behind a loaded image', () => {
  fireEvent(screen.UNSAFE_getByType(Image), 'load');

  expect(screen.queryByText('Fallback')).toBeNull();
});
