import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { toastProblem, useAction } from '../../components/useAction';
import { useServices } from '../../context/Services';
import type { Bill } from '../../domain/records';
import { markPaidInFull } from '../../services/payments';
import { announcePayment } from './announcePayment';

interface PayButtonsProps {
  bill: Bill;
  onPaid?: (paid: Bill) => void;
}

/** Both stay in place once the bill is paid, so that nothing else moves under a finger. */
export function PayButtons({ bill, onPaid }: PayButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const navigation = useNavigation();
  const action = useAction(toastProblem);

  async function markPaid(): Promise<void> {
    const saved = await markPaidInFull(ports, bill.id);
    if (!saved) return;
    onPaid?.(saved.after);
    announcePayment(ports, saved);
  }

  return (
    <Stack gap={8}>
      <Button
        icon="check"
        label={t('payment.markPaid')}
        disabled={bill.status === 'paid'}
        onPress={() => action.run(markPaid)}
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
