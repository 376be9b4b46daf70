const { env } = process;

export const HTTP_ADDR = env.HTTP_ADDR ?? '127.0.0.1:8080';
export const METRO_PORT = env.METRO_PORT ?? '8081';
export const PREVIEW_PORT = env.PREVIEW_PORT ?? '5173';

const apiPort = HTTP_ADDR.split(':').at(-1);

export const DEV_API_URL = env.PUBLIC_URL ?? `http://127.0.0.1:${apiPort}`;
export const DEV_PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
