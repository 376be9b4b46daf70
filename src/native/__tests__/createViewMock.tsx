import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A native view that tests find by `testID` and drive with `fireEvent`. */
export function createViewMock(testID: string) {
  return function ViewMock(props: PropsWithChildren) {
    return <View {...props} testID={testID} />;
  };
}
