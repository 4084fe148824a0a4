import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Toggle } from '../../components/fields/Toggle';
import { Card, RowGroup, Section, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { FactRow } from '../../components/Row';
import { Txt } from '../../components/Txt';
import type { ImportChoices, ImportReport } from '../../formats/csv/plan';
import { formatDay } from '../../i18n/format';
import { describeProblem } from '../../i18n/problems';
import { t } from '../../i18n/t';

const NAMES_SHOWN = 8;
const SKIPPED_PER_PAGE = 50;

function listed<T>(items: readonly T[], name: (item: T) => string = String, separator = ', '): string {
  const more = items.length > NAMES_SHOWN ? [t('csv.andMore', { count: items.length - NAMES_SHOWN })] : [];
  return [...items.slice(0, NAMES_SHOWN).map((item) => name(item)), ...more].join(separator);
}

interface ImportSummaryProps {
  report: ImportReport;
  choices: ImportChoices;
  /** Given for a preview, whose choices can still change. */
  onChoices?: (choices: ImportChoices) => void;
  action: ReactNode;
}

/** Serves as the preview and as the report, so that the two cannot differ. */
export function ImportSummary({ report, choices, onChoices, action }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SKIPPED_PER_PAGE);
  const {
    rowCount,
    billTally,
    paymentTally,
    skipped,
    ignoredColumns,
    newCategories,
    nextBills,
    duplicates,
    currencyChanges,
  } = report;
  const counts = [
    ['rows', rowCount],
    ['billsCreated', billTally.created],
    ['billsUpdated', billTally.updated],
    ['paymentsCreated', paymentTally.created],
    ['paymentsUpdated', paymentTally.updated],
    ['skipped', skipped.length],
  ] as const;
  const next = listed(nextBills, ({ title, dueDate }) => t('csv.nextBill', { title, day: formatDay(dueDate) }), '; ');

  return (
    <>
      <RowGroup>
        {counts.map(([label, count]) => (
          <FactRow key={label} label={t(`csv.${label}`)} value={String(count)} />
        ))}
      </RowGroup>
      {currencyChanges > 0 && <Notice tone="soon" text={t('csv.currencyChanges', { count: currencyChanges })} />}
      {ignoredColumns.length > 0 && <Notice tone="soon" text={t('csv.ignored', { names: listed(ignoredColumns) })} />}
      {newCategories.length > 0 && (
        <Notice tone="muted" text={t('csv.newCategories', { names: listed(newCategories) })} />
      )}
      {onChoices && duplicates > 0 && (
        <Toggle
          label={t('csv.leaveOut', { count: duplicates })}
          hint={t('csv.leaveOutHint')}
          value={choices.leaveOutDuplicates}
          onChange={(leaveOutDuplicates) => onChoices({ ...choices, leaveOutDuplicates })}
        />
      )}
      {onChoices && next !== '' && (
        <Toggle
          label={t('csv.createNext', { count: nextBills.length })}
          hint={next}
          value={choices.createNextBills}
          onChange={(createNextBills) => onChoices({ ...choices, createNextBills })}
        />
      )}
      {!onChoices && next !== '' && choices.createNextBills && (
        <Notice tone="muted" text={t('csv.nextCreated', { names: next })} />
      )}
      {action}
      {skipped.length > 0 && (
        <Section title={t('csv.skippedTitle')}>
          <Card>
            {skipped.slice(0, shown).map(({ file, row, reason }, index) => (
              <Stack key={index} gap={0}>
                <Txt variant="label">{t('csv.skippedRow', { row, file })}</Txt>
                <Txt variant="caption" color="muted">
                  {describeProblem(reason)}
                </Txt>
              </Stack>
            ))}
          </Card>
          {skipped.length > shown && (
            <Button kind="text" label={t('csv.showMore')} onPress={() => setShown(shown + SKIPPED_PER_PAGE)} />
          )}
        </Section>
      )}
    </>
  );
}
