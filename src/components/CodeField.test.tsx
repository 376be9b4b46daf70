import { fireEvent, screen } from '@testing-library/react-native';
import { CodeField } from './CodeField';
import { renderComponent } from './__tests__/renderComponent';

function typeCode(previousCode: string, text: string) {
  const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
  renderComponent(
    <CodeField label="Code" value={previousCode} {...handlers} />,
  );
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return handlers;
}

it('completes with the normalized form of a pasted code', () => {
  expect(typeCode('', ' 7kq4-m2xo ').onComplete).toHaveBeenCalledWith(
    '7KQ4M2X0',
  );
});

it('does not complete a partial code', () => {
  expect(typeCode('7KQ', '7KQ4').onComplete).not.toHaveBeenCalled();
});

it('does not complete again when a ninth character is typed', () => {
  expect(typeCode('7KQ4M2XD', '7KQ4 M2XDA').onComplete).not.toHaveBeenCalled();
});
