/** An old phone's time zone database can lack a name that the server knows. */
export function isTimeZoneSupported(timeZone?: string): timeZone is string {
  try {
    new Date().toLocaleString('en', { timeZone });
    return timeZone !== undefined;
  } catch {
    return false;
  }
}

export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ');
}
