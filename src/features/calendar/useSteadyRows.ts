import { useEffect, useState } from 'react';
import type { Paying } from '../../components/DueRow';
import { usePayBill } from '../payments/usePayBill';

/** Counted from the last tap. */
const HOLD_MS = 900;
const NONE: ReadonlySet<string> = new Set();

export interface SteadyRows extends Paying {
  /** Marks a record as dealt with, and holds the screen still. */
  hold: (id: string) => void;
}

/**
 * Pays from a row, and keeps showing the records as they were until tapping stops.
 * So nothing slides under a second tap, and several rows can be paid one after another.
 */
export function useSteadyRows<T>(latest: T): [shown: T, rows: SteadyRows] {
  const [held, setHeld] = useState<{ shown: T; ids: ReadonlySet<string> } | null>(null);
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setHeld(null), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const hold = (id: string): void =>
    setHeld((before) => ({ shown: before?.shown ?? latest, ids: new Set(before?.ids).add(id) }));
  const payBill = usePayBill(({ id }) => hold(id));
  const justDone = held?.ids ?? NONE;
  return [
    held?.shown ?? latest,
    { justDone, hold, pay: (bill) => (justDone.has(bill.id) ? hold(bill.id) : payBill(bill, 'due')) },
  ];
}
