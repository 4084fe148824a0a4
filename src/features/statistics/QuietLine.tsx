import type { ReactElement } from 'react';
import { Txt } from '../../components/Txt';

/** Stands in for a section that has nothing to show. */
export function QuietLine({ text }: { text: string }): ReactElement {
  return (
    <Txt variant="caption" color="muted">
      {text}
    </Txt>
  );
}
