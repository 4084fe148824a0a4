import { useState, type ReactElement } from 'react';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import type { Problem } from '../../domain/problems';
import { describeProblem } from '../../i18n/problems';
import { InSight } from './InSight';

/** Confirm is always on screen, so the cautions that a draft opens with are too. Later ones do not scroll a typist away. */
export function Cautions({ cautions }: { cautions: readonly Problem[] }): ReactElement | null {
  const [areFirst, setAreFirst] = useState(true);
  if (cautions.length === 0) {
    if (areFirst) setAreFirst(false);
    return null;
  }
  const notices = cautions.map((caution) => <Notice key={caution.code} tone="soon" text={describeProblem(caution)} />);
  return areFirst ? <InSight>{notices}</InSight> : <Stack gap={8}>{notices}</Stack>;
}
