import type { ReactElement } from 'react';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import type { Problem } from '../../domain/problems';
import { describeProblem } from '../../i18n/problems';

export function Cautions({ cautions }: { cautions: readonly Problem[] }): ReactElement | false {
  return (
    cautions.length > 0 && (
      <Stack gap={8}>
        {cautions.map((caution) => (
          <Notice key={caution.code} tone="soon" text={describeProblem(caution)} />
        ))}
      </Stack>
    )
  );
}
