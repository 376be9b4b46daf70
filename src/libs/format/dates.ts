import type { LocaleSettings } from '../i18n';
import { getDateTimeFormat } from './intlCache';

/** A `Date`, an ISO 8601 string or milliseconds since the epoch. */
type DateInput = Date | string | number;

const SAMPLE_DATE = Date.UTC(2001, 10, 25, 23);

/** Reads the region's conventions from sample output, since `resolvedOptions` is incomplete in Hermes. */
function detectConventions(deviceLocale: string) {
  function formatSample(options: Intl.DateTimeFormatOptions) {
    return getDateTimeFormat(`${deviceLocale}-u-ca-gregory-nu-latn`, {
      ...options,
      timeZone: 'UTC',
    }).format(SAMPLE_DATE);
  }
  const date = formatSample({ day: 'numeric', month: 'numeric' });
  return {
    isDayFirst: date.indexOf('25') < date.indexOf('11'),
    is24Hour: formatSample({ hour: 'numeric' }).includes('23'),
  };
}

/** Every formatter takes an optional IANA `timeZone` and defaults to the device's. */
export function createDateFormatters({
  language,
  deviceLocale,
}: LocaleSettings) {
  const { isDayFirst, is24Hour } = detectConventions(deviceLocale);
  const englishLocale = isDayFirst ? 'en-GB' : 'en-US';
  const dateLocale = language === 'pt' ? 'pt-BR' : englishLocale;

  function formatFields(
    value: DateInput,
    options: Intl.DateTimeFormatOptions,
    locale = dateLocale,
  ) {
    return getDateTimeFormat(locale, options).format(new Date(value));
  }

  function haveEqualFields(
    first: DateInput,
    second: DateInput,
    options: Intl.DateTimeFormatOptions,
  ) {
    return formatFields(first, options) === formatFields(second, options);
  }

  /** Formats "14 June", with the year when it is not the current one. */
  function formatDate(value: DateInput, timeZone?: string): string {
    const isCurrentYear = haveEqualFields(value, Date.now(), {
      year: 'numeric',
      timeZone,
    });
    return formatFields(value, {
      day: 'numeric',
      month: 'long',
      ...(isCurrentYear ? {} : { year: 'numeric' }),
      timeZone,
    });
  }

  function formatTime(value: DateInput, timeZone?: string): string {
    return formatFields(
      value,
      { hour: is24Hour ? '2-digit' : 'numeric', minute: '2-digit', timeZone },
      is24Hour ? 'en-GB' : 'en-US',
    );
  }

  function formatDateTime(value: DateInput, timeZone?: string): string {
    return `${formatDate(value, timeZone)}, ${formatTime(value, timeZone)}`;
  }

  /** Formats "12–14 June" within a month and "30 June – 2 July" across months. */
  function formatDateRange(
    start: DateInput,
    end: DateInput,
    timeZone?: string,
  ): string {
    const startDate = formatDate(start, timeZone);
    if (
      !haveEqualFields(start, end, {
        year: 'numeric',
        month: 'numeric',
        timeZone,
      })
    ) {
      return `${startDate} – ${formatDate(end, timeZone)}`;
    }
    const startDay = formatFields(start, { day: 'numeric', timeZone });
    const endDay = formatFields(end, { day: 'numeric', timeZone });
    return startDay === endDay
      ? startDate
      : startDate.replace(startDay, `${startDay}–${endDay}`);
  }

  return { formatDate, formatTime, formatDateTime, formatDateRange };
}
