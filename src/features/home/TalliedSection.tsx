import type { ReactElement, ReactNode } from 'react';
import { roomForWords } from '../../components/AmountRow';
import { Inline, Stack } from '../../components/layout';
import { Heading, Txt } from '../../components/Txt';
import type { Palette } from '../../design/tokens';
import type { Money } from '../../domain/money/amounts';
import { formatMoney } from '../../i18n/format';

interface TalliedSectionProps {
  title: string;
  /** How many it holds, in words. */
  count: string;
  totals: readonly Money[];
  color?: keyof Palette;
  note?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A heading with a count and a total for each currency. */
export function TalliedSection({
  title,
  count,
  totals,
  color,
  note,
  action,
  children,
}: TalliedSectionProps): ReactElement {
  return (
    <Stack gap={8} role="region" aria-label={title}>
      <Inline spread gap={8}>
        <Stack gap={0} style={roomForWords}>
          <Heading>{title}</Heading>
          <Txt variant="caption" color="muted">
            {`${count} · `}
            <Txt variant="label" color={color}>
              {totals.map(({ amount, currency }) => formatMoney(amount, currency)).join(' · ')}
            </Txt>
            {note && ` · ${note}`}
          </Txt>
        </Stack>
        {action}
      </Inline>
      {children}
    </Stack>
  );
}
