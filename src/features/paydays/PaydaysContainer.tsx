export function PaydaysContainer(): null {
  return null;
}
