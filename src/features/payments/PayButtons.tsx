import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import type { Bill } from '../../domain/records';
import { usePayBill } from './usePayBill';

interface PayButtonsProps {
  bill: Bill;
  onPaid?: (paid: Bill) => void;
}

/** Both stay in place once the bill is paid, so that nothing else moves under a finger. */
export function PayButtons({ bill, onPaid }: PayButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pay = usePayBill(onPaid);

  return (
    <Stack gap={8}>
      <Button
        icon="check"
        label={t('payment.markPaid')}
        disabled={bill.status === 'paid'}
        onPress={() => pay(bill, 'balance')}
      />
      <Button
        kind="tonal"
        icon="plus"
        label={t('payment.record')}
        onPress={() => navigation.navigate('PaymentForm', { billId: bill.id })}
      />
    </Stack>
  );
}
