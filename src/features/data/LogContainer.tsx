export function LogContainer(): null {
  return null;
}
