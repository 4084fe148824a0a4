/** A browser's `Date` follows the system by itself. */
export function followTimeZone(): boolean {
  return false;
}
