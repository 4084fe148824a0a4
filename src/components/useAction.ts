import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { describeError } from '../i18n/problems';
import { showToast } from './Toasts';

export interface Action {
  /** Ignored while the previous one is running, which makes a double tap harmless. */
  run(work: () => Promise<unknown>): void;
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
  const running = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
    onError: (failure) => onProblem?.(describeError(failure)),
    onSettled: () => (running.current = false),
  });

  function run(work: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    mutate(work);
  }
  return { run, busy: isPending, problem: error && describeError(error) };
}
