export function PaydayFormContainer(): null {
  return null;
}
