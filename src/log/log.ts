export interface LogEntry {
  at: string;
  /** What the app was doing, in fixed words. */
  step: string;
  cause: string;
}

/** Where the log outlives the app. Null stands for no log. */
export interface LogStore {
  read(name: 'log'): string | null;
  write(name: 'log', text: string | null): void;
}

const MOST_ENTRIES = 200;
const KNOWN_CAUSES =
  /SQLITE_[A-Z_]+|ENOSPC|ENOENT|EACCES|disk is full|disk I\/O error|malformed|not a database|database is locked|no such (?:table|column)|constraint failed/;

let entries: LogEntry[] = [];
let store: LogStore | undefined;

/** An error's message can quote a bill, a file name or a key, so only its kind is kept. */
function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const detail = error.name === 'Refusal' ? error.message : KNOWN_CAUSES.exec(error.message)?.[0];
  return detail ? `${error.name}: ${detail}` : error.name;
}

function withStore(work: (kept: LogStore) => void): void {
  try {
    if (store) work(store);
  } catch {
    // The log has nowhere to report its own failure, and goes on in memory.
  }
}

export function keepLogIn(logStore: LogStore): void {
  store = logStore;
  withStore((kept) => (entries = JSON.parse(kept.read('log') ?? '[]') as LogEntry[]));
}

export function readLog(): readonly LogEntry[] {
  return entries;
}

export function clearLog(): void {
  entries = [];
  withStore((kept) => kept.write('log', null));
}

export function logFailure(step: string, error: unknown): void {
  entries = [...entries, { at: new Date().toISOString(), step, cause: causeOf(error) }].slice(-MOST_ENTRIES);
  withStore((kept) => kept.write('log', JSON.stringify(entries)));
}

/** For work whose failure loses nothing and must not fail the user's action. Resolves to whether it succeeded. */
export async function bestEffort(step: string, work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    logFailure(step, error);
    return false;
  }
}
