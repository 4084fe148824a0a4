import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { isCuredInSettings } from '../../formats/ai/failure';
import { describeError } from '../../i18n/problems';

type Work = (signal: AbortSignal) => Promise<void>;

export interface Request {
  /** Ignored while the previous one is running. */
  send(work: Work): void;
  cancel(): void;
  /** Cancels, and forgets the last outcome. For when what it was about has changed. */
  clear(): void;
  busy: boolean;
  succeeded: boolean;
  problem: string | null;
  needsSettings: boolean;
}

/** A task that can be cancelled, and is when its component goes. Cancelling is not an error. */
export function useRequest(): Request {
  const running = useRef<AbortController | null>(null);
  const { mutate, reset, isPending, data, error } = useMutation({
    async mutationFn({ work, signal }: { work: Work; signal: AbortSignal }) {
      try {
        await work(signal);
      } catch (failure) {
        if (!signal.aborted) throw failure;
      } finally {
        running.current = null;
      }
      return !signal.aborted;
    },
  });
  const cancel = (): void => running.current?.abort();
  useEffect(() => () => running.current?.abort(), []);

  return {
    send(work) {
      if (running.current) return;
      running.current = new AbortController();
      mutate({ work, signal: running.current.signal });
    },
    cancel,
    clear() {
      cancel();
      reset();
    },
    busy: isPending,
    succeeded: data === true,
    problem: error && describeError(error),
    needsSettings: isCuredInSettings(error),
  };
}
