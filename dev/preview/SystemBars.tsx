import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import { device } from './device';
import { useStatusBarColor } from './useStatusBarColor';

/** The status bar and the home indicator, drawn above the app and its modals. */
export function SystemBars() {
  const isOnline = useStore(device, state => state.isOnline);
  const color = useStatusBarColor();
  return createPortal(
    <div className="system-bars" style={{ color }} aria-hidden>
      <time>9:41</time>
      <span>
        {isOnline && <Ionicons name="cellular" size={16} color={color} />}
        <Ionicons
          name={isOnline ? 'wifi' : 'airplane'}
          size={17}
          color={color}
        />
        <Ionicons name="battery-full" size={24} color={color} />
      </span>
    </div>,
    document.body,
  );
}
