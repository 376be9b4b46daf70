// Constructing an Intl formatter in Hermes calls into the platform and is too slow to repeat per list row.
function createFormatCache<Options, Format>(
  createFormat: (locale: string, options: Options) => Format,
) {
  const formats = new Map<string, Format>();
  return (locale: string, options: Options): Format => {
    const key = JSON.stringify([locale, options]);
    const format = formats.get(key) ?? createFormat(locale, options);
    formats.set(key, format);
    return format;
  };
}

export const getNumberFormat = createFormatCache(
  (locale, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, options),
);

export const getDateTimeFormat = createFormatCache(
  (locale, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options),
);
