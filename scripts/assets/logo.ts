import { writeFile } from 'node:fs/promises';
import { LOGO_PATH, LOGO_SIZE } from '../../src/components/artwork/shapes';
import { createSvg, ORANGE } from './artwork';

const LOGO_FILE_SIDE_PX = 100;

/** Draws the logo, `logoSize` high, at the center of a square of `canvasSize`. */
export function drawLogo(
  canvasSize: number,
  logoSize: number,
  fill: string,
): string {
  const offset = (canvasSize - logoSize) / 2;
  const transform = `translate(${offset} ${offset}) scale(${logoSize / LOGO_SIZE})`;
  return `<path transform="${transform}" fill="${fill}" fill-rule="evenodd" d="${LOGO_PATH}"/>`;
}

export async function writeLogo(): Promise<void> {
  const svg = createSvg(
    LOGO_FILE_SIDE_PX,
    LOGO_FILE_SIDE_PX,
    drawLogo(LOGO_FILE_SIDE_PX, LOGO_FILE_SIDE_PX, ORANGE),
  );
  await writeFile('assets/logo.svg', `${svg}\n`);
}
