import { useState } from 'react';
import { useServices } from '../../context/Services';
import type { Ports } from '../../services/ports';

// In memory only, since nothing is stored before Confirm.
const kept = new WeakMap<Ports, string>();

/** The sheet's text. It outlives the sheet, a failure and a discarded draft. */
export function useSentence(): [text: string, setText: (text: string) => void] {
  const { ports } = useServices();
  const [text, setShown] = useState(kept.get(ports) ?? '');
  function setText(typed: string): void {
    kept.set(ports, typed);
    setShown(typed);
  }
  return [text, setText];
}

/** For when its draft is saved, or AI Entry starts afresh. */
export function forgetSentence(ports: Ports): void {
  kept.delete(ports);
}
