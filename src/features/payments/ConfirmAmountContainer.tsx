export function ConfirmAmountContainer(): null {
  return null;
}
