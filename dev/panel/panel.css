@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-600.css';

:root {
  color-scheme: dark;
  accent-color: #ff9500;
}

body {
  margin: 0;
  background: radial-gradient(circle at 25% 40%, #33302c, #131314 60%) fixed;
  color: #f2f2f3;
  font:
    14px/1.4 Roboto,
    sans-serif;
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100vh;
  padding: 0 24px;
  overflow: clip;
}

.phone {
  position: relative;
  padding: 11px;
  border-radius: 58px;
  background: #050505;
  box-shadow:
    0 0 0 2px #55555a,
    0 30px 80px #000a;
}

.phone::after {
  content: '';
  position: absolute;
  inset: 21px calc(50% - 54px) auto;
  height: 30px;
  border-radius: 15px;
  background: #050505;
}

.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 47px;
  color-scheme: normal;
}

.panel {
  flex: 0 1 620px;
  box-sizing: border-box;
  height: 100%;
  padding: 24px 0;
  overflow-y: auto;

  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    margin-bottom: 14px;
  }

  h1 {
    margin: 0 auto 0 0;
    font-size: 20px;
  }

  h2 {
    margin: 0;
    color: #ff9500;
    font-size: 12px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  .sections {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(270px, 1fr));
    column-gap: 12px;
  }

  section,
  article {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    overflow-wrap: anywhere;
  }

  section {
    margin-bottom: 12px;
    padding: 14px;
    border-radius: 16px;
    background: #232325;
    break-inside: avoid;
  }

  article {
    gap: 4px;
    padding-top: 8px;
    border-top: 1px solid #3a3a3c;
  }

  article :is(img, iframe) {
    width: 100%;
    height: 220px;
    border: 0;
    object-fit: contain;
  }

  p,
  small {
    margin: 0;
    color: #aeaeb2;
  }

  a,
  code {
    color: #ff9500;
  }

  code {
    font-size: 18px;
  }

  .row,
  .buttons {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
  }

  .buttons > * {
    flex: auto;
  }

  button,
  select,
  input:not([type]) {
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    background: #3a3a3c;
    color: inherit;
    font: inherit;
  }

  button:hover {
    background: #4a4a4e;
    cursor: pointer;
  }

  [role='switch'] {
    width: 18px;
    height: 18px;
  }
}
