import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup, Section, Stack } from '../../components/layout';
import { GUTTER } from '../../design/tokens';

const FIRST_PAGE = 15;
const PAGE = 50;

interface PagedProps<T> {
  title: string;
  items: readonly T[];
  /** Must give its element a key. */
  children: (item: T) => ReactElement;
}

/** Rows in one card. A file may have 200,000, so only the first are drawn until more are asked for. */
export function Paged<T>({ title, items, children }: PagedProps<T>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_PAGE);
  return (
    <RowGroup>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="text"
          label={t('csv.showMore')}
          name={t('csv.showMoreOf', { list: title })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </RowGroup>
  );
}

export function PagedSection<T>(props: PagedProps<T>): ReactElement | null {
  return props.items.length === 0 ? null : (
    <Section title={props.title}>
      <Paged {...props} />
    </Section>
  );
}

export function PlainRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack gap={4} style={styles.row}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
