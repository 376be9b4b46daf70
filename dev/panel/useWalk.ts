import { useEffect, useState } from 'react';
import type { Coordinates } from '../../src/libs/geo/coordinates';
import type { FakeDevice } from '../fakes/createFakeDevice';

const STEP_COUNT = 12;
const STEP_INTERVAL_MS = 200;

/** Returns a function that moves the device to a destination in a straight line. */
export function useWalk(device: FakeDevice) {
  const [destination, setDestination] = useState<Coordinates>();

  useEffect(() => {
    if (!destination) {
      return;
    }
    let remainingStepCount = STEP_COUNT;
    const timer = setInterval(() => {
      const { lat, lng } = device.getState().position ?? destination;
      device.update({
        position: {
          lat: lat + (destination.lat - lat) / remainingStepCount,
          lng: lng + (destination.lng - lng) / remainingStepCount,
        },
      });
      remainingStepCount -= 1;
      if (remainingStepCount === 0) {
        clearInterval(timer);
        setDestination(undefined);
      }
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device, destination]);

  return setDestination;
}
