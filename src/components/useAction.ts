import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { describeError } from '../i18n/problems';
import { showToast } from './Toasts';

export interface Action {
  /** Ignored while the previous one on that subject is running, which makes a double tap harmless. */
  run(work: () => Promise<unknown>, subject?: string): void;
  busy: boolean;
  /** Why the last run failed. */
  problem: string | null;
}

/** For screens with no place of their own for an error. */
export function toastProblem(text: string): void {
  showToast({ text, isProblem: true });
}

export function useAction(onProblem?: (text: string) => void): Action {
  // A second tap can come before the render that would show `isPending`.
  const running = useRef(new Set<string>());
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ work }: { work: () => Promise<unknown>; subject: string }) => work(),
    onError: (failure) => onProblem?.(describeError(failure)),
    onSettled: (_result, _failure, { subject }) => running.current.delete(subject),
  });

  const run = useCallback<Action['run']>(
    (work, subject = '') => {
      if (running.current.has(subject)) return;
      running.current.add(subject);
      mutate({ work, subject });
    },
    [mutate],
  );
  return { run, busy: isPending, problem: error && describeError(error) };
}
