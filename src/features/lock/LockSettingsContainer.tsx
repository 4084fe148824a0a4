export function LockSettingsContainer(): null {
  return null;
}
