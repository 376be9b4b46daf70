import { groupHoursByDay } from './hourlyCounts';

const formatTime = (time: number) => new Date(time).toISOString().slice(0, 16);

function groupHours(countByHour: Record<string, number>, timeZone = 'UTC') {
  const counts = Object.entries(countByHour).map(([hour, count]) => ({
    hour: `${hour}:00Z`,
    count,
  }));
  return groupHoursByDay(counts, timeZone);
}

test('no counts give no days', () => {
  expect(groupHours({})).toEqual([]);
});

test('days end at midnight in the given time zone', () => {
  const days = groupHours(
    { '2026-06-14T02:00': 1, '2026-06-14T03:00': 1 },
    'America/Sao_Paulo',
  );

  expect(days.map(day => formatTime(day.time))).toEqual([
    '2026-06-13T03:00',
    '2026-06-14T03:00',
  ]);
});

test('hours without finds are zero, in the twelve that end with the last find', () => {
  const [day] = groupHours({ '2026-06-14T18:00': 5, '2026-06-14T20:00': 2 });

  expect(day?.hours.map(hour => hour.count)).toEqual([
    ...Array(9).fill(0),
    5,
    0,
    2,
  ]);
});

test('an early find starts the series at midnight', () => {
  const [day] = groupHours({ '2026-06-14T01:00': 3 });

  expect(day?.hours.map(hour => hour.count)).toEqual([
    0,
    3,
    ...Array(10).fill(0),
  ]);
});

test('the day on which the clocks go back has 25 hours', () => {
  const days = groupHours(
    { '2026-10-24T23:00': 1, '2026-10-25T23:00': 1 },
    'Europe/Lisbon',
  );

  expect(days.map(day => day.hours.length)).toEqual([25]);
});

test('the peak keeps a half-hour offset', () => {
  const [day] = groupHours(
    { '2026-06-14T11:30': 4, '2026-06-14T12:30': 9 },
    'Asia/Kolkata',
  );

  expect(day?.peak).toEqual({
    time: Date.parse('2026-06-14T12:30:00Z'),
    count: 9,
  });
});
