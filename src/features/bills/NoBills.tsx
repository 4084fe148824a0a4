import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Scroll } from '../../components/Screen';
import { EmptyState } from '../../components/states';
import { t } from '../../i18n/t';

interface NoBillsProps {
  text?: string;
  onAddBill: () => void;
  children?: ReactNode;
}

export function NoBills({ text = t('home.empty'), onAddBill, children }: NoBillsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Scroll>
      <EmptyState icon="file-plus" title={t('home.emptyTitle')} text={text}>
        <Button label={t('home.addFirst')} onPress={onAddBill} />
        {children}
      </EmptyState>
    </Scroll>
  );
}
