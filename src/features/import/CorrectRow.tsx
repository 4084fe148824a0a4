import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Card, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { LIMITS } from '../../domain/limits';
import type { SkippedRow } from '../../formats/csv/rows';
import { describeProblem } from '../../i18n/problems';
import type { OnAnswer } from './editing';
import { headingLabel } from './wording';

/** A skipped row's cells, to be corrected and read again. */
export function CorrectRow({ skipped, onAnswer }: { skipped: SkippedRow; onAnswer: OnAnswer }): ReactElement {
  const { t } = useTranslation();
  const { sheet, row, key } = skipped.source;
  const { columns } = sheet.layout;
  const [cells, setCells] = useState(columns.map((_, position) => row.cells[position] ?? ''));
  return (
    <Section title={t('csv.skippedRow', { row: row.number, file: sheet.name })}>
      <Notice tone="soon" text={describeProblem(skipped.reason)} detail={t('csv.correctHint')} />
      <Card gap={16}>
        {cells.map(
          (cell, position) =>
            columns[position] && (
              <TextField
                key={position}
                label={headingLabel(sheet.header?.cells, position)}
                value={cell}
                maxLength={LIMITS.valueLength}
                multiline={row.cells[position]?.includes('\n')}
                onChange={(typed) => setCells(cells.map((old, index) => (index === position ? typed : old)))}
              />
            ),
        )}
      </Card>
      <Button label={t('csv.useRow')} onPress={() => onAnswer({ cells: { [key]: cells } })} />
    </Section>
  );
}
