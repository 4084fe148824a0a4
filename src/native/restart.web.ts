/** SQLite's worker stays broken after a failed start, so the page is loaded again. */
export function restart(): void {
  window.location.replace(window.location.pathname);
}
