import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStepper, type Stepper } from '../../components/Progress';
import { useAction } from '../../components/useAction';
import type { Tone } from '../../design/tokens';

export interface Report {
  text: string;
  detail?: string;
  tone?: Tone;
}

/** Resolves to what to tell the user, or to null when there is nothing to claim. */
export type Work = () => Promise<Report | null>;

/** One long action at a time, with its progress and its result. */
export interface Job extends Stepper {
  run(work: Work): void;
  /** Like `during`, with Cancel, which stops the work the next time that it reports progress. */
  stoppable: Stepper['during'];
  cancel?(): void;
  busy: boolean;
  report: Report | null;
}

class Cancelled extends Error {}

export function useJob(): Job {
  const { t } = useTranslation();
  const action = useAction();
  const stepper = useStepper();
  const cancelled = useRef(false);
  const [canCancel, setCanCancel] = useState(false);
  const [report, setReport] = useState<Report | null>(null);

  function unlessCancelled(error: unknown): Report {
    if (error instanceof Cancelled) return { text: t('data.cancelled'), tone: 'muted' };
    throw error;
  }

  return {
    ...stepper,
    run: (work) =>
      action.run(async () => {
        setReport(null);
        setReport(await work().catch(unlessCancelled));
      }),
    stoppable(label, work) {
      cancelled.current = false;
      setCanCancel(true);
      return stepper
        .during(label, (show) =>
          work((fraction) => {
            if (cancelled.current) throw new Cancelled();
            show(fraction);
          }),
        )
        .finally(() => setCanCancel(false));
    },
    cancel: canCancel ? () => (cancelled.current = true) : undefined,
    busy: action.busy,
    report: action.problem ? { text: action.problem, tone: 'overdue' } : report,
  };
}
