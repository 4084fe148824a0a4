import { toastProblem, useAction } from '../../components/useAction';
import { useAnswering } from '../../components/useAnswering';
import { useServices } from '../../context/Services';
import type { Answers } from '../../domain/ledger/questions';
import type { Done, Outcome } from '../../services/act';
import type { Ports } from '../../services/ports';
import { announce } from '../announce';

type Attempt = (ports: Ports, answers: Answers) => Promise<Outcome>;

/** Runs a change to a series, asks its questions, and then says `text` with Undo. */
export function useSeriesAction(onDone?: (done: Done) => void): (text: string, attempt: Attempt) => void {
  const { ports } = useServices();
  const action = useAction(toastProblem);
  const answering = useAnswering();
  return (text, attempt) =>
    action.run(async () => {
      const done = await answering((answers) => attempt(ports, answers));
      if (!done) return;
      onDone?.(done);
      announce(ports, done, text);
    });
}
