import { createStore } from 'zustand';
import type { MapState } from '../previewControls';

export const mapStore = createStore<MapState>(() => ({
  pins: [],
  isTapToMoveEnabled: false,
}));
