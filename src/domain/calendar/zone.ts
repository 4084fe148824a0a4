const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;

let namedZone: Intl.DateTimeFormat | undefined;

/** Local time is that zone's from now on, whichever one `Date` goes by. Null hands it back to `Date`. */
export function keepTimeIn(timeZone: string | null): void {
  const digits = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;
  namedZone = timeZone ? new Intl.DateTimeFormat('en-US', { ...digits, hourCycle: 'h23', timeZone }) : undefined;
}

function offsetAt(time: number): number {
  if (!namedZone) return -new Date(time).getTimezoneOffset() * MINUTE_MS;
  const [month = 1, date, year = 0, hour = 0, minute] = namedZone.format(time).match(/\d+/g)?.map(Number) ?? [];
  return Date.UTC(year, month - 1, date, hour % 24, minute) - Math.floor(time / MINUTE_MS) * MINUTE_MS;
}

/** What the device's clock reads at that moment, as YYYY-MM-DDTHH:mm. */
export function clockReading(moment: Date): string {
  return new Date(moment.getTime() + offsetAt(moment.getTime())).toISOString().slice(0, 16);
}

/** HH:mm on the device's clock. */
export function timeOf(moment: Date): string {
  return clockReading(moment).slice(11);
}

/** When the device's clock reads YYYY-MM-DDTHH:mm. As with `Date`, a repeated time is the first, and a skipped one comes late. */
export function momentOf(reading: string): Date {
  const asUtc = Date.parse(`${reading}:00Z`);
  const [before, after] = [offsetAt(asUtc - DAY_MS), offsetAt(asUtc + DAY_MS)];
  const hasChanged = offsetAt(asUtc - before) !== before && offsetAt(asUtc - after) === after;
  return new Date(asUtc - (hasChanged ? after : before));
}
