.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
}

.map canvas {
  width: 100%;
  height: 100%;
  cursor: grab;
  touch-action: none;
}

.map-circle,
.map-cluster,
.map-pin,
.map-user {
  position: absolute;
  box-sizing: border-box;
  aspect-ratio: 1;
  border-radius: 50%;
  translate: -50% -50%;
}

.map-circle {
  border: 1px solid;
  background: color-mix(in srgb, currentColor 14%, transparent);
  pointer-events: none;
}

.map-pin {
  width: 48px;
  border: 0;
  background: center / contain no-repeat;
  cursor: pointer;
}

.map-pin[data-state='inRange'] {
  width: 64px;
  height: 72px;
  border-radius: 0;
  translate: -50% -92%;
}

.map-cluster {
  z-index: 1;
  width: 44px;
  padding: 0;
  border: 2px solid #1a1a1a;
  background: white;
  box-shadow: 0 2px 6px #0006;
  color: #1a1a1a;
  font: 700 16px Roboto;
  cursor: pointer;
}

.map-user {
  width: 20px;
  border: 3px solid white;
  background: #0a84ff;
  box-shadow: 0 1px 5px #0007;
  pointer-events: none;
}

@media (prefers-reduced-motion: no-preference) {
  .map-circle[data-pulsing='true'] {
    animation: pulse-circle 1s ease-in-out infinite alternate;
  }
}

@keyframes pulse-circle {
  to {
    opacity: 0.45;
  }
}
