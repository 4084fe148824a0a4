import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, layout, RowGroup, Stack } from '../../components/layout';
import { Tile } from '../../components/Row';
import { Heading, Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import { GUTTER } from '../../design/tokens';
import type { Figure } from '../../formats/statement/document';
import { accountsOf, headingOf } from '../../services/statement';
import type { StatementRecords } from '../../services/statementRecords';

/** The head of the statement, in the words that will be printed. */
export function StatementSummary({ records }: { records: StatementRecords }): ReactElement {
  const { t } = useTranslation();
  const { title, details } = headingOf(records);
  const figures = records.refusal ? [] : accountsOf(records).flatMap((account) => account.figures);
  return (
    <Stack gap={8}>
      <RowGroup>
        <Inline style={styles.row}>
          <Tile icon="file-text" color={usePalette().primary} />
          <Stack gap={0} style={layout.grow}>
            <Heading>{title}</Heading>
            {details.length > 0 && (
              <Txt variant="caption" color="muted">
                {details.join(' · ')}
              </Txt>
            )}
          </Stack>
        </Inline>
        {figures.map((figure, index) => (
          <FigureRow key={index} {...figure} />
        ))}
      </RowGroup>
      <Txt variant="caption" color="muted">
        {t('statement.holds')}
      </Txt>
    </Stack>
  );
}

function FigureRow({ label, text, notes = [] }: Figure): ReactElement {
  return (
    <Inline spread accessible role="group" aria-label={`${label}: ${[text, ...notes].join(', ')}`} style={styles.row}>
      <Stack gap={0} style={styles.words}>
        <Txt variant="strong">{label}</Txt>
        <Txt variant="caption" color="muted">
          {notes.join(' · ')}
        </Txt>
      </Stack>
      <Txt variant="figure">{text}</Txt>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: 14 },
  words: { maxWidth: '100%' },
});
