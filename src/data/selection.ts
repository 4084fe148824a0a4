import type { SqlValue } from './database';

/** What a row must meet, as SQL. */
export interface Selection {
  test: string;
  params: readonly SqlValue[];
}

export function term(test: string, ...params: SqlValue[]): Selection {
  return { test, params };
}

export function allOf(...given: (Selection | false | undefined)[]): Selection {
  const terms = given.filter((each) => each !== false && each !== undefined);
  return { test: terms.map(({ test }) => test).join(' AND ') || 'true', params: terms.flatMap(({ params }) => params) };
}
