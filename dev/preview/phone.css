@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-600.css';
@import '@fontsource/roboto/latin-700.css';
@import '@fontsource/roboto/latin-800.css';

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #1a1a1a;
  font-family: Roboto, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-web sets dir="auto" on each outermost Text, icons included. */
.large-font [dir='auto']:not(input, textarea, [style*='Ionicons']) {
  zoom: 2;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0. */
[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  justify-content: space-between;
  padding: 0 22px 0 38px;
  font-weight: 600;
  pointer-events: none;
}

.system-bars > * {
  display: flex;
  align-items: center;
  gap: 5px;
  height: 50px;
}

.system-bars::after {
  content: '';
  position: absolute;
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.date-time-picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  margin-top: auto;
  padding: 24px 20px 46px;
  border-radius: 24px 24px 0 0;
  background: Canvas;
  box-shadow: 0 0 0 100vmax #0008;
  color: CanvasText;
}

.date-time-picker label {
  display: grid;
  grid-column: span 2;
  gap: 16px;
  font-size: 18px;
  font-weight: 600;
}

.date-time-picker :is(input, button) {
  height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 26px;
  background: #8883;
  font: 500 17px Roboto;
}

.date-time-picker [type='submit'] {
  background: #ff9500;
  color: #1a1a1a;
}
