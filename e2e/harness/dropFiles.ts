import { offsetPosition } from '../../dev/offsetPosition';
import { CAMPAIGN_CENTER } from './campaigns';

const GRID_COLUMN_COUNT = 20;
const GRID_SPACING_M = 100;

export function buildCsvFile(lines: string[]) {
  return {
    name: 'drops.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
}

/** A file of `dropCount` valid rows on a grid around the campaign's center, then `extraLines`. */
export function buildDropFile(dropCount: number, extraLines: string[] = []) {
  const lines = Array.from({ length: dropCount }, (_, index) => {
    const { lat, lng } = offsetPosition(CAMPAIGN_CENTER, {
      eastM:
        ((index % GRID_COLUMN_COUNT) - GRID_COLUMN_COUNT / 2) * GRID_SPACING_M,
      northM: Math.floor(index / GRID_COLUMN_COUNT) * GRID_SPACING_M,
    });
    return `Gate ${index + 1},${lat.toFixed(6)},${lng.toFixed(6)},15`;
  });
  return buildCsvFile([
    'Title,Latitude,Longitude,Coins',
    ...lines,
    ...extraLines,
  ]);
}
