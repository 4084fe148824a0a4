export type NoteName = 'log' | 'receipts' | 'display';

/** Small texts that are kept outside the database, because they are needed when it will not open. */
export interface Notes {
  read(name: NoteName): string | null;
  /** Null removes it, which needs no free space. */
  write(name: NoteName, text: string | null): void;
}
