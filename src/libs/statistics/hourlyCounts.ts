import { getDateTimeFormat } from '../format/intlCache';
import { HOUR_MS } from '../units';

/** Every time zone's offset is a multiple of this. */
const QUARTER_HOUR_MS = HOUR_MS / 4;
const MIN_HOUR_COUNT = 12;

interface HourlyCount {
  /** The start of the hour, in epoch milliseconds. */
  time: number;
  count: number;
}

export interface DailySeries {
  /** The start of the day, in epoch milliseconds. */
  time: number;
  /** Consecutive hours that cover the day's activity; at least twelve. */
  hours: HourlyCount[];
  peak: HourlyCount;
}

interface Day {
  start: number;
  end: number;
  counts: HourlyCount[];
}

/**
 * Returns the first (`direction` -1) or last (1) quarter hour of the day of `time`.
 * It compares formatted days, because Hermes cannot format a zone's offset.
 */
function findDayEdge(time: number, timeZone: string, direction: -1 | 1) {
  const dayFormat = getDateTimeFormat('en-US', { day: 'numeric', timeZone });
  const day = dayFormat.format(time);
  let edge = time;
  for (const stepMs of [HOUR_MS, QUARTER_HOUR_MS]) {
    while (dayFormat.format(edge + direction * stepMs) === day) {
      edge += direction * stepMs;
    }
  }
  return edge;
}

function buildSeries({ start, end, counts }: Day): DailySeries {
  // A day has 23 or 25 hours when the clocks change.
  const length = Math.ceil((end - start) / HOUR_MS);
  const getIndex = (time: number) => Math.floor((time - start) / HOUR_MS);
  const countByIndex = new Map(
    counts.map(({ time, count }) => [getIndex(time), count]),
  );
  const hours = Array.from({ length }, (_, index) => ({
    time: start + index * HOUR_MS,
    count: countByIndex.get(index) ?? 0,
  }));

  const firstIndex = Math.min(...countByIndex.keys());
  const lastIndex = Math.max(...countByIndex.keys());
  const startIndex = Math.max(
    0,
    Math.min(firstIndex, lastIndex + 1 - MIN_HOUR_COUNT),
  );
  const endIndex = Math.max(lastIndex + 1, startIndex + MIN_HOUR_COUNT);
  return {
    time: start,
    hours: hours.slice(startIndex, endIndex),
    peak: hours.reduce((peak, hour) => (hour.count > peak.count ? hour : peak)),
  };
}

/** Splits sparse hourly counts, oldest first, into one series for each calendar day in `timeZone`. */
export function groupHoursByDay(
  counts: readonly { hour: string; count: number }[],
  timeZone: string,
): DailySeries[] {
  const days: Day[] = [];
  for (const { hour, count } of counts) {
    const time = Date.parse(hour);
    const day = days.at(-1);
    if (day && time < day.end) {
      day.counts.push({ time, count });
    } else {
      days.push({
        start: findDayEdge(time, timeZone, -1),
        end: findDayEdge(time, timeZone, 1) + QUARTER_HOUR_MS,
        counts: [{ time, count }],
      });
    }
  }
  return days.map(buildSeries);
}
