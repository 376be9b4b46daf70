import type { Schemas } from '../../api/types';
import type { Coordinates } from '../../libs/geo/coordinates';

export type ImportRow = Schemas['ImportRow'];

export function getRowPosition({
  lat,
  lng,
}: ImportRow): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export function partitionRows(rows: ImportRow[]) {
  return {
    valid: rows.filter(({ errors }) => errors.length === 0),
    invalid: rows.filter(({ errors }) => errors.length > 0),
  };
}
