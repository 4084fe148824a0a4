export function PaymentsContainer(): null {
  return null;
}
