import concurrently from 'concurrently';
import { setTimeout } from 'node:timers/promises';
import {
  DEV_API_URL,
  DEV_PREVIEW_URL,
  HTTP_ADDR,
  METRO_PORT,
  PREVIEW_PORT,
} from './addresses';

const POLL_INTERVAL_MS = 500;

async function waitForUrl(url: string) {
  const isReady = () =>
    fetch(url).then(
      response => response.ok,
      () => false,
    );
  while (!(await isReady())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printUrlsWhenReady() {
  await waitForUrl(`${DEV_API_URL}/readyz`);
  await waitForUrl(DEV_PREVIEW_URL);
  console.log(`
  Perambo is running. Press Ctrl-C to stop it.

  Preview  ${DEV_PREVIEW_URL}
  API      ${DEV_API_URL}
  Metro    http://localhost:${METRO_PORT}
`);
}

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'go -C server run ./dev',
      env: { HTTP_ADDR, PUBLIC_URL: DEV_API_URL },
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${METRO_PORT}`,
    },
    {
      name: 'preview',
      command: `vite --config dev/vite.config.mts --logLevel warn --port ${PREVIEW_PORT}`,
      env: { VITE_API_URL: DEV_API_URL },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
);

console.log('Starting. The first run compiles the server and takes longer.');
printUrlsWhenReady();
result.catch(() => {
  process.exitCode = 1;
});
