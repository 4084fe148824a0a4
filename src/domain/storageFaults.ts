// SQLite, the two phones and browsers report these only in words.

export function isDamage(error: unknown): boolean {
  return /malformed (database|JSON)|image is malformed|not a database|SQLITE_CORRUPT|no such (table|column|index)|row is missing/.test(
    String(error),
  );
}

export function isStorageFull(error: unknown): boolean {
  return /disk is full|SQLITE_FULL|ENOSPC|no space|enough space|out of space|quota/i.test(String(error));
}

/** Nearly always a full disk too, but SQLite does not say. */
export function isWriteFailure(error: unknown): boolean {
  return /disk I\/O error|unable to open database/.test(String(error));
}
