import { act, renderHook } from '@testing-library/react-native';
import { useRefreshControl } from './useRefreshControl';

it('spins until the refresh settles', async () => {
  let resolveRefresh = () => {};
  const refresh = new Promise<void>(resolve => {
    resolveRefresh = resolve;
  });
  const { result } = renderHook(() => useRefreshControl(() => refresh));

  act(() => {
    result.current?.props.onRefresh();
  });
  expect(result.current?.props.refreshing).toBe(true);

  await act(async () => resolveRefresh());
  expect(result.current?.props.refreshing).toBe(false);
});
