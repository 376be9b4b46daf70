import { useNavigation } from '@react-navigation/native';
import type { Drop } from '../../api/types';
import type { Hunt } from './useHunt';

/** Returns a function that opens `drop` with the fix that put it in range. */
export function useStartDrop(hunt: Hunt, drop: Drop) {
  const navigation = useNavigation();
  const fix = hunt.getInRangeFix(drop);

  return function startDrop() {
    if (fix) {
      navigation.navigate('Drop', { drop, fix });
    }
  };
}
