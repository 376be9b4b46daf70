import { fireEvent, screen } from '@testing-library/react-native';
import { SegmentedControl } from './SegmentedControl';
import { renderComponent } from './__tests__/renderComponent';

const options = [
  { value: 'en', label: 'EN' },
  { value: 'pt', label: 'PT' },
];

it('reports the value of the pressed option', () => {
  const onChange = jest.fn();
  renderComponent(
    <SegmentedControl
      label="Language"
      options={options}
      value="en"
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { checked: false }));

  expect(onChange).toHaveBeenCalledWith('pt');
});
