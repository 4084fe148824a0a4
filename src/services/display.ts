import { preference } from '../data/preferences';
import { SYSTEM_DISPLAY, type Display } from '../domain/display';
import { ChangeFeed, transact, type Ports } from './ports';

const stored = preference<Display>('display', SYSTEM_DISPLAY);

let applied = SYSTEM_DISPLAY;

/** The frame around the screens follows this, and is drawn before any database is open. */
export const displayChanges = new ChangeFeed();

export function appliedDisplay(): Display {
  return applied;
}

/** Puts the stored choices into effect: at launch, after a change and after an erase. */
export async function applyDisplay(ports: Ports): Promise<void> {
  applied = await ports.db.read(stored.read);
  displayChanges.announce();
}

export async function chooseDisplay(ports: Ports, changes: Partial<Display>): Promise<void> {
  await transact(ports, async (sql) => stored.write(sql, { ...(await stored.read(sql)), ...changes }));
  await applyDisplay(ports);
}
