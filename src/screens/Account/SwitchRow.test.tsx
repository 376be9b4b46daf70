import { fireEvent, screen } from '@testing-library/react-native';
import { SwitchRow } from './SwitchRow';
import { renderComponent } from '../../components/__tests__/renderComponent';

it('reports the opposite value when pressed', () => {
  const onChange = jest.fn();
  renderComponent(
    <SwitchRow title="Light mode" value={false} onChange={onChange} />,
  );

  fireEvent.press(
    screen.getByRole('switch', { name: 'Light mode', checked: false }),
  );

  expect(onChange).toHaveBeenCalledWith(true);
});
