.scene-backdrop,
.scene-torch {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.scene-torch {
  background: radial-gradient(circle, #fff6, transparent 60%);
}

.scene-model {
  position: relative;
  height: min(280px, 72vw);
  max-height: 100%;
  aspect-ratio: 1;
  background: radial-gradient(closest-side, #ffb34059, transparent);
  cursor: pointer;
}

.scene-model::before {
  content: '';
  position: absolute;
  inset: 98% 18% -12%;
  background: radial-gradient(closest-side, #0009, transparent);
}

.scene-model :is(img, canvas) {
  display: block;
  width: 100%;
}

@media (prefers-reduced-motion: no-preference) {
  .scene-model[data-spinning='true'] > * {
    animation: sway-model 2.4s ease-in-out infinite alternate;
  }
}

@keyframes sway-model {
  from {
    transform: perspective(700px) translateY(6px) rotateY(-22deg);
  }
  to {
    transform: perspective(700px) translateY(-8px) rotateY(22deg);
  }
}
