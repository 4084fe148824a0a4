/** A phone can simply open the database again. */
export function restart(launchAgain: () => void): void {
  launchAgain();
}
