import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import { device } from './device';

/** The status bar and the home indicator, drawn above the app and its modals. */
export function SystemBars() {
  const isOnline = useStore(device, state => state.isOnline);
  return createPortal(
    <div className="system-bars" aria-hidden>
      <time>9:41</time>
      <span>
        {isOnline && <Ionicons name="cellular" size={16} color="white" />}
        <Ionicons
          name={isOnline ? 'wifi' : 'airplane'}
          size={17}
          color="white"
        />
        <Ionicons name="battery-full" size={24} color="white" />
      </span>
    </div>,
    document.body,
  );
}
