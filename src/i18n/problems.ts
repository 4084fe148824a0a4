import { Refusal, type Problem, type ProblemParam } from '../domain/problems';
import { isDamage, isStorageFull, isWriteFailure } from '../domain/storageFaults';
import { formatDay, formatMoney } from './format';
import { t, translate } from './t';

function wordParam(param: ProblemParam): string | number {
  if (typeof param !== 'object') return param;
  if ('code' in param) return describeProblem(param);
  return 'day' in param ? formatDay(param.day) : formatMoney(param.amount, param.currency);
}

export function describeProblem({ code, params }: Problem): string {
  const values = params && Object.fromEntries(Object.entries(params).map(([name, value]) => [name, wordParam(value)]));
  return translate(code, values);
}

/** What to tell the user. Only the app's own words are shown, since a library's may hold anything. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return describeProblem(error.problem);
  if (isDamage(error)) return t('errors.damaged');
  if (isStorageFull(error)) return t('errors.storageFull');
  return t(isWriteFailure(error) ? 'errors.notWritten' : 'errors.failed');
}
