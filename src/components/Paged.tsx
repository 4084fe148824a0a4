import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { RowGroup, Section } from './layout';

interface PagedProps<T> {
  title: string;
  items: readonly T[];
  atFirst?: number;
  /** Must give its element a key. */
  children: (item: T) => ReactElement;
}

const MORE_ROWS = 50;

/** Rows in one card. Only the first are drawn until more are asked for. */
export function Paged<T>({ title, items, atFirst = 15, children }: PagedProps<T>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atFirst);
  return (
    <RowGroup>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="text"
          label={t('home.showMore')}
          name={t('home.showMoreOf', { section: title })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </RowGroup>
  );
}

/** Left out when it has no rows. */
export function PagedSection<T>({ footer, ...props }: PagedProps<T> & { footer?: ReactNode }): ReactElement | null {
  return props.items.length === 0 ? null : (
    <Section title={props.title}>
      <Paged {...props} />
      {footer}
    </Section>
  );
}
