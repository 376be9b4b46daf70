import { writeFile } from 'node:fs/promises';
import { createSvg, ORANGE } from './artwork';

const LOGO_SIZE = 100;
const PIN_PATH =
  'M50 2C28.5 2 11 19.3 11 40.6C11 62 33 85 46.4 96.6Q50 99.4 53.6 96.6C67 85 89 62 89 40.6C89 19.3 71.5 2 50 2Z';
const STAR_PATH =
  'M50 16Q53.5 37.5 75 41Q53.5 44.5 50 66Q46.5 44.5 25 41Q46.5 37.5 50 16Z';

/** Draws the logo, `logoSize` high, at the center of a square of `canvasSize`. */
export function drawLogo(
  canvasSize: number,
  logoSize: number,
  fill: string,
): string {
  const offset = (canvasSize - logoSize) / 2;
  const transform = `translate(${offset} ${offset}) scale(${logoSize / LOGO_SIZE})`;
  return `<path transform="${transform}" fill="${fill}" fill-rule="evenodd" d="${PIN_PATH}${STAR_PATH}"/>`;
}

export async function writeLogo(): Promise<void> {
  const svg = createSvg(
    LOGO_SIZE,
    LOGO_SIZE,
    drawLogo(LOGO_SIZE, LOGO_SIZE, ORANGE),
  );
  await writeFile('assets/logo.svg', `${svg}\n`);
}
