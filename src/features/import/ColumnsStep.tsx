import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { optionsOf, SelectField, type Option } from '../../components/fields/SelectField';
import { Toggle } from '../../components/fields/Toggle';
import { Card, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { METHODS } from '../../domain/records';
import { excerpt } from '../../domain/text';
import {
  COLUMNS,
  LEAVE_OUT,
  missingColumns,
  withColumn,
  type Layout,
  type WordColumn,
} from '../../formats/csv/columns';
import { unansweredWords, unknownWords, type UnknownWord } from '../../formats/csv/meanings';
import type { LayoutQuestion } from '../../formats/csv/questions';
import { describeProblem } from '../../i18n/problems';
import { formatRecurrence } from '../../i18n/recurrence';
import { t } from '../../i18n/t';
import type { OnAnswer } from './editing';
import { columnLabel, headingLabel } from './wording';

type Meaning = Layout['words'][number]['meaning'];

const SAMPLES = 3;
const RECURRENCES = [
  'none',
  'weekly',
  'every 2 weeks',
  'every 4 weeks',
  'monthly on 1 and 15',
  'monthly on 15 and 31',
  'monthly',
  'every 2 months',
  'every 3 months',
  'every 4 months',
  'every 6 months',
  'yearly',
  'every 2 years',
] as const;

function meaningOptions(column: WordColumn): Option<Meaning | ''>[] {
  if (column === 'method') return optionsOf(METHODS, (method) => t(`method.${method}`));
  const meanings =
    column === 'recurrence'
      ? optionsOf(RECURRENCES, formatRecurrence)
      : optionsOf(['paid', 'unpaid', 'active', 'inactive'] as const, (status) => t(`csv.statuses.${status}`));
  return [{ value: '', label: t('csv.wordUnset') }, ...meanings, { value: LEAVE_OUT, label: t('csv.wordLeaveOut') }];
}

export function ColumnsStep({ question, onAnswer }: { question: LayoutQuestion; onAnswer: OnAnswer }): ReactElement {
  const { t } = useTranslation();
  const { table, key } = question;
  const [layout, setLayout] = useState(question.layout);
  const [hasTried, setHasTried] = useState(false);
  const { hasHeader, columns, words } = layout;
  const unknown = useMemo(() => unknownWords(table, { hasHeader, columns }), [table, hasHeader, columns]);
  const [missing, unanswered] = [missingColumns(layout), unansweredWords(unknown, layout)];
  const options = [{ value: '' as const, label: t('csv.ignore') }, ...optionsOf(COLUMNS, columnLabel)];

  function samplesAt(position: number): string {
    const cells = table.rows.slice(hasHeader ? 1 : 0, 50).map((row) => excerpt(row.cells[position] ?? ''));
    return [...new Set(cells)].filter(Boolean).slice(0, SAMPLES).join(' · ') || t('csv.columnEmpty');
  }

  function wordField(word: UnknownWord): ReactElement {
    const { column, typed } = word;
    const given = words.find((each) => each.column === column && each.key === word.key);
    const others = words.filter((each) => each !== given);
    return (
      <SelectField
        key={column + word.key}
        label={t('csv.wordMeans', { typed })}
        hint={headingLabel(hasHeader ? table.rows[0]?.cells : [], columns.indexOf(column))}
        error={hasTried && unanswered.includes(word) ? t('csv.stillUnknown') : undefined}
        options={meaningOptions(column)}
        value={given?.meaning ?? (column === 'method' ? 'other' : '')}
        onChange={(meaning) =>
          setLayout({ ...layout, words: meaning ? [...others, { column, key: word.key, meaning }] : others })
        }
      />
    );
  }

  const wordsSection = unknown.length > 0 && (
    <Section title={t('csv.wordsTitle')}>
      <Card gap={16}>{unknown.map(wordField)}</Card>
    </Section>
  );
  const wordsComeFirst = question.text.code === 'csv.unknownWords';
  return (
    <>
      <Notice tone="muted" text={describeProblem(question.text)} />
      {wordsComeFirst && wordsSection}
      <Section title={t('csv.columnsTitle')}>
        <Card gap={16}>
          <Toggle
            label={t('csv.hasHeader')}
            value={hasHeader}
            onChange={(value) => setLayout({ ...layout, hasHeader: value })}
          />
          {columns.map((column, position) => (
            <SelectField
              key={position}
              label={headingLabel(hasHeader ? table.rows[0]?.cells : [], position)}
              hint={samplesAt(position)}
              options={options}
              value={column ?? ''}
              onChange={(chosen) => setLayout(withColumn(layout, position, chosen || null))}
            />
          ))}
        </Card>
      </Section>
      {!wordsComeFirst && wordsSection}
      {missing.length > 0 && (
        <Notice
          tone={hasTried ? 'overdue' : 'soon'}
          isAlert={hasTried}
          text={t('csv.stillMissing', { columns: missing.map(columnLabel).join(', ') })}
        />
      )}
      <Button
        label={t('csv.continue')}
        onPress={() =>
          missing.length + unanswered.length > 0 ? setHasTried(true) : onAnswer({ layout: { [key]: layout } })
        }
      />
    </>
  );
}
