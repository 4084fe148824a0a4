import { createContext, useContext } from 'react';

/** What a screen can ask of the frame around all screens. */
export interface Shell {
  /** Starts the screens afresh at Home, without anything that was typed, chosen or loaded. */
  resetScreens(): void;
  /** Given once part of the database has been found damaged. */
  openRecovery?(): void;
}

export const ShellContext = createContext<Shell>({ resetScreens: () => undefined });

export function useShell(): Shell {
  return useContext(ShellContext);
}
