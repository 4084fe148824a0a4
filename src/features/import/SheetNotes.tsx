import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { LinkRow } from '../../components/Row';
import { problem } from '../../domain/problems';
import type { ImportReport } from '../../formats/csv/report';
import { ignoredHeadings } from '../../formats/csv/sheet';
import { formatDay } from '../../i18n/format';
import type { Editing } from './editing';
import { columnLabel, listed } from './wording';

/** What the app decided about a file by itself, with the way to change it. */
export function SheetNotes({
  sheet,
  dates,
  editing,
}: ImportReport['sheets'][number] & { editing: Editing }): ReactElement {
  const { t } = useTranslation();
  const { key, name, table, layout } = sheet;
  const ignored = ignoredHeadings(sheet);
  const [yearless] = dates.flatMap((column) => column.yearless ?? []);
  return (
    <Section title={t('csv.howRead', { name })}>
      <RowGroup>
        <LinkRow
          icon="columns"
          title={t('csv.columnsTitle')}
          caption={ignored.length > 0 ? t('csv.ignored', { names: listed(ignored) }) : t('csv.noneIgnored')}
          onPress={() =>
            editing.open({ kind: 'layout', key, table, layout, text: problem('csv.columnsIntro', { name }) })
          }
        />
        {dates
          .flatMap(({ used }) => used ?? [])
          .map(({ column, order, question }) => (
            <LinkRow
              key={column}
              icon="calendar"
              title={columnLabel(column)}
              caption={t(`csv.orderUsed.${order}`)}
              onPress={() => editing.open(question)}
            />
          ))}
      </RowGroup>
      {yearless && (
        <Notice tone="muted" text={t('csv.yearless', { typed: yearless.typed, day: formatDay(yearless.day) })} />
      )}
      {table.titleRows.length > 0 && (
        <Notice tone="muted" text={t('csv.titleRows', { row: table.rows[0]?.number ?? 1 })} />
      )}
    </Section>
  );
}
