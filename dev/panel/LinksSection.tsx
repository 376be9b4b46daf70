import { useState } from 'react';
import { useStore } from 'zustand';
import { API_URL } from '../preview/apiUrl';
import type { PreviewControls } from '../preview/previewControls';
import { Section } from './fields';

const SEEDED_CAMPAIGN_URL = `${API_URL}/c/baixa-match-day`;

export function LinksSection({ device }: PreviewControls) {
  const [text, setText] = useState(SEEDED_CAMPAIGN_URL);
  const qrCodeText = useStore(device, state => state.qrCodeText);
  return (
    <Section title="QR codes and links">
      <input
        aria-label="Link or code"
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <div className="buttons">
        <button onClick={() => device.update({ qrCodeText: text })}>
          Present QR code
        </button>
        <button onClick={() => device.openLink(text)}>Open link</button>
      </div>
      {qrCodeText !== null && <p>The code is read when a scanner opens.</p>}
    </Section>
  );
}
