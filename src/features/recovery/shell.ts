import { createContext, useContext } from 'react';

/** What a screen can ask of the frame around all screens. */
export interface Shell {
  /** Launches again, so that nothing typed, chosen or loaded is left in memory. */
  startAfresh(): void;
  /** Given once part of the database has been found damaged. */
  openRecovery?(): void;
}

export const ShellContext = createContext<Shell>({ startAfresh: () => undefined });

export function useShell(): Shell {
  return useContext(ShellContext);
}
