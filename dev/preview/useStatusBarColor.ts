import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 200;
const OPAQUE_COLOR_PATTERN = /^rgb\((\d+), (\d+), (\d+)\)$/;
const MAX_DARK_CHANNEL = 128;

function getStatusBarColor() {
  const channels = document
    .elementsFromPoint(1, 1)
    .map(element => getComputedStyle(element).backgroundColor)
    .map(color => OPAQUE_COLOR_PATTERN.exec(color)?.slice(1))
    .find(Boolean);
  return channels?.every(channel => Number(channel) > MAX_DARK_CHANNEL)
    ? 'black'
    : 'white';
}

/** react-native-web ignores `StatusBar`, so the color follows the screen's background. */
export function useStatusBarColor() {
  const [color, setColor] = useState(getStatusBarColor);
  useEffect(() => {
    const interval = setInterval(
      () => setColor(getStatusBarColor),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);
  return color;
}
