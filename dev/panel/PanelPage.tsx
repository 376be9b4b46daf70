import { useEffect, useRef, useState } from 'react';
import {
  PREVIEW_READY_EVENT,
  type PreviewControls,
} from '../preview/previewControls';
import { ActivitySection } from './ActivitySection';
import { DeviceSection } from './DeviceSection';
import { LinksSection } from './LinksSection';
import { LocationSection } from './LocationSection';
import { LoginsSection } from './LoginsSection';
import { MailboxSection } from './MailboxSection';
import './panel.css';

const PHONE_HEIGHT_PX = 844;
const PHONE_MARGIN_PX = 64;

const getPhoneScale = () =>
  Math.min(1, (window.innerHeight - PHONE_MARGIN_PX) / PHONE_HEIGHT_PX);

export function PanelPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();
  const [phoneScale, setPhoneScale] = useState(getPhoneScale);

  useEffect(() => {
    const frame = frameRef.current!;
    const listeners = new AbortController();
    frame.addEventListener(
      PREVIEW_READY_EVENT,
      () => setControls(frame.contentWindow?.preview),
      listeners,
    );
    window.addEventListener(
      'resize',
      () => setPhoneScale(getPhoneScale()),
      listeners,
    );
    return () => listeners.abort();
  }, []);

  const restartApp = () => frameRef.current?.contentWindow?.location.reload();

  function reinstallApp() {
    localStorage.clear();
    restartApp();
  }

  return (
    <main className="preview">
      <div className="phone" style={{ scale: phoneScale }}>
        <iframe ref={frameRef} title="Perambo" src={location.href} />
      </div>
      <aside className="panel" aria-label="Control panel">
        <header>
          <h1>Perambo preview</h1>
          <button onClick={restartApp}>Restart app</button>
          <button onClick={reinstallApp}>Reinstall app</button>
        </header>
        {controls && (
          <div className="sections">
            <div>
              <LoginsSection onSessionChange={restartApp} />
              <LocationSection {...controls} />
              <LinksSection {...controls} />
            </div>
            <div>
              <MailboxSection {...controls} />
              <DeviceSection {...controls} />
              <ActivitySection {...controls} />
            </div>
          </div>
        )}
      </aside>
    </main>
  );
}
