import type { ReactElement, ReactNode } from 'react';
import type { FormLabels } from '../../components/FormScreen';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { figuresIn } from '../../formats/ai/cautions';
import type { GroupingMark } from '../../domain/money/amounts';
import type { Cents } from '../../domain/records';
import { t } from '../../i18n/t';

export interface DraftProps<Drafted> {
  labels: FormLabels;
  intro: ReactNode;
  /** The user's sentence. */
  text: string;
  /** Undefined when the reply was unclear or invalid, and the form starts empty. */
  drafted: Drafted | undefined;
}

/** Speaks up while the form still holds an amount that the model gave and the user did not type. */
export function amountCaution(
  text: string,
  drafted: Cents | undefined,
  current: Cents | undefined,
  grouping: GroupingMark,
): string | false {
  if (drafted === undefined || drafted !== current) return false;
  const typed = figuresIn(text, grouping);
  return !typed.includes(drafted) && t(typed.length > 0 ? 'ai.draft.otherAmount' : 'ai.draft.noAmount');
}

export function Cautions({ lines }: { lines: (string | false | null | undefined)[] }): ReactElement | false {
  const shown = lines.filter((line) => typeof line === 'string');
  return (
    shown.length > 0 && (
      <Stack gap={8}>
        {shown.map((line) => (
          <Notice key={line} tone="soon" text={line} />
        ))}
      </Stack>
    )
  );
}
