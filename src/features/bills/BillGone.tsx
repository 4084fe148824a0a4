import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states';
import { t } from '../../i18n/t';

/** For a reminder or a page left open that outlived its record. */
export function BillGone({ text = t('bill.gone') }: { text?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('bill.detail')}>
      <EmptyState icon="file-minus" title={text} />
    </Screen>
  );
}
