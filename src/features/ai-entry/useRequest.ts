import { useEffect, useRef } from 'react';
import { useAction, type Action } from '../../components/useAction';

export interface Request extends Omit<Action, 'run'> {
  send(work: (signal: AbortSignal) => Promise<void>): void;
  cancel(): void;
}

/** A task that can be cancelled, and is when its component goes. Cancelling is not an error. */
export function useRequest(): Request {
  const { run, ...state } = useAction();
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    ...state,
    cancel: () => controller.current?.abort(),
    send: (work) =>
      run(async () => {
        const { signal } = (controller.current = new AbortController());
        await work(signal).catch((error: unknown) => {
          if (!signal.aborted) throw error;
        });
      }),
  };
}
