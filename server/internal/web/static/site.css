:root {
  color-scheme: dark light;
  --background: #1a1a1a;
  --surface: #2a2a2a;
  --border: #3a3a3c;
  --text: #fff;
  --text-secondary: #aeaeb2;
  --accent: #ff9500;
  --accent-text: #ff9500;
  --on-accent: #1a1a1a;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #fff;
    --surface: #f5f5f5;
    --border: #e5e5e5;
    --text: #1a1a1a;
    --text-secondary: #4f4f54;
    --accent-text: #8a4000;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 0 20px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, -apple-system, Roboto, sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--accent-text);
}

a:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

header,
nav,
footer,
.brand,
.button,
.facts li,
.prizes span {
  display: flex;
  align-items: center;
  gap: 8px;
}

header {
  justify-content: space-between;
  min-height: 64px;
}

.brand {
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}

.brand svg {
  width: 28px;
  fill: var(--accent);
  fill-rule: evenodd;
}

nav {
  gap: 0;
  border-radius: 22px;
  background: var(--surface);
}

nav a {
  padding: 12px 15px;
  border-radius: 22px;
  color: inherit;
  font-size: 0.8125rem;
  font-weight: 700;
  text-decoration: none;
}

nav a[aria-current='true'] {
  background: var(--text);
  color: var(--background);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 14px;
  padding: 4px 0 24px;
}

main > ul,
main > ol {
  padding-left: 22px;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.25;
}

main > h2 {
  margin-top: 12px;
}

footer {
  flex-wrap: wrap;
  justify-content: center;
  gap: 0;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}

footer a {
  padding: 16px 8px;
  color: var(--text-secondary);
}

.cover {
  position: relative;
  margin-bottom: 6px;
}

.cover > svg,
.cover > img {
  display: block;
  width: 100%;
  aspect-ratio: 2;
  border-radius: 20px;
  background: var(--surface);
  object-fit: cover;
}

.ended > svg,
.ended > img {
  filter: grayscale(1);
}

.status {
  position: absolute;
  top: 12px;
  left: 12px;
  padding: 4px 12px;
  border-radius: 16px;
  background: #1a1a1ae0;
  color: #fff;
  font-size: 0.8125rem;
  font-weight: 700;
}

.organizer {
  margin-bottom: -12px;
  color: var(--accent-text);
  font-size: 0.875rem;
  font-weight: 700;
}

.lead {
  color: var(--text-secondary);
  font-size: 1.0625rem;
  white-space: pre-line;
}

.hint {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.centered {
  text-align: center;
}

.icon {
  flex: none;
  width: 20px;
}

.outline {
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

main > .facts,
main > .prizes {
  display: grid;
  gap: 6px;
  padding: 0;
  list-style: none;
}

.invitation {
  padding: 10px 16px;
  border-radius: 12px;
  background: #ff950024;
  color: var(--accent-text);
  font-weight: 600;
  text-align: center;
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-top: -6px;
}

.stores .button {
  flex: 1;
  white-space: nowrap;
}

.button {
  justify-content: center;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 26px;
  background: var(--surface);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

.button:active {
  opacity: 0.7;
}

.primary {
  margin-top: 4px;
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.0625rem;
}

.panel {
  display: grid;
  gap: 4px;
  padding: 16px 20px;
  border-radius: 16px;
  background: var(--surface);
}

.ticket {
  background: radial-gradient(circle at left, var(--background) 10px, transparent 11px),
    radial-gradient(circle at right, var(--background) 10px, transparent 11px), var(--surface);
}

code {
  color: var(--accent-text);
  font: inherit;
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: 0.03em;
  -webkit-user-select: all;
  user-select: all;
}

main > .prizes {
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: 12px;
}

.prizes li {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 20px;
  background: var(--surface);
}

.prizes img {
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.prizes strong {
  flex: 1;
  padding: 10px 12px 4px;
  line-height: 1.25;
}

.prizes span {
  padding: 0 12px 12px;
  font-size: 0.875rem;
}
