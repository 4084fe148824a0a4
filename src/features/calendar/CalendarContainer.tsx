export function CalendarContainer(): null {
  return null;
}
