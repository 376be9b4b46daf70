import type { TFunction } from 'i18next';
import { MINUTE_MS } from '../units';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export function createWordFormatters(t: TFunction) {
  /** Formats a time span in its largest whole unit: "2 days", "5 hours" or at least "1 min". */
  function formatDuration(milliseconds: number): string {
    const minutes = Math.max(1, Math.floor(milliseconds / MINUTE_MS));
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (days > 0) {
      return t('duration.days', { count: days });
    }
    return hours > 0
      ? t('duration.hours', { count: hours })
      : t('duration.minutes', { minutes });
  }

  /** Names the compass point nearest to a bearing in degrees clockwise from north. */
  function formatDirection(bearingDegrees: number): string {
    const pointCount = COMPASS_POINTS.length;
    const index = Math.round((bearingDegrees / 360) * pointCount) % pointCount;
    return t(
      `direction.${COMPASS_POINTS[(index + pointCount) % pointCount] ?? 'north'}`,
    );
  }

  return { formatDuration, formatDirection };
}
