import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

export const CHARCOAL = '#1A1A1A';
export const ORANGE = '#FF9500';
export const WHITE = '#FFFFFF';

const SVG_DENSITY_DPI = 72;

export function createSvg(
  width: number,
  height: number,
  content: string,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

export function rasterizeSvg(svg: string, scale: number): Sharp {
  return sharp(Buffer.from(svg), { density: SVG_DENSITY_DPI * scale });
}

export async function writePng(path: string, image: Sharp): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}
