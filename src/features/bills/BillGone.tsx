import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states';
import { t } from '../../i18n/t';

/** For a reminder or a page left open that outlived its record. */
export function BillGone({ text = t('bill.gone') }: { text?: string }): ReactElement {
  return (
    <Screen title={t('bill.detail')}>
      <EmptyState icon="file-minus" title={text} />
    </Screen>
  );
}
