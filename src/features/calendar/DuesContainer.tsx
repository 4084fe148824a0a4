export function DuesContainer(): null {
  return null;
}
