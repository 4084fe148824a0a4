import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/states';

export function NoPaydays({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="briefcase" title={title} text={t('paydays.empty')}>
      <Button label={t('paydays.add')} onPress={() => navigation.navigate('PaydayForm')} />
    </EmptyState>
  );
}
