import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Inline, RowGroup, Section, Stack } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { GUTTER } from '../../design/tokens';

/** A date with the one thing that can be done to it. */
export function DateRow({
  day,
  caption,
  children,
}: {
  day: string;
  caption?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Inline spread style={styles.row}>
      <Stack gap={0} style={styles.text}>
        <Txt variant="strong">{day}</Txt>
        {caption ? (
          <Txt variant="caption" color="muted">
            {caption}
          </Txt>
        ) : null}
      </Stack>
      {children}
    </Inline>
  );
}

const MORE_ROWS = 24;

interface GrowingSectionProps<T> {
  title: string;
  items: readonly T[];
  atFirst: number;
  row: (item: T) => ReactElement;
  children?: ReactNode;
}

/** Shows the first few rows, and more on request. */
export function GrowingSection<T>({
  title,
  items,
  atFirst,
  row,
  children,
}: GrowingSectionProps<T>): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atFirst);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {items.slice(0, shown).map(row)}
        {items.length > shown && (
          <Button kind="text" label={t('series.showMore')} onPress={() => setShown(shown + MORE_ROWS)} />
        )}
      </RowGroup>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 6 },
  text: { flexShrink: 1 },
});
