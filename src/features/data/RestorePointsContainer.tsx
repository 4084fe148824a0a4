export function RestorePointsContainer(): null {
  return null;
}
