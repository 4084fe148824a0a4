export function StatementContainer(): null {
  return null;
}
