export function SeriesContainer(): null {
  return null;
}
