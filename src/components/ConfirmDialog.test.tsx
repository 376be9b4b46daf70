import { fireEvent, screen } from '@testing-library/react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { renderComponent } from './__tests__/renderComponent';

function renderDialog(loading: boolean) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderComponent(
    <ConfirmDialog
      visible
      title="Claim the prize?"
      confirmLabel="Claim"
      loading={loading}
      {...handlers}
    />,
  );
  return handlers;
}

it('confirms through its labelled button', () => {
  const { onConfirm } = renderDialog(false);

  fireEvent.press(screen.getByRole('button', { name: 'Claim' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

it('cancels on the Android back button', () => {
  const { onCancel } = renderDialog(false);

  fireEvent(screen.getByText('Claim the prize?'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('ignores the Android back button while loading', () => {
  const { onCancel } = renderDialog(true);

  fireEvent(screen.getByText('Claim the prize?'), 'requestClose');

  expect(onCancel).not.toHaveBeenCalled();
});
