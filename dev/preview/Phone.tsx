import { useEffect } from 'react';
import { useStore } from 'zustand';
import { App } from '../../src/App';
import { device } from './device';
import { mapStore } from './map/mapStore';
import './phone.css';
import { PREVIEW_READY_EVENT } from './previewControls';
import { createPreviewServices } from './services/createPreviewServices';
import { SystemBars } from './SystemBars';

const services = createPreviewServices();

export function Phone() {
  const hasLargeFont = useStore(device, state => state.hasLargeFont);

  useEffect(() => {
    document.body.classList.toggle('large-font', hasLargeFont);
  }, [hasLargeFont]);

  useEffect(() => {
    window.preview = { device, mapStore };
    window.frameElement?.dispatchEvent(new Event(PREVIEW_READY_EVENT));
  }, []);

  return (
    <>
      <App services={services} />
      <SystemBars />
    </>
  );
}
