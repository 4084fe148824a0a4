import type { ReactElement, ReactNode } from 'react';
import { BillTile } from '../../components/BillTile';
import { Card, Inline, layout, Stack } from '../../components/layout';
import { Txt } from '../../components/Txt';
import type { BillTemplate, Category } from '../../domain/records';

interface DraftSummaryProps {
  bill: Pick<BillTemplate, 'title' | 'icon'>;
  category: Category | undefined;
  facts: (string | false | null)[];
  children: ReactNode;
}

/** What Confirm would save, at a glance, since the form's own fields run on below the screen. */
export function DraftSummary({ bill, category, facts, children }: DraftSummaryProps): ReactElement {
  return (
    <Card gap={8}>
      <Inline>
        <BillTile bill={bill} category={category} />
        <Stack gap={2} style={layout.grow}>
          <Txt variant="strong">{bill.title}</Txt>
          <Txt variant="caption" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Txt>
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}
