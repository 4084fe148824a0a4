import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/layout';
import type { CoveredPart } from '../../domain/bill/instalments';

const SHOWN_AT_FIRST = 13;

interface PartListProps<Part> {
  parts: readonly Part[];
  children: (part: Part, number: number) => ReactNode;
}

/** Of a long plan it shows a year's worth, from where the payments have got to. */
export function PartList<Part extends CoveredPart>({ parts, children }: PartListProps<Part>): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const count = showsAll ? parts.length : SHOWN_AT_FIRST;
  const lastCovered = parts.findIndex(({ remaining }) => remaining > 0) - 1;
  const first = Math.max(Math.min(lastCovered, parts.length - count), 0);
  return (
    <>
      <RowGroup>{parts.slice(first, first + count).map((part, index) => children(part, first + index + 1))}</RowGroup>
      {parts.length > count && (
        <Button kind="text" label={t('plan.showAll', { count: parts.length })} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
