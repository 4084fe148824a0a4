import { useRef, useState } from 'react';
import { describeError } from '../i18n/problems';
import { showToast } from './Toasts';

export interface Task {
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

export function useTask(onProblem?: (text: string) => void): Task {
  const running = useRef(false);
  const [state, setState] = useState<Omit<Task, 'run'>>({ busy: false, problem: null });

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, problem: null });
    let problem: string | null = null;
    try {
      await work();
    } catch (error) {
      problem = describeError(error);
      onProblem?.(problem);
    }
    running.current = false;
    setState({ busy: false, problem });
  }

  return { ...state, run: (work) => void run(work) };
}
