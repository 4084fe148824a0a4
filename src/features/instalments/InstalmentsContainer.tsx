export function InstalmentsContainer(): null {
  return null;
}
