/** SQLite's worker stays broken after a failed start, and a part of the app that failed to load stays failed. */
export function restart(): void {
  window.location.replace(window.location.pathname);
}
